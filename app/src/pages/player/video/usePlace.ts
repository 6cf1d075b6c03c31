import { placeInWorkout, type Segment } from '@fernhour/domain';
import { useShallow } from 'zustand/react/shallow';
import { usePlayer, type PlayerState } from '@player/state';

const NONE: Segment[] = [];

const segmentsOf = ({ detail }: PlayerState) => detail?.segments ?? NONE;

export const useSegments = () => usePlayer(segmentsOf);

/** The present exercise. It changes once a second. */
export const usePlace = () =>
  usePlayer(
    useShallow((state) =>
      placeInWorkout(segmentsOf(state), state.item?.durationSec ?? 0, state.positionSec),
    ),
  );
