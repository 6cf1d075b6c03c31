import { useSyncExternalStore } from 'react';

/** A session without a token has ended, but its pages stay open so that typed text survives. */
interface Session {
  email: string;
  token: string | null;
}

const TOKEN_KEY = 'fernhour.console.token';
const EMAIL_KEY = 'fernhour.console.email';

function stored(): Session | null {
  const [email, token] = [localStorage.getItem(EMAIL_KEY), localStorage.getItem(TOKEN_KEY)];
  return email && token ? { email, token } : null;
}

let session = stored();
const listeners = new Set<() => void>();

function show(next: Session | null) {
  session = next;
  for (const listener of listeners) listener();
}

const ended = () => session && { ...session, token: null };

function forget() {
  localStorage.removeItem(TOKEN_KEY);
  localStorage.removeItem(EMAIL_KEY);
}

// Another tab signed in or out.
addEventListener('storage', () => show(stored() ?? ended()));

export function startSession(email: string, token: string): void {
  localStorage.setItem(EMAIL_KEY, email);
  localStorage.setItem(TOKEN_KEY, token);
  show({ email, token });
}

export function expireSession(): void {
  forget();
  show(ended());
}

export function closeSession(): void {
  forget();
  show(null);
}

export const sessionToken = () => session?.token ?? null;

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useSession = () => useSyncExternalStore(subscribe, () => session);
