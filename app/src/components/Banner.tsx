import { View } from 'react-native';
import { Button } from './ui/button';
import { Icon, TINTS, type Tint, type IconName } from './ui/icon';
import { Text } from './ui/text';

interface BannerProps {
  message: string;
  icon?: IconName;
  tone?: Tint;
  action?: { label: string; onPress: () => void };
}

/** A tinted notice that leaves the rest of the page in place. */
export function Banner({ message, icon = 'alert-circle', tone = 'warning', action }: BannerProps) {
  return (
    <View
      className={`flex-row flex-wrap items-center justify-end gap-x-3 gap-y-2 rounded-lg px-4 py-3 ${TINTS[tone].fill}`}>
      <View className="shrink grow basis-48 flex-row items-center gap-3">
        <Icon name={icon} color={TINTS[tone].color} />
        <Text
          role={tone === 'accent' ? 'status' : 'alert'}
          aria-live="polite"
          size="sm"
          weight="semibold"
          className="flex-1">
          {message}
        </Text>
      </View>
      {action && (
        <Button
          size="sm"
          variant="secondary"
          label={action.label}
          onPress={() => action.onPress()}
        />
      )}
    </View>
  );
}
