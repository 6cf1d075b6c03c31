import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { AccessibilityInfo, Dimensions } from 'react-native';
import { useLeadIn } from '@player/breath/engine';
import { usePlayer } from '@player/state';
import { forgetPicture, measurePicture } from '@player/video/picture';
import { aPattern } from '../../../../domain/test/breath';
import { anItem } from '../../../../domain/test/builders';
import { BreathView } from './breath/BreathView';
import { WorkoutView } from './video/WorkoutView';

jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-screen-orientation');

const navigation = { isFocused: () => true, addListener: () => () => {} };
const settle = () => act(() => jest.advanceTimersByTimeAsync(500));

function hold(width, height) {
  const size = { width, height, scale: 3, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
}

async function open(KindView, fields) {
  const item = anItem(fields);
  usePlayer.setState({ queue: [item], item, detail: item, playing: true, positionSec: 0 });
  render(
    <NavigationContext value={navigation}>
      <KindView item={item} />
    </NavigationContext>,
  );
  await settle();
}

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  for (const call of [impactAsync, lockAsync]) call.mockResolvedValue();
  hold(390, 844);
  forgetPicture();
});

describe('a workout on a phone', () => {
  const workout = { type: 'workout', title: 'Morning Mat', durationSec: 900, segments: [] };

  test('turns a wide video on its side, stays awake, and turns back on leaving', async () => {
    await open(WorkoutView, { ...workout, segments: [{ startSec: 0, label: 'Squats' }] });
    act(() => measurePicture({ width: 1920, height: 1080 }));
    expect(lockAsync).toHaveBeenCalledWith(OrientationLock.LANDSCAPE);
    expect(activateKeepAwakeAsync).toHaveBeenCalled();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Exercise 1: Squats');

    act(() => hold(844, 390));
    await settle();
    expect(screen.getByRole('button', { name: 'Leave full screen' })).toBeOnTheScreen();
    expect(lockAsync).toHaveBeenCalledTimes(1);
    screen.unmount();
    expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.PORTRAIT_UP);
  });

  test('leaves a tall video upright', async () => {
    await open(WorkoutView, workout);
    act(() => measurePicture({ width: 720, height: 1280 }));
    await settle();
    expect(lockAsync).not.toHaveBeenCalledWith(OrientationLock.LANDSCAPE);
    expect(screen.queryByRole('button', { name: /full screen/i })).toBeNull();
  });

  test('with no markers shows its title and the time to its end', async () => {
    await open(WorkoutView, workout);
    expect(screen.getByRole('heading', { name: 'Morning Mat' })).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('15:00');
    expect(screen.queryByRole('button', { name: 'Next exercise' })).toBeNull();
  });
});

test('each phase of a breath has taps of its own, a tone and an announcement', async () => {
  const play = jest.fn();
  createAudioPlayer.mockReturnValue({ play, seekTo: jest.fn(), release: jest.fn() });
  useLeadIn.setState(0);
  await open(BreathView, { type: 'breathwork', breathPattern: aPattern([4, 3, 6, 2], 5) });
  const [room] = screen.root.findAll(({ props }) => props.onLayout);
  fireEvent(room, 'layout', { nativeEvent: { layout: { width: 350, height: 400 } } });

  const taps = [];
  for (const positionSec of [1, 4, 7, 13]) {
    act(() => usePlayer.setState({ positionSec }));
    await settle();
    taps.push(impactAsync.mock.calls.splice(0).join(' '));
  }
  expect(taps).toEqual(['light heavy', 'rigid', 'heavy medium light', 'soft']);
  expect(play).toHaveBeenCalledTimes(4);
  expect(screen.getByText('2', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility.mock.calls.join()).toBe(
    'Inhale for 4,Hold for 3,Exhale for 6,Hold for 2',
  );
});
