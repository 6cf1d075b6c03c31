import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { View, type ViewProps } from 'react-native';

const look = tva({ base: 'rounded-xl bg-card p-4 shadow-sm' });

export function Card({ className, ...props }: ViewProps) {
  return <View className={look({ class: className })} {...props} />;
}
