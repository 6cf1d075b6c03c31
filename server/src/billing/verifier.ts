import type { Store } from '@fernhour/domain';

export type ReceiptVerifiers = Partial<Record<Store, unknown>>;
