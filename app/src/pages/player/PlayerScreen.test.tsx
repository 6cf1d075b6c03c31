import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { goBack } from '@navigation/navigate';
import { anItem } from '../../../../domain/test/builders';
import { listen, settle, start } from '../../../test/listening';
import { phone } from '../../../test/nativePlayer';
import { PlayerScreen } from './PlayerScreen';

jest.mock('@navigation/navigate', () => ({ go: jest.fn(), goBack: jest.fn() }));
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

async function open(item) {
  await start([item]);
  render(<PlayerScreen />);
  await act(settle);
}

test('a screen reader can move the position and reach Minimise', async () => {
  await open(anItem({ durationSec: 600 }));
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await act(settle);
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '0:15 of 10:00' });
  expect(phone.position).toBe(15);

  fireEvent.press(screen.getByRole('button', { name: 'Minimise' }));
  screen.unmount();
  await settle();
  expect(goBack).toHaveBeenCalled();
  expect(phone.playWhenReady).toBe(true);
});

test.each([
  ['meditation', 'Session complete'],
  ['sleep_meditation', 'Sleep well'],
])('a %s ends with "%s"', async (type, name) => {
  await open(anItem({ type, durationSec: 60 }));
  await act(() => listen(60, 30));
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  screen.unmount();
});
