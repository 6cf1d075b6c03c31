import { DeviceEventEmitter, NativeModules } from 'react-native';

// The native half of Appearance. As on a phone, a change takes effect and is reported a moment later.

const schemes = { device: 'light', app: 'unspecified', shown: 'light' };

async function change(wanted) {
  Object.assign(schemes, await wanted);
  const colorScheme = schemes.app === 'unspecified' ? schemes.device : schemes.app;
  if (colorScheme === schemes.shown) return;
  schemes.shown = colorScheme;
  DeviceEventEmitter.emit('appearanceChanged', { colorScheme });
}

export const setDeviceScheme = (device) => change({ device });

NativeModules.Appearance = {
  getColorScheme: () => schemes.shown,
  setColorScheme: (app) => void change({ app }),
  addListener: () => undefined,
  removeListeners: () => undefined,
};
