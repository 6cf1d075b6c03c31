import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { Image } from 'expo-image';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Icon } from './ui/icon';

const look = tva({ base: 'overflow-hidden bg-on-accent' });

/** A picture, sized by its class. A leaf shows while it loads, and when it cannot. */
export function Cover({ url, className, children, ...props }: ViewProps & { url: string | null }) {
  return (
    <View className={look({ class: className })} {...props}>
      <View className="absolute inset-0 items-center justify-center opacity-40">
        <Icon name="leaf-outline" size={24} color="accent" />
      </View>
      {url !== null && (
        <Image
          source={url}
          recyclingKey={url}
          alt=""
          accessibilityLabel=""
          contentFit="cover"
          transition={200}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}
