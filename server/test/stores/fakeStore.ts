import { PLAN_MONTHS } from '@fernhour/domain';
import Fastify from 'fastify';

export const DAY = 86_400_000;
export const APP_ID = 'test.fernhour.app';

/** A subscription as a store keeps it. Tests move it on, and each fake puts it in its own words. */
export function newSubscription({ plan = 'monthly', phase = 'paid', ...fields }) {
  return {
    plan,
    phase,
    appId: APP_ID,
    autoRenew: true,
    expiresAt: Date.now() + (phase === 'trial' ? 7 : 30 * PLAN_MONTHS[plan]) * DAY,
    ...fields,
  };
}

/** A loopback server that a test can take down, or make slow for one answer. */
export async function startFakeStore(addRoutes) {
  const app = Fastify({ forceCloseConnections: true });
  let outage = 0;
  let delay;

  app.addHook('onRequest', async (_request, reply) => {
    if (outage) await reply.code(outage).send();
  });
  app.addHook('onSend', async () => {
    const wait = delay;
    delay = undefined;
    await wait?.();
  });
  addRoutes(app);

  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    failWith: (statusCode) => (outage = statusCode),
    recover: () => (outage = 0),
    /** Resolves once the next answer is written but unsent, to the function that sends it. */
    holdNextAnswer: () => new Promise((held) => (delay = () => new Promise((send) => held(send)))),
    stop: () => app.close(),
  };
}
