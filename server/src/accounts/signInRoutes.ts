import { normalizeIP } from '@fastify/rate-limit';
import { codeAnswerSchema, codeRequestSchema, signedInSchema } from '@fernhour/domain/schemas';
import { eq } from 'drizzle-orm';
import * as z from 'zod';
import { HttpError } from '../http/errors';
import { noContent, type Routes } from '../http/routes';
import { allowance } from './allowances';
import { issueCode, redeemCode } from './codes';
import { codeMailer } from './mail';
import { tokens } from './tables';
import { issueToken } from './tokens';
import { ensureUser, readUser } from './users';

export const signInRoutes: Routes = async (api) => {
  const { context } = api;
  const { db, settings } = context;
  const mailCode = codeMailer(settings);

  const allowancesOf = (email: string) => [
    allowance(context, 'codesPerAddress', email),
    allowance(context, 'codesPerAddressDaily', email),
  ];

  async function sendCode(email: string) {
    const shares = allowancesOf(email);
    for (const share of shares) await share.spend();
    try {
      await issueCode(context, email, (code) => mailCode(email, code));
    } catch (error) {
      // Trying again through an outage must not lock the member out once it is over.
      for (const share of shares) await share.refund();
      throw error;
    }
  }

  // Neither looks the address up, so neither can reveal whether it has an account.
  for (const path of ['/auth/signup', '/auth/signin']) {
    api.post(
      path,
      {
        config: { access: 'public' },
        schema: {
          summary: 'Mail a six-digit code',
          body: codeRequestSchema,
          response: { 202: z.object({}) },
        },
      },
      async (request, reply) => {
        await allowance(context, 'codesPerIp', normalizeIP(request.ip)).spend();
        await sendCode(request.body.email);
        return reply.code(202).send({});
      },
    );
  }

  api.post(
    '/auth/verify',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Trade a code for a token, making the account if it is new',
        body: codeAnswerSchema,
        response: { 200: signedInSchema },
      },
    },
    async ({ body, ip }) => {
      await allowance(context, 'triesPerIp', normalizeIP(ip)).spend();
      const signedIn = await db.transaction(async (tx) => {
        if (!(await redeemCode(tx, settings, body))) return null;
        const userId = await ensureUser(tx, body.email);
        return { token: await issueToken(tx, userId), user: await readUser(tx, userId) };
      });
      if (!signedIn) {
        const message = "That code isn't right, or has expired. Check it or ask for a new one.";
        throw new HttpError(400, 'wrong_code', message);
      }
      for (const share of allowancesOf(body.email)) await share.renew();
      return signedIn;
    },
  );

  api.post(
    '/auth/signout',
    { schema: { summary: 'Revoke this token', response: noContent } },
    async ({ member }, reply) => {
      await db.delete(tokens).where(eq(tokens.hash, member.tokenHash));
      return reply.code(204).send();
    },
  );
};
