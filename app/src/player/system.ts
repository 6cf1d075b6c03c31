import { AppState } from 'react-native';
import { needsScreen, pause } from './controls';
import { usePlayer } from './state';

export function followSystem(): void {
  AppState.addEventListener('change', (state) => {
    if (state === 'background' && needsScreen(usePlayer.getState().item)) pause();
  });
}
