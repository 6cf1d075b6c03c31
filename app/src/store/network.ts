import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { serverAnswers } from '@api/health';
import { onForeground } from '@helper/foreground';

export const useNetwork = create(() => ({ online: true, cellular: false }));

let connected = true;

async function follow({ isConnected, type }: NetInfoState) {
  const wasConnected = connected;
  connected = isConnected !== false;
  const online = connected || (!wasConnected && useNetwork.getState().online);
  useNetwork.setState({ online, cellular: type === 'cellular' });
  if (connected) return;
  // Systems report no connection on some VPNs, and when the server runs on the same machine.
  const answers = await serverAnswers();
  useNetwork.setState({ online: connected || answers });
}

export function watchNetwork(): void {
  // Left on, NetInfo would poll an outside host for as long as the app runs.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(follow);

  // NetInfo misses changes while iOS has the app suspended, and ignores these events in Chromium.
  const recheck = () => void NetInfo.refresh();
  onForeground(recheck);
  if (Platform.OS === 'web')
    for (const event of ['online', 'offline']) addEventListener(event, recheck);
}
