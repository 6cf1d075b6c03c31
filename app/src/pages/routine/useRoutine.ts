import { planRoutine, playedLately, swapsFor, type ContentSummary } from '@fernhour/domain';
import { useMemo, useState } from 'react';
import { useSubscribed } from '@hooks/useSubscribed';
import { useToday } from '@hooks/useToday';
import { useCatalogue } from '@store/catalogue';
import { useLibrary } from '@store/library';
import { useRoutineChoice } from '@store/routine';

/** The routine for the current choice, with the member's swaps. Another choice starts afresh. */
export function useRoutine() {
  const content = useCatalogue((state) => state.content);
  const choice = useRoutineChoice();
  const subscribed = useSubscribed();
  const today = useToday();
  const historyKnown = useLibrary((state) => state.status === 'ready');

  const plan = useMemo(() => {
    // Read, not watched: playing the routine adds sessions, and must not reshuffle it.
    const sessions = historyKnown ? useLibrary.getState().sessions : [];
    const request = { ...choice, subscribed, today, playedLately: playedLately(sessions, today) };
    return { request, ...planRoutine(content, request) };
  }, [content, choice, subscribed, today, historyKnown]);

  const [edited, setEdited] = useState({ plan, parts: plan.parts });
  const parts = edited.plan === plan ? edited.parts : plan.parts;

  return {
    ...plan,
    parts,
    swapsFor: (part: ContentSummary) => swapsFor(part, parts, content, plan.request),
    swap: (part: ContentSummary, other: ContentSummary) =>
      setEdited({ plan, parts: parts.map((kept) => (kept === part ? other : kept)) }),
  };
}
