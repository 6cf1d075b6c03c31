import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useTwoColumns } from '@components/catalogue/useColumns';
import { Button, IconButton } from '@components/ui/button';
import { ProgressBar } from '@components/ui/progress';
import { Heading } from '@components/ui/text';
import { haptics } from '@helper/haptics';
import { toast } from '@helper/toast';
import { useScreenInsets } from '@hooks/useScreenInsets';
import { goBack } from '@navigation/navigate';
import { splitSteps } from './markdown';
import { Method } from './Method';

const ARROW_KEYS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

interface CookStepsProps {
  source: string;
  /** Whether a keyboard's arrows turn the steps. */
  keysOn: boolean;
  /** Shown beside the step's number. */
  children: ReactNode;
}

function finish() {
  haptics.success();
  toast('All done. Enjoy your food.');
  goBack();
}

/** One step at a time, in type that reads from across the worktop. */
export function CookSteps({ source, keysOn, children }: CookStepsProps) {
  const { side, bottom } = useScreenInsets('reading');
  const roomy = useTwoColumns();
  const scroller = useRef<ScrollView>(null);
  const steps = useMemo(() => splitSteps(source), [source]);
  const [reached, setReached] = useState(0);
  // A newer copy of the recipe can arrive with fewer steps.
  const at = Math.min(reached, steps.length - 1);
  const last = at === steps.length - 1;

  function turn(by: number) {
    if (steps[at + by] === undefined) return;
    haptics.soft();
    setReached(at + by);
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

  const onKey = useEffectEvent(({ key, altKey, metaKey }: KeyboardEvent) => {
    const by = ARROW_KEYS[key];
    if (by && keysOn && !altKey && !metaKey) turn(by);
  });
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    addEventListener('keydown', onKey);
    return () => removeEventListener('keydown', onKey);
  }, []);

  return (
    <View className="flex-1 gap-3 pt-2" style={{ paddingHorizontal: side, paddingBottom: bottom }}>
      <ProgressBar label="Steps" value={(at + 1) / steps.length} />
      <View className="flex-row flex-wrap items-center justify-between gap-3 pt-1">
        <Heading tone="accentInk">
          Step {at + 1} of {steps.length}
        </Heading>
        {children}
      </View>
      <ScrollView ref={scroller} aria-live="polite" contentContainerClassName="py-4">
        <Method source={steps[at] ?? ''} size={roomy ? '3xl' : '2xl'} />
      </ScrollView>
      <View className="flex-row items-center gap-3">
        <IconButton
          size={72}
          variant="secondary"
          icon="chevron-back"
          label="Previous step"
          disabled={at === 0}
          onPress={() => turn(-1)}
        />
        <Button
          className="min-h-18 flex-1"
          label={last ? 'Finish' : 'Next step'}
          onPress={last ? finish : () => turn(1)}
        />
      </View>
    </View>
  );
}
