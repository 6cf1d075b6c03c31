import type { ReactNode } from 'react';
import { Tick } from '@components/OptionCard';
import { Pressable } from '@components/ui/pressable';
import { Caption } from './Caption';

interface ChoiceRowProps {
  picture: ReactNode;
  title: string;
  detail: string;
  checked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ picture, title, detail, checked, onPress }: ChoiceRowProps) {
  return (
    <Pressable
      role="checkbox"
      aria-checked={checked}
      aria-label={`${title}, ${detail}`}
      className="flex-row items-center gap-3 rounded-lg bg-card p-2 pr-4"
      onPress={onPress}>
      {picture}
      <Caption title={title} detail={detail} />
      <Tick on={checked} />
    </Pressable>
  );
}
