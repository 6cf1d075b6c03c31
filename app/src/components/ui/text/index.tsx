import { tva, type VariantProps } from '@gluestack-ui/utils/nativewind-utils';
import type { ComponentProps } from 'react';
import { Text as NativeText } from 'react-native';

const look = tva({
  // A browser would otherwise let one long word push its neighbours out of a row.
  base: 'web:min-w-0',
  variants: {
    size: {
      xs: 'text-xs',
      sm: 'text-sm',
      md: 'text-base',
      lg: 'text-lg',
      xl: 'text-xl',
      '2xl': 'text-2xl',
      '3xl': 'text-3xl',
      '4xl': 'text-4xl',
    },
    weight: { regular: 'font-body', semibold: 'font-strong', bold: 'font-heavy' },
    tone: {
      ink: 'text-ink',
      muted: 'text-muted',
      accentInk: 'text-accent-ink',
      accent: 'text-accent',
      onAccent: 'text-on-accent',
      onNight: 'text-on-night',
      onNightMuted: 'text-on-night-muted',
      danger: 'text-danger',
    },
  },
});

/** How far the device's text size may enlarge each size. Headlines are large already. */
const MOST_GROWTH = { xs: 2, sm: 2, md: 2, lg: 2, xl: 1.7, '2xl': 1.4, '3xl': 1.4, '4xl': 1.4 };

export type TextProps = ComponentProps<typeof NativeText> & VariantProps<typeof look>;

export function Text({
  size = 'md',
  weight = 'regular',
  tone = 'ink',
  className,
  ...props
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MOST_GROWTH[size]}
      className={look({ size, weight, tone, class: className })}
      {...props}
    />
  );
}

export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }) {
  return (
    <Text
      role="heading"
      aria-level={level}
      size={level === 1 ? '2xl' : 'lg'}
      weight="bold"
      {...props}
    />
  );
}
