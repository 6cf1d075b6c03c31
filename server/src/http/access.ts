import type { FastifyInstance, FastifyRequest, RouteOptions } from 'fastify';
import { memberFinder, type Member } from '../accounts/tokens';
import { HttpError, signedOut } from './errors';

/** Who may call a route. Under `anyone`, a token is checked if one is sent; `public` reads none. */
export type Access = 'public' | 'anyone' | 'member' | 'editor';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Defaults to `member`. Routes under /api/editor/ are for editors whatever they declare. */
    access?: Access;
  }
  interface FastifyRequest {
    caller: Member | null;
    /** The caller, on a route that requires one. */
    readonly member: Member;
  }
}

export const accessOf = ({ url, config }: Pick<RouteOptions, 'url' | 'config'>): Access =>
  url.startsWith('/api/editor/') ? 'editor' : (config?.access ?? 'member');

/** Checks access on every route added after it, before a request's body is read. */
export function guardRoutes(api: FastifyInstance): void {
  const findMember = memberFinder(api.context.db);

  api.decorateRequest('caller', null);
  api.decorateRequest('member', {
    getter() {
      if (!this.caller) throw signedOut();
      return this.caller;
    },
  });

  api.addHook('onRoute', (route) => {
    const access = accessOf(route);
    if (access === 'public') return;

    const check = async (request: FastifyRequest) => {
      const header = request.headers.authorization;
      if (header !== undefined) {
        request.caller = await findMember(header.replace(/^Bearer /i, ''));
        if (!request.caller) throw signedOut();
      }
      if (access === 'member' && !request.caller) throw signedOut();
      if (access === 'editor' && request.caller?.role !== 'editor') {
        throw new HttpError(403, 'editors_only', 'Only editors can do this.');
      }
    };
    route.onRequest = [check, ...[route.onRequest ?? []].flat()];
  });
}
