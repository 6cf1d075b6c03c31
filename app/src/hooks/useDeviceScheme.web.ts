import { Appearance } from 'react-native';
import { create } from 'zustand';

// useColorScheme reads its media query on every render. Chromium reports no change that has already
// been read, so one render at the wrong moment would leave the page half dark.
const useDevice = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useDevice.setState({ colorScheme }));

export const useDeviceScheme = () => useDevice(({ colorScheme }) => colorScheme);
