import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as z from 'zod';

/** A path, replaced at start-up by what `read` makes of the file. */
const fileOf = <Content>(what: string, read: (bytes: Buffer) => Content) => {
  const hint = `is the path of ${what}`;
  return z.string(hint).transform((path, context) => {
    try {
      return read(readFileSync(path));
    } catch {
      context.addIssue(hint);
      return z.NEVER;
    }
  });
};

const privateKeyPem = (key: string | Buffer) =>
  createPrivateKey(key).export({ type: 'pkcs8', format: 'pem' }).toString();

const appStoreSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string("is the app's bundle identifier"),
  APP_STORE_APP_ID: z.coerce.number("is the app's numeric Apple ID").int().positive(),
  APP_STORE_ISSUER_ID: z.string("is the In-App Purchase key's issuer id"),
  APP_STORE_KEY_ID: z.string("is the In-App Purchase key's id"),
  APP_STORE_KEY: fileOf('the In-App Purchase key, a .p8 file', privateKeyPem),
  APP_STORE_ROOT_CERTIFICATE: fileOf(
    'the certificate Apple Root CA - G3',
    (bytes) => new X509Certificate(bytes).raw,
  ),
});
export type AppStoreSettings = z.infer<typeof appStoreSchema>;

const serviceAccountSchema = z.object({
  client_email: z.email(),
  private_key: z.string().transform(privateKeyPem),
});

const playStoreSchema = z.object({
  PLAY_PACKAGE_NAME: z.string("is the app's Android package name"),
  PLAY_SERVICE_ACCOUNT: fileOf("a service account's JSON key", (bytes) =>
    serviceAccountSchema.parse(JSON.parse(bytes.toString())),
  ),
  PLAY_PUSH_EMAIL: z.email('is the address of the service account that signs Pub/Sub pushes'),
});
export type PlayStoreSettings = z.infer<typeof playStoreSchema>;

const pageOf = (what: string) =>
  z.url({ protocol: /^https?$/, error: `is the address of ${what}` });

const legalSchema = z.object({
  TERMS_URL: pageOf('the terms of use'),
  PRIVACY_URL: pageOf('the privacy policy'),
});

/** Three groups, each given whole or not at all. Selling in either store needs the legal pages. */
export const billingSettingsSchema = z.looseObject({}).transform((given, context) => {
  const begun = ({ shape }: z.ZodObject) => Object.keys(shape).some((name) => name in given);
  const read = <Group extends z.ZodObject>(group: Group, needed = false) => {
    if (!needed && !begun(group)) return undefined;
    const { data, error } = group.safeParse(given);
    for (const { path, message } of error?.issues ?? []) {
      context.addIssue({ code: 'custom', path, message });
    }
    return data;
  };
  return {
    appStore: read(appStoreSchema),
    playStore: read(playStoreSchema),
    legal: read(legalSchema, begun(appStoreSchema) || begun(playStoreSchema)),
  };
});
export type BillingSettings = z.infer<typeof billingSettingsSchema>;
