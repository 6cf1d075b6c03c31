import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  OfferDiscountType,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { appStoreProductId, PLANS } from '@fernhour/domain';
import * as z from 'zod';
import { billingError } from './errors';
import type { AppStoreSettings } from './settings';
import type { Reading, ReceiptVerifier } from './verifier';

const notificationSchema = z.object({ signedPayload: z.string() });

const NO_SUCH_SUBSCRIPTION: unknown[] = [
  APIError.ACCOUNT_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.TRANSACTION_ID_NOT_FOUND,
];

/** The two environments number their transactions separately, so the id names its own. */
const storeIdOf = ({ environment, originalTransactionId }: JWSTransactionDecodedPayload) =>
  `${environment}:${originalTransactionId}`;

function readingOf(
  status: Status | undefined,
  transaction: JWSTransactionDecodedPayload,
  renewal: JWSRenewalInfoDecodedPayload,
): Reading | 'unknown' {
  const { productId, expiresDate, revocationDate, offerDiscountType } = transaction;
  const plan = PLANS.find((candidate) => appStoreProductId(candidate) === productId);
  if (!plan || !expiresDate) return 'unknown';

  const until = (ours: Reading['status'], end = expiresDate): Reading => ({
    status: ours,
    plan,
    expiresAt: new Date(end),
    willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
    accountId: transaction.appAccountToken,
  });
  switch (status) {
    case Status.ACTIVE:
      return until(offerDiscountType === OfferDiscountType.FREE_TRIAL ? 'trial' : 'active');
    case Status.BILLING_GRACE_PERIOD:
      return until('grace', renewal.gracePeriodExpiresDate);
    default:
      return until('expired', revocationDate);
  }
}

export function appStoreVerifier(
  settings: AppStoreSettings,
  { Client = AppStoreServerAPIClient, onlineChecks = true } = {},
): ReceiptVerifier {
  const connect = (environment: Environment) => ({
    signatures: new SignedDataVerifier(
      [settings.APP_STORE_ROOT_CERTIFICATE],
      onlineChecks,
      environment,
      settings.APP_STORE_BUNDLE_ID,
      settings.APP_STORE_APP_ID,
    ),
    client: new Client(
      settings.APP_STORE_KEY,
      settings.APP_STORE_KEY_ID,
      settings.APP_STORE_ISSUER_ID,
      settings.APP_STORE_BUNDLE_ID,
      environment,
    ),
  });
  // App Review buys in the sandbox against the production server. The library's other
  // environments check no signatures, and must never be added here.
  const production = connect(Environment.PRODUCTION);
  const sandbox = connect(Environment.SANDBOX);

  /** What `decode` returns in the environment that signed the data; undefined if neither did. */
  async function verified<Result>(decode: (signatures: SignedDataVerifier) => Promise<Result>) {
    for (const { signatures } of [production, sandbox]) {
      try {
        return await decode(signatures);
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
        if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
          throw new Error("Apple's certificate check is unreachable", { cause: error });
        }
      }
    }
  }

  async function latestOf(client: AppStoreServerAPIClient, id: string) {
    try {
      const { data: groups = [] } = await client.getAllSubscriptionStatuses(id);
      return groups
        .flatMap((group) => group.lastTransactions ?? [])
        .find((item) => item.originalTransactionId === id);
    } catch (error) {
      if (!(error instanceof APIException)) throw error;
      if (NO_SUCH_SUBSCRIPTION.includes(error.apiError)) return undefined;
      throw new Error(`The App Store answered ${error.httpStatusCode}`, { cause: error });
    }
  }

  return {
    async storeIdOfReceipt(receipt) {
      const transaction = await verified((apple) => apple.verifyAndDecodeTransaction(receipt));
      if (!transaction) throw billingError('bad_receipt');
      return storeIdOf(transaction);
    },

    async storeIdOfNotification({ body }) {
      const { signedPayload = '' } = notificationSchema.safeParse(body).data ?? {};
      const storeId = await verified(async (apple) => {
        const { data } = await apple.verifyAndDecodeNotification(signedPayload);
        // The notification's signature does not vouch for the transaction inside it.
        return data?.signedTransactionInfo
          ? storeIdOf(await apple.verifyAndDecodeTransaction(data.signedTransactionInfo))
          : null;
      });
      if (storeId === undefined) throw billingError('bad_notification');
      return storeId;
    },

    async read(storeId) {
      const [environment, id = ''] = storeId.split(':');
      const { client, signatures } = environment === Environment.SANDBOX ? sandbox : production;
      const latest = await latestOf(client, id);
      if (!latest) return 'unknown';
      return readingOf(
        latest.status,
        await signatures.verifyAndDecodeTransaction(latest.signedTransactionInfo ?? ''),
        await signatures.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo ?? ''),
      );
    },
  };
}
