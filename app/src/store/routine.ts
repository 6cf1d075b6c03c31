import type { RoutineRequest } from '@fernhour/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type RoutineChoice = Pick<RoutineRequest, 'minutes' | 'need' | 'equipment'>;

/** What was last asked of the routine planner on this device. */
export const useRoutineChoice = create<RoutineChoice>()(
  persist((): RoutineChoice => ({ minutes: 25, need: 'calm', equipment: [] }), {
    name: 'routine',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const forgetRoutineChoice = (): void =>
  void useRoutineChoice.setState(useRoutineChoice.getInitialState());
