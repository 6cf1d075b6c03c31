import type { Shortfall } from '@fernhour/domain';
import { Banner } from '@components/Banner';
import { openPaywall } from '@navigation/gates';

const REASONS: Record<Shortfall, string> = {
  equipment: 'The sessions that would fit need equipment. Choose what you have at hand.',
  locked: 'Few free sessions fit this time. A subscription opens the rest.',
  time: 'The main sessions for this need are longer than that. Try a few more minutes.',
  library: 'The library has little that fits this time and need. Try another of either.',
};

export function ShortfallNotice({ shortfall }: { shortfall: Shortfall }) {
  const action = shortfall === 'locked' ? { label: 'See plans', onPress: openPaywall } : undefined;
  return (
    <Banner tone="accent" icon="information-circle" message={REASONS[shortfall]} action={action} />
  );
}
