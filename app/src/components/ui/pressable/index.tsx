import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ComponentProps } from 'react';
import { Pressable as NativePressable } from 'react-native';
import { spaceKeyProps } from './spaceKey';

// react-native-css warns when a component gains its first active: class after mounting.
const look = tva({
  variants: {
    disabled: { true: 'opacity-40 active:opacity-40', false: 'hover:opacity-90 active:opacity-75' },
  },
});

export type PressableProps = ComponentProps<typeof NativePressable>;

/** Anything that can be tapped: a button unless given another role, and dimmed while pressed. */
export function Pressable({ className, disabled, role = 'button', ...props }: PressableProps) {
  return (
    <NativePressable
      role={role}
      disabled={disabled}
      className={look({ disabled: Boolean(disabled), class: className })}
      {...spaceKeyProps(role)}
      {...props}
    />
  );
}
