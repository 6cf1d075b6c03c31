import {
  appStoreProductId,
  PLANS,
  PLAY_PRODUCT_ID,
  type PlanOffer,
  type TrialLength,
} from '@fernhour/domain';
import { fetchProducts, isEligibleForIntroOfferIOS, type SubscriptionOffer } from 'expo-iap';

/** A plan as a store sells it to this person. */
export interface Product extends PlanOffer {
  sku: string;
  trial?: TrialLength;
  /** Which of Google Play's offers to buy. */
  offerToken?: string;
}

const RECURS_FOREVER = 1;

function trialOf(offer: SubscriptionOffer | undefined): TrialLength | undefined {
  if (offer?.paymentMode !== 'free-trial' || !offer.period) return undefined;
  const { unit, value } = offer.period;
  return unit === 'unknown' ? undefined : { unit, count: value * (offer.periodCount || 1) };
}

async function fetchSubscriptions(skus: string[]) {
  const products = [...((await fetchProducts({ skus, type: 'subs' })) ?? [])];
  return products.filter((product) => product.type === 'subs');
}

export async function appStoreProducts(): Promise<Product[]> {
  const found = await fetchSubscriptions(PLANS.map(appStoreProductId));
  const group = found.find((product) => product.platform === 'ios')?.subscriptionGroupIdIOS;
  // A product lists its trial even to someone who has used it.
  const eligible = group ? await isEligibleForIntroOfferIOS(group) : false;
  return PLANS.flatMap((plan) => {
    const product = found.find(({ id }) => id === appStoreProductId(plan));
    if (!product?.price) return [];
    const intro = product.subscriptionOffers?.find(({ type }) => type === 'introductory');
    return {
      plan,
      sku: product.id,
      price: { amount: product.price, currency: product.currency, label: product.displayPrice },
      trial: eligible ? trialOf(intro) : undefined,
    };
  });
}

export async function playProducts(): Promise<Product[]> {
  const [product] = await fetchSubscriptions([PLAY_PRODUCT_ID]);
  return PLANS.flatMap((plan) => {
    // Google Play lists only the offers that this person may take.
    const offers = product?.subscriptionOffers?.filter((each) => each.basePlanIdAndroid === plan);
    const phasesOf = (each?: SubscriptionOffer) =>
      each?.pricingPhasesAndroid?.pricingPhaseList ?? [];
    const offer = offers?.find(trialOf) ?? offers?.find((each) => phasesOf(each).length === 1);
    // An offer's own price is that of its first phase, which may be free.
    const billed = phasesOf(offer).find(({ recurrenceMode }) => recurrenceMode === RECURS_FOREVER);
    if (!billed || !offer?.offerTokenAndroid) return [];
    return {
      plan,
      sku: PLAY_PRODUCT_ID,
      price: {
        amount: Number(billed.priceAmountMicros) / 1e6,
        currency: billed.priceCurrencyCode,
        label: billed.formattedPrice,
      },
      trial: trialOf(offer),
      offerToken: offer.offerTokenAndroid,
    };
  });
}
