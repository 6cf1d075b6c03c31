import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconDisc, type IconName } from './ui/icon';
import { Heading, Text } from './ui/text';

/** Opens a step of sign-in or onboarding. */
export function Question({
  title,
  icon,
  level,
  children,
}: {
  title: string;
  icon?: IconName;
  level?: 1;
  children: ReactNode;
}) {
  return (
    <View aria-live="polite" className="gap-2 pt-4">
      {icon && <IconDisc name={icon} size={56} />}
      <Heading level={level} size="2xl" className="mt-2 web:text-balance">
        {title}
      </Heading>
      <Text tone="muted" className="web:text-pretty">
        {children}
      </Text>
    </View>
  );
}
