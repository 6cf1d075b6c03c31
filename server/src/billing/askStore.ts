import type { Store } from '@fernhour/domain';
import type { Context } from '../context';
import { HttpError } from '../http/errors';
import { billingError } from './errors';
import type { ReceiptVerifier } from './verifier';

// Under the app's 15 s, so that a member hears what went wrong. Apple's client has no timeout.
const PATIENCE_MS = 10_000;

/** Puts a question to a store. Silence and failure both become a retryable 503. */
export async function askStore<Answer>(
  { verifiers, log }: Context,
  source: Store,
  question: (verifier: ReceiptVerifier) => Promise<Answer>,
): Promise<Answer> {
  const verifier = verifiers[source];
  if (!verifier) throw billingError('store_off');

  let timer: NodeJS.Timeout | undefined;
  const silence = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Error('No answer in time')), PATIENCE_MS);
  });
  try {
    return await Promise.race([question(verifier), silence]);
  } catch (error) {
    if (error instanceof HttpError) throw error;
    log.warn({ source, err: error }, 'A store did not answer');
    throw billingError('store_unreachable');
  } finally {
    clearTimeout(timer);
  }
}
