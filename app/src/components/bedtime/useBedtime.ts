import type { ContentSummary, ContentType, SleepTimerMinutes } from '@fernhour/domain';
import { play } from '@navigation/play';
import { useAccount } from '@store/account';
import { useCatalogue } from '@store/catalogue';

export interface BedtimePlan {
  meditation: ContentSummary;
  sound: ContentSummary;
  timerMin: SleepTimerMinutes;
}

/** The remembered choice. It is a `plan` only while the library still has both of its parts. */
export function useBedtime() {
  const saved = useAccount(({ user }) => user?.bedtime);
  const contentById = useCatalogue((catalogue) => catalogue.contentById);

  function find(id: string | undefined, type: ContentType) {
    const item = contentById.get(id ?? '');
    return item?.published && item.type === type ? item : undefined;
  }
  const meditation = find(saved?.meditationId, 'sleep_meditation');
  const sound = find(saved?.soundId, 'sound');
  const timerMin = saved?.timerMin ?? 30;

  return {
    remembered: { meditation, sound, timerMin },
    plan: meditation && sound ? { meditation, sound, timerMin } : null,
    start: (plan: BedtimePlan) =>
      play([plan.meditation, plan.sound], { label: 'Bedtime', bedtimeMin: plan.timerMin }),
  };
}
