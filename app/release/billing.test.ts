import { EventEmitter } from 'node:events';

// expo-iap's own JavaScript runs here, over a stand-in for its native module.
// The only other module asked for is Expo's fetch, which needs a class to extend.
let mockNative;
jest.mock('expo-modules-core', () => {
  const core = jest.requireActual('expo-modules-core');
  const requireNativeModule = (name) =>
    name === 'ExpoIap' ? mockNative : { NativeResponse: Object };
  return { ...core, requireNativeModule, requireOptionalNativeModule: () => null };
});
jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.fernhour' } } }));

const ACCOUNT = '7c1f0a52-3d1e-4b7a-9d55-0c6f2f6f8a11';
const WEEK_FREE = { paymentMode: 'free-trial', period: { unit: 'week', value: 1 }, periodCount: 1 };

const appleProduct = (plan, price) => ({
  id: `fernhour.${plan}`,
  platform: 'ios',
  type: 'subs',
  price,
  currency: 'EUR',
  displayPrice: `${price} €`,
  subscriptionGroupIdIOS: '21',
  subscriptionOffers: [{ type: plan === 'annual' ? 'introductory' : 'promotional', ...WEEK_FREE }],
});

const phase = (price, recurrenceMode) => ({
  priceAmountMicros: String(price * 1e6),
  priceCurrencyCode: 'EUR',
  formattedPrice: `${price} €`,
  recurrenceMode,
});

const playOffer = (plan, price, trial) => ({
  basePlanIdAndroid: plan,
  offerTokenAndroid: trial ? `${plan}-trial` : plan,
  pricingPhasesAndroid: { pricingPhaseList: [...(trial ? [phase(0, 2)] : []), phase(price, 1)] },
  ...(trial && WEEK_FREE),
});

const PRICES = Object.entries({ annual: 60, monthly: 10, quarterly: 24 });

function phone(os, { eligible = true } = {}) {
  jest.resetModules();
  const { Platform, Linking } = require('react-native');
  Platform.OS = os;
  const events = new EventEmitter();
  const offers = PRICES.map(([plan, price]) => playOffer(plan, price));
  if (eligible) offers.push(playOffer('annual', 60, true));
  const products = {
    ios: PRICES.map(([plan, price]) => appleProduct(plan, price)),
    android: [
      { id: 'fernhour.membership', platform: os, type: 'subs', subscriptionOffers: offers },
    ],
  }[os];
  mockNative = {
    addListener: (name, listener) => void events.on(name, listener),
    removeListener: (name, listener) => events.off(name, listener),
    initConnection: jest.fn(async () => true),
    fetchProducts: async () => products,
    isEligibleForIntroOfferIOS: async (group) => eligible && group === '21',
    requestPurchase: jest.fn(),
    syncIOS: async () => true,
    finishTransaction: jest.fn(),
    acknowledgePurchaseAndroid: jest.fn(),
    deepLinkToSubscriptionsAndroid: jest.fn(),
  };
  const paid = {
    id: '1',
    transactionId: '1',
    productId: products[0].id,
    store: os === 'ios' ? 'apple' : 'google',
    purchaseState: 'purchased',
    purchaseToken: 'token-1',
    transactionDate: 1,
    quantity: 1,
    isAutoRenewing: true,
  };
  return {
    billing: require('./billing').billing,
    events,
    paid,
    Linking,
    finished: os === 'ios' ? mockNative.finishTransaction : mockNative.acknowledgePurchaseAndroid,
    sheetEndsWith: (...event) =>
      mockNative.requestPurchase.mockImplementation(async () => void events.emit(...event)),
  };
}

describe.each([
  ['ios', 'app_store'],
  ['android', 'play_store'],
])('%s', (os, source) => {
  const receipt = { source, receipt: 'token-1' };

  test("plans carry the store's billed price, and trials follow its word", async () => {
    const { billing } = phone(os);
    expect(await billing.getPlans()).toEqual([
      { plan: 'monthly', price: { amount: 10, currency: 'EUR', label: '10 €' } },
      { plan: 'quarterly', price: { amount: 24, currency: 'EUR', label: '24 €' } },
      { plan: 'annual', price: { amount: 60, currency: 'EUR', label: '60 €' } },
    ]);
    expect(await billing.getTrialEligibility()).toEqual({ annual: { count: 1, unit: 'week' } });
    expect(await phone(os, { eligible: false }).billing.getTrialEligibility()).toEqual({});
  });

  test('a purchase names the account, and is finished only when told', async () => {
    const { billing, paid, finished, sheetEndsWith, events } = phone(os);
    sheetEndsWith('purchase-updated', paid);
    const purchase = await billing.purchase('annual', ACCOUNT);

    expect(mockNative.requestPurchase.mock.calls[0][0]).toMatchObject(
      os === 'ios'
        ? { request: { apple: { sku: 'fernhour.annual', appAccountToken: ACCOUNT } } }
        : { obfuscatedAccountId: ACCOUNT, subscriptionOffers: [{ offerToken: 'annual-trial' }] },
    );
    expect(purchase.receipt).toEqual(receipt);
    expect(events.eventNames()).toEqual([]);
    expect(finished).not.toHaveBeenCalled();
    await purchase.finish();
    expect(finished).toHaveBeenCalledTimes(1);
  });

  test('a purchase that is returned with no event still settles', async () => {
    const { billing, paid } = phone(os);
    mockNative.requestPurchase.mockResolvedValue([paid]);
    expect(await billing.purchase('monthly', ACCOUNT)).toMatchObject({ receipt });
  });

  test('each failure has its reason, whether it is emitted or thrown', async () => {
    const { billing, paid, sheetEndsWith } = phone(os);
    const outcome = () => billing.purchase('annual', ACCOUNT).catch((error) => error.reason);
    for (const [code, reason] of [
      ['user-cancelled', 'cancelled'],
      ['deferred-payment', 'pending'],
      ['service-timeout', 'timed_out'],
      ['already-owned', 'already_owned'],
      ['purchase-error', 'refused'],
    ]) {
      sheetEndsWith('purchase-error', { code });
      expect(await outcome()).toBe(reason);
      mockNative.requestPurchase.mockRejectedValue({ code });
      expect(await outcome()).toBe(reason);
    }
    sheetEndsWith('purchase-updated', { ...paid, purchaseState: 'pending' });
    expect(await outcome()).toBe('pending');
    mockNative.initConnection.mockRejectedValue({ code: 'init-connection' });
    expect(await outcome()).toBe('unavailable');
  });

  test('restore lists what is owned, and the unfinished are those that the store still awaits', async () => {
    const { billing, paid } = phone(os);
    const done = { ...paid, purchaseToken: 'token-0', isAcknowledgedAndroid: true };
    mockNative.getAvailableItems = async () => [done, paid, { ...paid, purchaseState: 'pending' }];
    mockNative.getPendingTransactionsIOS = async () => [paid];
    expect(await billing.restore()).toHaveLength(2);
    expect(await billing.getUnfinished()).toMatchObject([{ receipt }]);
  });

  test('a purchase approved later is reported, and one that a call awaits is not', async () => {
    const { billing, paid, events, sheetEndsWith } = phone(os);
    const late = jest.fn();
    billing.onLatePurchase(late);
    sheetEndsWith('purchase-updated', paid);
    await billing.purchase('annual', ACCOUNT);
    events.emit('purchase-updated', { ...paid, id: '2', purchaseToken: 'token-2' });
    expect(late.mock.calls).toMatchObject([[{ receipt: { receipt: 'token-2' } }]]);
  });
});

test('management opens in the store that bills the member', async () => {
  const { billing, Linking } = phone('android');
  await billing.openManagement('play_store');
  expect(mockNative.deepLinkToSubscriptionsAndroid).toHaveBeenCalledWith({
    skuAndroid: 'fernhour.membership',
    packageNameAndroid: 'app.fernhour',
  });
  await billing.openManagement('app_store');
  expect(Linking.openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});
