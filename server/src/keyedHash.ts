import { createHmac } from 'node:crypto';
import type { Settings } from './settings';

/** An HMAC under SECRET. The purpose keeps a hash made for one use from serving another. */
export const keyedHash = ({ SECRET }: Settings, purpose: string, text: string): string =>
  createHmac('sha256', SECRET).update(`${purpose}:${text}`).digest('base64url');
