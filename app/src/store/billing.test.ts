import { waitFor } from '@testing-library/react-native';
import { sendReceipt } from '@api/billing';
import { ApiError } from '@api/errors';
import { provideServices } from '@services/index';
import { useAccount } from './account';
import { buy, restore, startBilling } from './billing';

jest.mock('@api/billing');
jest.mock('./library', () => ({
  currentReplica: () => ({ setEntitlement: (entitlement) => mockSignIn(entitlement) }),
}));

const ACTIVE = { status: 'active', expiresAt: null };
const TAKEN = new ApiError({ status: 409, code: 'receipt_taken', message: 'Someone else has it.' });

const mockSignIn = (entitlement = { status: 'none', expiresAt: null }) =>
  useAccount.setState({ user: { id: 'ada', entitlement } });

const aPurchase = (receipt) => ({ receipt, finish: jest.fn(async () => {}) });

beforeEach(() => {
  sendReceipt.mockReset().mockResolvedValue(ACTIVE);
  mockSignIn();
});

test('a purchase stays unfinished until the server accepts it, and Retry never pays again', async () => {
  const paid = aPurchase('one');
  const purchase = jest.fn(async () => paid);
  provideServices({ billing: { purchase } });
  sendReceipt.mockRejectedValueOnce(new ApiError({ status: 503 }));

  const problem = await buy('annual', 'ada');
  expect(paid.finish).not.toHaveBeenCalled();
  expect(await problem.retry()).toBeNull();
  expect(paid.finish).toHaveBeenCalledTimes(1);
  expect(purchase.mock.calls).toEqual([['annual', 'ada']]);
});

test("a refused restore gives the server's explanation, unless another purchase unlocks", async () => {
  const owned = [aPurchase('theirs')];
  provideServices({ billing: { restore: async () => owned } });
  sendReceipt.mockImplementation(async (receipt) =>
    receipt === 'ours' ? ACTIVE : Promise.reject(TAKEN),
  );

  expect(await restore()).toEqual({ message: TAKEN.message });
  owned.push(aPurchase('ours'));
  expect(await restore()).toBeNull();
  expect(owned.map(({ finish }) => finish.mock.calls.length)).toEqual([0, 1]);
});

test('a payment made while signed out is sent at sign-in, and a late approval at once', async () => {
  const [waiting, approved] = [aPurchase('waiting'), aPurchase('approved')];
  const onLatePurchase = jest.fn();
  provideServices({ billing: { onLatePurchase, getUnfinished: async () => [waiting] } });
  useAccount.setState({ user: null });
  startBilling();
  const [[report]] = onLatePurchase.mock.calls;
  await report(waiting);
  expect(sendReceipt).not.toHaveBeenCalled();

  mockSignIn();
  await waitFor(() => expect(waiting.finish).toHaveBeenCalled());
  await report(approved);
  expect(sendReceipt.mock.calls).toEqual([['waiting'], ['approved']]);
});
