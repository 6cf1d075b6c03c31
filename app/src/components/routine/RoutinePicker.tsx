import { NEEDS, ROUTINE_MINUTES, usesEquipment, type Need } from '@fernhour/domain';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { NEED_CHOICES } from '@constants/needs';
import { haptics } from '@helper/haptics';
import { toggled } from '@helper/toggled';
import { useTightFit } from '@hooks/useTightFit';
import { useWide } from '@hooks/useWide';
import { useCatalogue } from '@store/catalogue';
import { useRoutineChoice } from '@store/routine';
import { useColumns } from '../catalogue/useColumns';
import { Stepper } from '../Stepper';
import { Card } from '../ui/card';
import { Chip } from '../ui/chip';
import { Icon } from '../ui/icon';
import { Pressable } from '../ui/pressable';
import { Heading, Text } from '../ui/text';

const choose = useRoutineChoice.setState;

function NeedTile({ need, selected }: { need: Need; selected: boolean }) {
  const { label, icon } = NEED_CHOICES[need];
  const inOneRow = useColumns(68) >= NEEDS.length;
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      style={{ flexBasis: inOneRow ? 0 : '40%' }}
      className={`grow items-center gap-1 rounded-lg border-2 py-2 ${selected ? 'border-accent bg-accent-tint' : 'border-page bg-page'}`}
      onPress={() => {
        haptics.medium();
        choose({ need });
      }}>
      <Icon name={icon} color={selected ? 'accentInk' : 'muted'} />
      <Text
        size="xs"
        weight="semibold"
        numberOfLines={1}
        adjustsFontSizeToFit
        tone={selected ? 'accentInk' : 'ink'}>
        {label}
      </Text>
    </Pressable>
  );
}

function Equipment() {
  const content = useCatalogue((state) => state.content);
  const atHand = useRoutineChoice((choice) => choice.equipment);
  const kinds = useMemo(
    () =>
      [
        ...new Map(
          content.flatMap((item) => item.equipment).map((name) => [name.toLowerCase(), name]),
        ),
      ].sort(),
    [content],
  );
  if (kinds.length === 0) return null;
  return (
    <View
      role="group"
      aria-label="Equipment at hand"
      className="flex-row flex-wrap items-center gap-x-2">
      <Text size="sm" tone="muted" className="mr-1">
        At hand
      </Text>
      {kinds.map(([kind, name]) => (
        <Chip
          key={kind}
          label={name}
          selected={atHand.includes(kind)}
          onPress={() => choose({ equipment: toggled(atHand, kind) })}
        />
      ))}
    </View>
  );
}

/** Asks for the time, the need and the equipment. `children` is the action that follows. */
export function RoutinePicker({
  children,
  className = '',
}: {
  children?: ReactNode;
  className?: string;
}) {
  const wide = useWide();
  const { narrow } = useTightFit();
  const { minutes, need } = useRoutineChoice();
  return (
    <Card className={`justify-between gap-3 ${className}`}>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Heading aria-live="polite" size={wide ? 'xl' : 'lg'}>
            I have {minutes} {narrow ? 'min' : 'minutes'}
          </Heading>
          <Text size="sm" tone="muted">
            What do you need?
          </Text>
        </View>
        <Stepper
          unit="minutes"
          value={minutes}
          range={ROUTINE_MINUTES}
          onChange={(value) => choose({ minutes: value })}
        />
      </View>
      <View className="flex-row items-center gap-4">
        <View role="radiogroup" aria-label="Need" className="flex-1 flex-row flex-wrap gap-1.5">
          {NEEDS.map((option) => (
            <NeedTile key={option} need={option} selected={option === need} />
          ))}
        </View>
        {wide && children}
      </View>
      {usesEquipment(need) && <Equipment />}
      {!wide && children}
    </Card>
  );
}
