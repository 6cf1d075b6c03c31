import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Scheme } from '@constants/tokens';
import { forceScheme } from '@helper/scheme';

export type AppearanceMode = Scheme | 'system';

/** Belongs to the device, not the account. */
export const useAppearance = create<{ mode: AppearanceMode }>()(
  persist((): { mode: AppearanceMode } => ({ mode: 'system' }), {
    name: 'appearance',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

useAppearance.subscribe(({ mode }) => forceScheme(mode === 'system' ? null : mode));

export const setAppearance = (mode: AppearanceMode): void => void useAppearance.setState({ mode });
