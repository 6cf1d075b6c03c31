import type { FastifyInstance } from 'fastify';

/** Lets requests finish, for a while: a paused player holds its stream open as long as it likes. */
export async function closeApp(app: FastifyInstance, patienceMs: number): Promise<void> {
  const cutOff = setTimeout(() => app.server.closeAllConnections(), patienceMs);
  // A connection that was busy when closing began would otherwise idle until the cut-off.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 100);
  await app.close();
  clearTimeout(cutOff);
  clearInterval(sweep);
}
