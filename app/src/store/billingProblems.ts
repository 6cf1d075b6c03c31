import { BillingError, type BillingFailure } from '@services/billing';

/** Why a purchase or restore did not end in a subscription, in words for the member. */
export interface BillingProblem {
  message: string;
  /** Nothing went wrong, so the message should not look like a warning. */
  calm?: boolean;
  retry?: Attempt;
}

/** Resolves to null once the member is subscribed. */
export type Attempt = () => Promise<BillingProblem | null>;

const STORE_PROBLEMS: Record<BillingFailure, BillingProblem> = {
  cancelled: { message: 'Cancelled. You have not been charged.', calm: true },
  pending: {
    message: 'Your purchase is waiting for approval. Everything unlocks once it goes through.',
    calm: true,
  },
  refused: { message: 'The store declined the payment. Check your payment method and try again.' },
  timed_out: { message: 'The store took too long to answer. Check your connection.' },
  unavailable: { message: "We couldn't reach the store. Check that you are signed in to it." },
  already_owned: { message: 'You already have a subscription in this store. Choose Restore.' },
};

export function storeProblem(error: unknown, retry: Attempt): BillingProblem {
  const reason = error instanceof BillingError ? error.reason : 'unavailable';
  const problem = STORE_PROBLEMS[reason];
  return reason === 'timed_out' || reason === 'unavailable' ? { ...problem, retry } : problem;
}
