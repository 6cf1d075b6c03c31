import {
  breathCycleSec,
  breathDurationSec,
  countOf,
  formatClock,
  type BreathPattern,
} from '@fernhour/domain';
import { changedFields, type ItemInput } from '@fernhour/domain/editor';
import { breathPatternSchema } from '@fernhour/domain/schemas';
import { useFormContext, useWatch } from 'react-hook-form';
import { NumberField } from '../forms/numberFields';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

const BOX = { inhaleSec: 4, hold1Sec: 4, exhaleSec: 4, hold2Sec: 4 };

const PRESETS = {
  Box: BOX,
  '4-7-8': { inhaleSec: 4, hold1Sec: 7, exhaleSec: 8, hold2Sec: 0 },
  Even: { inhaleSec: 5, hold1Sec: 0, exhaleSec: 5, hold2Sec: 0 },
  'Long exhale': { inhaleSec: 4, hold1Sec: 0, exhaleSec: 8, hold2Sec: 0 },
};

export const FIRST_PATTERN: BreathPattern = { ...BOX, cycles: 10 };

const LABELS: Record<keyof BreathPattern, string> = {
  inhaleSec: 'Inhale',
  hold1Sec: 'Hold in',
  exhaleSec: 'Exhale',
  hold2Sec: 'Hold out',
  cycles: 'Cycles',
};

/** One breath as a line: up on the inhale, level on the holds. */
function BreathShape({ pattern }: { pattern: BreathPattern }) {
  const { inhaleSec, hold1Sec, exhaleSec, hold2Sec, cycles } = pattern;
  const cycleSec = breathCycleSec(pattern);
  const slope = (run: number, rise: number) => `c${run / 2} 0 ${run / 2} ${rise} ${run} ${rise}`;
  const line = `M0 9${slope(inhaleSec, -8)}h${hold1Sec}${slope(exhaleSec, 8)}h${hold2Sec}`;
  return (
    <figure className="rounded-lg bg-page p-4">
      <svg
        aria-hidden
        viewBox={`0 0 ${cycleSec} 10`}
        preserveAspectRatio="none"
        className="h-24 w-full overflow-visible">
        <path
          d={line}
          vectorEffect="non-scaling-stroke"
          strokeLinecap="round"
          className="fill-accent-tint stroke-accent-ink stroke-3"
        />
      </svg>
      <figcaption className="mt-2 flex flex-wrap items-baseline justify-between gap-x-4 text-muted">
        {countOf(cycles, 'breath')} of {cycleSec} seconds
        <span className="text-xl font-bold text-ink">
          {formatClock(breathDurationSec(pattern))}
        </span>
      </figcaption>
    </figure>
  );
}

export function BreathCard() {
  const { control, setValue } = useFormContext<ItemInput>();
  const pattern = useWatch({ control, name: 'breathPattern' }) ?? FIRST_PATTERN;
  return (
    <Card title="Breath pattern" description="In seconds. The guide skips a hold of 0.">
      <div role="group" aria-label="Common patterns" className="flex flex-wrap gap-2 text-sm">
        {Object.entries(PRESETS).map(([name, preset]) => {
          const next = { ...pattern, ...preset };
          const isCurrent = changedFields(pattern, next).length === 0;
          return (
            <Button
              key={name}
              aria-pressed={isCurrent}
              variant={isCurrent ? 'tinted' : 'secondary'}
              onPress={() => setValue('breathPattern', next, { shouldValidate: true })}>
              {name}
            </Button>
          );
        })}
      </div>
      <div className="grid grid-cols-[repeat(auto-fit,minmax(84px,1fr))] gap-3">
        {Object.entries(LABELS).map(([name, label]) => (
          <NumberField key={name} name={`breathPattern.${name}`} label={label} />
        ))}
      </div>
      {breathPatternSchema.safeParse(pattern).success && <BreathShape pattern={pattern} />}
    </Card>
  );
}
