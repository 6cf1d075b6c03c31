import { formatLength, SLEEP_TIMER_MINUTES, type ContentSummary } from '@fernhour/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ItemRow } from '../catalogue/ItemRow';
import { Tick } from '../OptionCard';
import { Button } from '../ui/button';
import { Chip } from '../ui/chip';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import type { BedtimePlan } from './useBedtime';

const PARTS = ['meditation', 'sound'] as const;
type Part = (typeof PARTS)[number];

const STEP_TITLES = { meditation: 'First, a sleep meditation', sound: 'Then a sound' };
const PAGE = 30;

function Step({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      <Text size="sm" weight="semibold" tone="muted">
        {title}
      </Text>
      {children}
    </View>
  );
}

interface PickerProps {
  items: ContentSummary[];
  chosen: ContentSummary;
  onPick: (item: ContentSummary) => void;
}

function Picker({ items, chosen, onPick }: PickerProps) {
  const [shown, setShown] = useState(PAGE);
  const tick = (
    <View className="pr-2">
      <Tick on />
    </View>
  );
  return (
    <View className="gap-2">
      {items.slice(0, shown).map((item) => (
        <ItemRow
          key={item.id}
          item={item}
          trailing={item.id === chosen.id && tick}
          onPress={() => onPick(item)}
        />
      ))}
      {items.length > shown && (
        <Button size="sm" variant="link" label="Show more" onPress={() => setShown(shown + PAGE)} />
      )}
    </View>
  );
}

function timerNote({ meditation, sound, timerMin }: BedtimePlan): string {
  const soundSec = timerMin * 60 - meditation.durationSec;
  return soundSec > 0
    ? `That leaves ${formatLength(soundSec)} of ${sound.title} after the meditation.`
    : 'The timer ends before the meditation does, so the sound will not play.';
}

interface BedtimeSheetProps {
  initial: BedtimePlan;
  choices: Record<Part, ContentSummary[]>;
  onSave: (plan: BedtimePlan, startNow: boolean) => void;
  onClose: () => void;
}

export function BedtimeSheet({ initial, choices, onSave, onClose }: BedtimeSheetProps) {
  const [plan, setPlan] = useState(initial);
  const [picking, setPicking] = useState<Part | null>(null);

  if (picking) {
    return (
      <Sheet open title={`Choose a ${picking}`} onClose={() => setPicking(null)}>
        <Picker
          items={choices[picking]}
          chosen={plan[picking]}
          onPick={(item) => {
            setPlan({ ...plan, [picking]: item });
            setPicking(null);
          }}
        />
      </Sheet>
    );
  }

  const footer = (
    <>
      <Button icon="moon" label="Start bedtime" onPress={() => onSave(plan, true)} />
      <Button size="sm" variant="link" label="Save for later" onPress={() => onSave(plan, false)} />
    </>
  );
  return (
    <Sheet open title="Your bedtime" footer={footer} onClose={onClose}>
      {PARTS.map((part) => (
        <Step key={part} title={STEP_TITLES[part]}>
          <ItemRow
            item={plan[part]}
            onPress={() => setPicking(part)}
            trailing={
              <Button
                size="sm"
                variant="link"
                className="px-2.5"
                label="Change"
                aria-label={`Change ${part}`}
                onPress={() => setPicking(part)}
              />
            }
          />
        </Step>
      ))}
      <Step title="Fade out after">
        <View role="radiogroup" aria-label="Fade out after" className="flex-row flex-wrap gap-x-2">
          {SLEEP_TIMER_MINUTES.map((timerMin) => (
            <Chip
              key={timerMin}
              role="radio"
              label={`${timerMin} min`}
              selected={plan.timerMin === timerMin}
              onPress={() => setPlan({ ...plan, timerMin })}
            />
          ))}
        </View>
        <Text size="sm" tone="muted" aria-live="polite">
          {timerNote(plan)}
        </Text>
      </Step>
    </Sheet>
  );
}
