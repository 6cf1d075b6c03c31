import { PLAY_PRODUCT_ID } from '@fernhour/domain';
import { JWT, type JWTOptions } from 'google-auth-library';
import * as z from 'zod';
import { billingError } from './errors';
import { playPurchaseSchema, playReading } from './playPurchase';
import type { PlayStoreSettings } from './settings';
import type { ReceiptVerifier } from './verifier';

const PUBLISHER = 'https://androidpublisher.googleapis.com/androidpublisher/v3/applications';

/** Google's answers for a token that is malformed, another app's, unknown or long expired. */
const NO_SUCH_PURCHASE = [400, 404, 410];

// A token becomes a segment of Google's address and a key of ours. Real ones have about 200 characters.
const PURCHASE_TOKEN = /^[\w-][\w.:-]{0,1999}$/;

const pushSchema = z.object({ message: z.object({ data: z.base64() }) });
const subjectSchema = z.object({ purchaseToken: z.string().regex(PURCHASE_TOKEN) }).optional();
const eventSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: subjectSchema,
  voidedPurchaseNotification: subjectSchema,
});

/** Null for anything else on the topic, which Pub/Sub would send again for days if it were refused. */
function eventOf(body: unknown) {
  try {
    const { data } = pushSchema.parse(body).message;
    return eventSchema.parse(JSON.parse(Buffer.from(data, 'base64').toString()));
  } catch {
    return null;
  }
}

export function playStoreVerifier(
  { PLAY_PACKAGE_NAME, PLAY_SERVICE_ACCOUNT, PLAY_PUSH_EMAIL }: PlayStoreSettings,
  publicUrl: string,
  transporterOptions?: JWTOptions['transporterOptions'],
): ReceiptVerifier {
  const google = new JWT({
    email: PLAY_SERVICE_ACCOUNT.client_email,
    key: PLAY_SERVICE_ACCOUNT.private_key,
    scopes: 'https://www.googleapis.com/auth/androidpublisher',
    transporterOptions,
  });
  const purchases = `${PUBLISHER}/${PLAY_PACKAGE_NAME}/purchases`;
  const audience = `${publicUrl}/api/billing/notifications/play_store`;

  async function fetchPurchase(token: string) {
    const { status, data } = await google.request({
      url: `${purchases}/subscriptionsv2/tokens/${token}`,
      validateStatus: (code) => code === 200 || NO_SUCH_PURCHASE.includes(code),
    });
    return status === 200 ? playPurchaseSchema.parse(data) : null;
  }

  async function isOurPush(authorization = '') {
    const idToken = authorization.replace(/^Bearer /, '');
    // Fetched apart from the check, so that an outage is not taken for a forgery.
    const { certs } = await google.getFederatedSignonCertsAsync();
    const claims = await google
      .verifySignedJwtWithCertsAsync(idToken, certs, audience, google.issuers)
      .then((ticket) => ticket.getPayload())
      .catch(() => undefined);
    // Google signs a token for this audience for any of its customers.
    return claims?.email === PLAY_PUSH_EMAIL && claims.email_verified === true;
  }

  return {
    async storeIdOfReceipt(token) {
      if (!PURCHASE_TOKEN.test(token)) throw billingError('bad_receipt');
      return token;
    },

    async storeIdOfNotification({ body, authorization }) {
      if (!(await isOurPush(authorization))) throw billingError('bad_notification');
      const event = eventOf(body);
      if (event?.packageName !== PLAY_PACKAGE_NAME) return null;
      const subject = event.subscriptionNotification ?? event.voidedPurchaseNotification;
      return subject?.purchaseToken ?? null;
    },

    async read(token) {
      const purchase = await fetchPurchase(token);
      return purchase ? playReading(purchase) : 'unknown';
    },

    async acknowledge(token) {
      const purchase = await fetchPurchase(token);
      if (purchase?.acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_PENDING') return;
      await google.request({
        method: 'POST',
        url: `${purchases}/subscriptions/${PLAY_PRODUCT_ID}/tokens/${token}:acknowledge`,
        data: {},
      });
    },
  };
}
