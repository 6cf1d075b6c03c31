import { act, renderHook } from '@testing-library/react-native';
import { useAccount } from '@store/account';
import { aUser } from '../../test/accounts';
import { useSubscribed } from './useSubscribed';

test('every card locks at the moment the period ends, on one timer', () => {
  jest.useFakeTimers({ now: 0, doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'] });
  useAccount.setState({
    user: aUser({ entitlement: { status: 'active', expiresAt: '1970-01-01T00:02:30Z' } }),
  });
  const { result } = renderHook(() => [useSubscribed(), useSubscribed()]);
  expect(jest.getTimerCount()).toBe(1);

  act(() => jest.advanceTimersByTime(149_999));
  expect(result.current).toEqual([true, true]);
  act(() => jest.advanceTimersByTime(1));
  expect(result.current).toEqual([false, false]);
});
