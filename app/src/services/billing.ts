import type { Plan, PlanOffer, Receipt, Store, TrialLength } from '@fernhour/domain';

export interface StorePurchase {
  receipt: Receipt;
  /** Tells the store that the purchase was delivered. Until then it stays among the unfinished. */
  finish(): Promise<void>;
}

export type Trials = Partial<Record<Plan, TrialLength>>;

export type BillingFailure =
  'cancelled' | 'refused' | 'pending' | 'timed_out' | 'already_owned' | 'unavailable';

export class BillingError extends Error {
  constructor(readonly reason: BillingFailure) {
    super(`Billing failed: ${reason}`);
  }
}

/** A store's own billing. Its promises reject with a BillingError. */
export interface BillingService {
  /** Null where nothing can be bought: the website. */
  store: Store | null;
  getPlans(): Promise<PlanOffer[]>;
  /** The free trials that the store would give this person. */
  getTrialEligibility(): Promise<Trials>;
  purchase(plan: Plan, accountId: string): Promise<StorePurchase>;
  restore(): Promise<StorePurchase[]>;
  /** Opens the subscriptions page of the store that bills the member, on any device. */
  openManagement(source: Store): Promise<void>;
  /** Purchases that were paid for but never finished, as after a crash. */
  getUnfinished(): Promise<StorePurchase[]>;
  /** Reports purchases that no `purchase` call awaits: approvals and renewals. Returns its undoing. */
  onLatePurchase(handler: (purchase: StorePurchase) => void): () => void;
}
