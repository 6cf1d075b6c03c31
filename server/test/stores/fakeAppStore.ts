import { randomInt, randomUUID } from 'node:crypto';
import { AppStoreServerAPIClient } from '@apple/app-store-server-library';
import jwt from 'jsonwebtoken';
import { newCertificateChain, newKeyPair } from './certificateChain';
import { APP_ID, newSubscription, startFakeStore } from './fakeStore';

const APPLE_ID = 1234567890;
const STATUS = { trial: 1, paid: 1, expired: 2, hold: 3, grace: 4, refunded: 5 };

const transactionOf = (subscription) => ({
  originalTransactionId: subscription.id,
  bundleId: subscription.appId,
  environment: subscription.environment,
  productId: subscription.productId ?? `fernhour.${subscription.plan}`,
  expiresDate: subscription.expiresAt,
  appAccountToken: subscription.accountId,
  offerDiscountType: subscription.phase === 'trial' ? 'FREE_TRIAL' : undefined,
  revocationDate: subscription.phase === 'refunded' ? Date.now() : undefined,
});

const renewalOf = (subscription) => ({
  environment: subscription.environment,
  autoRenewStatus: Number(subscription.autoRenew),
  autoRenewProductId: `fernhour.${subscription.nextPlan ?? subscription.plan}`,
  gracePeriodExpiresDate: subscription.graceEndsAt,
});

export async function startFakeAppStore() {
  const chain = newCertificateChain();
  const apiKey = newKeyPair('ec');
  const sold = new Map();

  const server = await startFakeStore((app) =>
    app.get('/:environment/inApps/v1/subscriptions/:id', ({ headers, params }, reply) => {
      jwt.verify(headers.authorization.replace('Bearer ', ''), apiKey.publicKey, {
        audience: 'appstoreconnect-v1',
        issuer: 'test-issuer',
      });
      const subscription = sold.get(`${params.environment}/${params.id}`);
      if (!subscription) return reply.code(404).send({ errorCode: 4040010 });
      const latest = {
        originalTransactionId: subscription.id,
        status: STATUS[subscription.phase],
        signedTransactionInfo: chain.sign(transactionOf(subscription)),
        signedRenewalInfo: chain.sign(renewalOf(subscription)),
      };
      return { data: [{ lastTransactions: [latest] }] };
    }),
  );

  return {
    ...server,
    source: 'app_store',
    sign: chain.sign,
    env: {
      APP_STORE_BUNDLE_ID: APP_ID,
      APP_STORE_APP_ID: String(APPLE_ID),
      APP_STORE_ISSUER_ID: 'test-issuer',
      APP_STORE_KEY_ID: 'TESTKEY',
    },
    files: { APP_STORE_KEY: apiKey.privateKey, APP_STORE_ROOT_CERTIFICATE: chain.root },

    /** Apple's client, sending to the fake. */
    Client: class extends AppStoreServerAPIClient {
      constructor(key, keyId, issuerId, bundleId, environment) {
        super(key, keyId, issuerId, bundleId, environment);
        this.fakeUrl = `${server.url}/${environment}`;
      }
      makeFetchRequest(path, _query, method, body, headers) {
        return fetch(this.fakeUrl + path, { method, body, headers });
      }
    },

    sell(fields) {
      const id = String(randomInt(1e12));
      const subscription = newSubscription({ id, environment: 'Production', ...fields });
      sold.set(`${subscription.environment}/${subscription.id}`, subscription);
      return subscription;
    },
    forget: ({ environment, id }) => sold.delete(`${environment}/${id}`),
    changePlan: (subscription, plan) => Object.assign(subscription, newSubscription({ plan })),

    receiptFor: (subscription, sign = chain.sign) => ({
      source: 'app_store',
      receipt: sign(transactionOf(subscription)),
    }),

    notificationFor: (subscription, { sign = chain.sign, signInner = chain.sign } = {}) => ({
      payload: {
        signedPayload: sign({
          notificationType: subscription ? 'DID_RENEW' : 'TEST',
          notificationUUID: randomUUID(),
          data: {
            environment: subscription?.environment ?? 'Production',
            appAppleId: subscription?.environment === 'Sandbox' ? undefined : APPLE_ID,
            bundleId: subscription?.appId ?? APP_ID,
            status: STATUS[subscription?.phase],
            signedTransactionInfo: subscription && signInner(transactionOf(subscription)),
          },
        }),
      },
    }),
  };
}
