import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHour } from '@hooks/useHour';
import { PanelWidthContext, useWide } from '@hooks/useWide';
import { Landscape } from './Landscape';
import { Logo } from './Logo';

const PANEL = { width: 520, height: '100%', maxHeight: 740, alignSelf: 'center' } as const;

/** Frames the way in. A wide screen shows the landscape, and the step in a panel beside it. */
export function BesideLandscape({ children }: { children: ReactNode }) {
  const wide = useWide();
  const hour = useHour();
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 flex-row">
      {wide && (
        <View className="flex-1 px-10" style={{ paddingTop: top + 40 }}>
          <Landscape hour={hour} landHeight={420} />
          <Logo tone="onNight" />
        </View>
      )}
      <View style={wide ? PANEL : { flex: 1 }}>
        <PanelWidthContext value={wide ? PANEL.width : null}>{children}</PanelWidthContext>
      </View>
    </View>
  );
}
