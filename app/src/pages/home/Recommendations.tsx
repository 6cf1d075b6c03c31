import { recommend, type DayPart } from '@fernhour/domain';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { ItemCard } from '@components/catalogue/ItemCard';
import { Section } from '@components/Section';
import { Shelf } from '@components/Shelf';
import { useSubscribed } from '@hooks/useSubscribed';
import { useToday } from '@hooks/useToday';
import { openSection } from '@navigation/navigate';
import { useAccount } from '@store/account';
import { useCatalogue } from '@store/catalogue';

const SHELVES = {
  stress: { title: 'To ease stress', section: 'Meditate' },
  sleep: { title: 'For better sleep', section: 'Sleep' },
  fitness: { title: 'To get you moving', section: 'Move' },
  nutrition: { title: 'Something good to eat', section: 'Eat' },
} as const;

/** A shelf for each goal. `afterFirst` goes between the first and the second. */
export function Recommendations({
  dayPart,
  afterFirst,
}: {
  dayPart: DayPart;
  afterFirst: ReactNode;
}) {
  const { content, recipes } = useCatalogue();
  const goals = useAccount(({ user }) => user?.goals);
  const preferredMinutes = useAccount(({ user }) => user?.preferredMinutes ?? 20);
  const subscribed = useSubscribed();
  const today = useToday();
  const shelves = useMemo(
    () =>
      recommend(
        { content, recipes },
        { goals: goals ?? [], preferredMinutes, subscribed, today, dayPart },
      ),
    [content, recipes, goals, preferredMinutes, subscribed, today, dayPart],
  );

  // The shelves below the fold follow the first frame.
  const settled = useDeferredValue(true, false);

  const [first, ...rest] = shelves.map(({ goal, items }) => (
    <Section
      key={goal}
      title={SHELVES[goal].title}
      link={{ label: 'See all', onPress: () => openSection(SHELVES[goal].section) }}>
      <Shelf items={items} renderItem={(item) => <ItemCard item={item} />} />
    </Section>
  ));
  return (
    <>
      {first}
      {afterFirst}
      {settled && rest}
    </>
  );
}
