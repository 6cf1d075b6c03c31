import type { PlanOffer } from '@fernhour/domain';
import { useEffect, useState } from 'react';
import type { Trials } from '@services/billing';
import { services } from '@services/index';

interface Offers {
  status: 'loading' | 'ready' | 'failed';
  offers: PlanOffer[];
  trials: Trials;
}

const LOADING: Offers = { status: 'loading', offers: [], trials: {} };

async function askStore(): Promise<Offers> {
  const { billing } = services();
  const [offers, trials] = await Promise.all([
    billing.getPlans().catch(() => []),
    // Without the store's word, no trial is promised.
    billing.getTrialEligibility().catch(() => ({})),
  ]);
  return { status: offers.length > 0 ? 'ready' : 'failed', offers, trials };
}

/** Asked afresh on each visit: prices and eligibility follow the phone's store account. */
export function useOffers() {
  const [state, setState] = useState(LOADING);
  useEffect(() => {
    if (state === LOADING) void askStore().then(setState);
  }, [state]);
  return { ...state, reload: () => setState(LOADING) };
}
