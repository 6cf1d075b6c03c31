import { HttpError } from '../http/errors';

const ERRORS = {
  bad_receipt: [400, 'The store does not recognise that purchase as a Fernhour subscription.'],
  bad_notification: [401, 'That notification is not from the store.'],
  store_off: [400, 'Purchases from that store are not accepted here.'],
  purchase_unpaid: [409, 'The store has not received payment for that purchase.'],
  receipt_taken: [
    409,
    'That subscription belongs to another Fernhour account. Sign in to that account to use it.',
  ],
  store_unreachable: [503, 'We could not reach the store. Please try again.'],
} as const;

export function billingError(code: keyof typeof ERRORS): HttpError {
  const [statusCode, message] = ERRORS[code];
  return new HttpError(statusCode, code, message);
}
