import type { Store, SubscriptionTerms } from '@fernhour/domain';

export interface SubscriptionKey {
  source: Store;
  storeId: string;
}

/** A subscription as its store has it at this moment. */
export interface Reading extends SubscriptionTerms {
  /** The account that the app named when the purchase was made. */
  accountId?: string;
  /** The store id of the subscription that this one took over from. */
  replaces?: string;
}

interface StoreNotification {
  body: unknown;
  authorization: string | undefined;
}

/**
 * One store. Receipts and notifications only say which subscription to look at: its state always
 * comes from `read`. A method refuses by throwing an HttpError; any other error is an outage.
 */
export interface ReceiptVerifier {
  storeIdOfReceipt(receipt: string): Promise<string>;
  /** Null for a genuine notification that is about no subscription. */
  storeIdOfNotification(notification: StoreNotification): Promise<string | null>;
  read(storeId: string): Promise<Reading | 'unpaid' | 'unknown'>;
  /** Tells the store that the purchase was delivered, unless it has been told. */
  acknowledge?(storeId: string): Promise<void>;
}

export type ReceiptVerifiers = Partial<Record<Store, ReceiptVerifier>>;
