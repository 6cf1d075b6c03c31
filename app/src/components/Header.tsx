import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Measure } from '@constants/layout';
import { useScreenInsets } from '@hooks/useScreenInsets';
import { useWide } from '@hooks/useWide';
import { goBack, openMenu } from '@navigation/navigate';
import { IconButton } from './ui/button';
import { Heading } from './ui/text';

export interface HeaderProps {
  title: string;
  /** A drawer entry leads with the menu; any other screen with Back. */
  leading?: 'menu' | 'back';
  /** IconButtons for the right-hand side. */
  actions?: ReactNode;
  measure?: Measure;
}

export function Header({ title, leading = 'back', actions, measure }: HeaderProps) {
  const wide = useWide();
  const { top } = useSafeAreaInsets();
  const { side } = useScreenInsets(measure);
  return (
    <View
      className="flex-row items-center gap-3"
      style={{
        paddingTop: top + (wide ? 28 : 8),
        paddingBottom: wide ? 16 : 8,
        paddingHorizontal: wide ? side : side - 10,
      }}>
      {leading === 'back' ? (
        <IconButton
          icon="chevron-back"
          label="Back"
          variant={wide ? 'secondary' : 'plain'}
          onPress={goBack}
        />
      ) : (
        !wide && <IconButton icon="menu" label="Open menu" onPress={openMenu} />
      )}
      <Heading
        level={1}
        size={wide ? '2xl' : 'lg'}
        numberOfLines={1}
        className={wide ? 'flex-1 py-1.5' : 'flex-1 text-center'}>
        {title}
      </Heading>
      <View className="min-w-11 flex-row items-center justify-end gap-1">{actions}</View>
    </View>
  );
}
