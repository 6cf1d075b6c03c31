import { randomBytes, randomUUID } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { newKeyPair } from './certificateChain';
import { APP_ID, newSubscription, startFakeStore } from './fakeStore';

const PUSH_EMAIL = 'push@fernhour.test';
const PURCHASES = '/androidpublisher/v3/applications/:appId/purchases';
const STATE = {
  pending: 'PENDING',
  grace: 'IN_GRACE_PERIOD',
  hold: 'ON_HOLD',
  paused: 'PAUSED',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
};

function purchaseOf(subscription) {
  const { phase, autoRenew, accountId, acknowledged, comebackOf } = subscription;
  const end = { grace: subscription.graceEndsAt, refunded: Date.now() }[phase];
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${STATE[phase] ?? (autoRenew ? 'ACTIVE' : 'CANCELED')}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    linkedPurchaseToken: subscription.linkedId,
    externalAccountIdentifiers: accountId && { obfuscatedExternalAccountId: accountId },
    ...(comebackOf &&
      !acknowledged && { outOfAppPurchaseContext: { expiredPurchaseToken: comebackOf.id } }),
    lineItems: [
      {
        productId: subscription.productId ?? 'fernhour.membership',
        expiryTime: phase === 'pending' ? undefined : new Date(end ?? subscription.expiresAt),
        autoRenewingPlan: autoRenew ? { autoRenewEnabled: true } : {},
        offerDetails: { basePlanId: subscription.plan },
        offerPhase: phase === 'trial' ? { freeTrial: {} } : { basePrice: {} },
      },
    ],
  };
}

export async function startFakePlayStore() {
  const [serviceAccount, google] = [newKeyPair('rsa'), newKeyPair('rsa')];
  const accessToken = randomUUID();
  const sold = new Map();

  const withPurchase =
    (answer) =>
    ({ headers, params }, reply) => {
      if (headers.authorization !== `Bearer ${accessToken}`) return reply.code(401).send();
      const subscription = sold.get(params.token.replace(/:acknowledge$/, ''));
      if (!subscription) return reply.code(410).send();
      return subscription.appId === params.appId ? answer(subscription) : reply.code(400).send();
    };

  const server = await startFakeStore((app) => {
    app.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      async (_request, body) => new URLSearchParams(body),
    );
    app.post('/token', ({ body }) => {
      jwt.verify(body.get('assertion'), serviceAccount.publicKey);
      return { access_token: accessToken, expires_in: 3600 };
    });
    app.get('/oauth2/v1/certs', () => ({ test: google.publicKey }));
    app.get(`${PURCHASES}/subscriptionsv2/tokens/:token`, withPurchase(purchaseOf));
    app.post(
      `${PURCHASES}/subscriptions/fernhour.membership/tokens/:token`,
      withPurchase((subscription) => {
        subscription.acknowledged += 1;
        return {};
      }),
    );
  });

  function sell(fields) {
    const id = `test.${randomBytes(48).toString('base64url')}`;
    sold.set(id, newSubscription({ id, acknowledged: 0, ...fields }));
    return sold.get(id);
  }

  return {
    ...server,
    source: 'play_store',
    env: { PLAY_PACKAGE_NAME: APP_ID, PLAY_PUSH_EMAIL: PUSH_EMAIL },
    files: {
      PLAY_SERVICE_ACCOUNT: JSON.stringify({
        client_email: 'server@fernhour.test',
        private_key: serviceAccount.privateKey,
      }),
    },

    /** Sends every request of Google's client to the fake, whatever host it names. */
    transporterOptions: {
      fetchImplementation: (url, { method, headers, body }) =>
        fetch(server.url + new URL(url).pathname, { method, headers, body }),
    },

    sell,
    forget: ({ id }) => sold.delete(id),
    /** The old token goes on reading as valid, which leaves retiring it to us. */
    changePlan: ({ id, accountId }, plan) => sell({ plan, accountId, linkedId: id }),

    receiptFor: ({ id }) => ({ source: 'play_store', receipt: id }),

    notificationFor(subscription, { key = google.privateKey, ...claims } = {}) {
      const kind = subscription?.phase === 'refunded' ? 'voidedPurchase' : 'subscription';
      const event = subscription
        ? {
            packageName: subscription.appId,
            [`${kind}Notification`]: { purchaseToken: subscription.id },
          }
        : { packageName: APP_ID, testNotification: {} };
      const token = jwt.sign(
        {
          iss: 'https://accounts.google.com',
          aud: 'http://localhost/api/billing/notifications/play_store',
          email: PUSH_EMAIL,
          email_verified: true,
          ...claims,
        },
        key,
        { algorithm: 'RS256', keyid: 'test', expiresIn: '1h' },
      );
      return {
        headers: { authorization: `Bearer ${token}` },
        payload: { message: { messageId: randomUUID(), data: btoa(JSON.stringify(event)) } },
      };
    },
  };
}
