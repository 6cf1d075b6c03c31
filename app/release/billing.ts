import { PLAY_PRODUCT_ID } from '@fernhour/domain';
import Constants from 'expo-constants';
import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import {
  BillingError,
  type BillingFailure,
  type BillingService,
  type StorePurchase,
} from '../src/services/billing';
import { openSubscriptionPage } from './billingPages';
import { appStoreProducts, playProducts, type Product } from './billingProducts';

const { ErrorCode } = iap;
const store = Platform.OS === 'ios' ? 'app_store' : 'play_store';

const FAILURES = new Map<unknown, BillingFailure>([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.Pending, 'pending'],
  [ErrorCode.DeferredPayment, 'pending'],
  [ErrorCode.AlreadyOwned, 'already_owned'],
  [ErrorCode.DuplicatePurchase, 'already_owned'],
  [ErrorCode.NetworkError, 'timed_out'],
  [ErrorCode.ServiceTimeout, 'timed_out'],
  [ErrorCode.ServiceDisconnected, 'timed_out'],
  [ErrorCode.ItemUnavailable, 'unavailable'],
  [ErrorCode.SkuNotFound, 'unavailable'],
]);

const failAs =
  (otherwise: BillingFailure) =>
  (error: { code?: unknown }): never => {
    throw new BillingError(FAILURES.get(error.code) ?? otherwise);
  };

/** Connecting costs nothing while connected, and Google Play drops its connection at will. */
const connected = <Result>(call: () => Promise<Result>) =>
  iap.initConnection().then(call).catch(failAs('unavailable'));

const getProducts = () => connected(store === 'app_store' ? appStoreProducts : playProducts);

const needsFinishing = (purchase: iap.Purchase) =>
  !('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid);

/** A list of one, or of none while the payment is pending. */
function ifPaid(purchase: iap.Purchase): StorePurchase[] {
  if (purchase.purchaseState !== 'purchased' || !purchase.purchaseToken) return [];
  const finish = async () => {
    if (needsFinishing(purchase)) await iap.finishTransaction({ purchase, isConsumable: false });
  };
  return [{ receipt: { source: store, receipt: purchase.purchaseToken }, finish }];
}

let skuBeingBought: string | undefined;

async function showPaymentSheet({ sku, offerToken }: Product, accountId: string) {
  const listeners: { remove(): void }[] = [];
  skuBeingBought = sku;
  try {
    return await new Promise<iap.Purchase>((resolve, reject) => {
      listeners.push(
        iap.purchaseUpdatedListener((purchase) => purchase.productId === sku && resolve(purchase)),
        iap.purchaseErrorListener(reject),
      );
      const request = {
        apple: { sku, appAccountToken: accountId },
        google: {
          skus: [sku],
          obfuscatedAccountId: accountId,
          subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
        },
      };
      // For someone who is subscribed already, iOS returns the transaction and sends no event.
      iap.requestPurchase({ type: 'subs', request }).then((result) => {
        const [purchase] = [result].flat();
        if (purchase) resolve(purchase);
      }, reject);
    });
  } finally {
    skuBeingBought = undefined;
    for (const listener of listeners) listener.remove();
  }
}

export const billing: BillingService = {
  store,

  getPlans: async () => (await getProducts()).map(({ plan, price }) => ({ plan, price })),

  getTrialEligibility: async () =>
    Object.fromEntries((await getProducts()).map(({ plan, trial }) => [plan, trial])),

  async purchase(plan, accountId) {
    const product = (await getProducts()).find((each) => each.plan === plan);
    if (!product) throw new BillingError('unavailable');
    const [paid] = ifPaid(await showPaymentSheet(product, accountId).catch(failAs('refused')));
    if (!paid) throw new BillingError('pending');
    return paid;
  },

  restore: () =>
    connected(async () => {
      await iap.restorePurchases();
      return (await iap.getAvailablePurchases()).flatMap(ifPaid);
    }),

  openManagement: (source) =>
    source === store
      ? connected(() =>
          iap.deepLinkToSubscriptions({
            skuAndroid: PLAY_PRODUCT_ID,
            packageNameAndroid: Constants.expoConfig?.android?.package,
          }),
        )
      : openSubscriptionPage(source),

  getUnfinished: () =>
    connected(async () => {
      const held = await (store === 'app_store'
        ? iap.getPendingTransactionsIOS()
        : iap.getAvailablePurchases());
      return held.filter(needsFinishing).flatMap(ifPaid);
    }),

  onLatePurchase(handler) {
    const listener = iap.purchaseUpdatedListener((purchase) => {
      if (purchase.productId !== skuBeingBought) ifPaid(purchase).forEach((paid) => handler(paid));
    });
    return () => listener.remove();
  },
};
