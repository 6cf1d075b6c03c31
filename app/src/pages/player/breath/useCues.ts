import type { BreathPhase } from '@fernhour/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useRef } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { haptics } from '@helper/haptics';
import { PHASES } from './phases';
import { loadTones, type Tones } from './tones';

const TAP_GAP_MS = 160;

/** Belongs to the device, not the account. */
export const useTones = create<{ on: boolean }>()(
  persist((): { on: boolean } => ({ on: true }), {
    name: 'breathTones',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const toggleTones = (): void => void useTones.setState(({ on }) => ({ on: !on }));

/** Marks the start of each phase by touch and by ear, for closed eyes. Null marks nothing. */
export function useCues(phase: BreathPhase | null): void {
  const audible = useTones(({ on }) => on);
  const tones = useRef<Tones>(null);

  useEffect(() => {
    if (!audible) return;
    const loaded = (tones.current = loadTones(Object.values(PHASES).map(({ tone }) => tone)));
    return () => loaded.release();
  }, [audible]);

  useEffect(() => {
    // The guide carries on without a tone that cannot sound, as during a call.
    if (phase && audible) tones.current?.play(PHASES[phase].tone).catch(() => undefined);
  }, [phase, audible]);

  useEffect(() => {
    if (!phase) return;
    const timers = PHASES[phase].taps.map((tap, at) => setTimeout(haptics[tap], at * TAP_GAP_MS));
    return () => timers.forEach(clearTimeout);
  }, [phase]);
}
