import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { Icon, type IconName } from '../icon';
import { Pressable, type PressableProps } from '../pressable';
import { Spinner } from '../spinner';
import { Text } from '../text';

const look = tva({
  base: 'flex-row items-center justify-center gap-2 rounded-full',
  variants: {
    variant: {
      primary: 'bg-accent',
      secondary: 'border border-border bg-card',
      tinted: 'bg-accent-tint',
      danger: 'bg-danger-tint',
      link: '',
      plain: '',
      night: 'bg-on-night/15',
      scrim: 'bg-black/45',
      nightPlain: '',
    },
    size: { md: 'min-h-13 px-6 py-2', sm: 'min-h-11 px-4 py-1' },
  },
});

const INKS = {
  primary: 'onAccent',
  secondary: 'ink',
  tinted: 'accentInk',
  danger: 'danger',
  link: 'accentInk',
  plain: 'ink',
  night: 'onNight',
  scrim: 'onNight',
  nightPlain: 'onNight',
} as const;

interface BaseProps extends Omit<PressableProps, 'children' | 'style'> {
  label: string;
  /** `night` and `nightPlain` sit on dark surfaces in both themes, `scrim` on pictures. */
  variant?: keyof typeof INKS;
}

export interface ButtonProps extends BaseProps {
  icon?: IconName;
  size?: 'md' | 'sm';
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  busy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'md',
  busy,
  className,
  onPress,
  ...props
}: ButtonProps) {
  const ink = INKS[variant];
  return (
    <Pressable
      aria-label={label}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      className={look({ variant, size, class: className })}
      {...props}>
      {busy ? <Spinner color={ink} /> : icon && <Icon name={icon} size={18} color={ink} />}
      <Text weight={size === 'md' ? 'bold' : 'semibold'} tone={ink} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

export interface IconButtonProps extends BaseProps {
  icon: IconName;
  /** The diameter. 44 is the least that a thumb needs. */
  size?: 44 | 52 | 72;
}

/** A round button. Its label is spoken, not shown. */
export function IconButton({
  label,
  icon,
  variant = 'plain',
  size = 44,
  className,
  ...props
}: IconButtonProps) {
  return (
    <Pressable
      aria-label={label}
      className={look({ variant, class: className })}
      style={{ width: size, height: size }}
      {...props}>
      <Icon name={icon} size={Math.round(size * 0.48)} color={INKS[variant]} />
    </Pressable>
  );
}
