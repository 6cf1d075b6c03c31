import { create } from 'zustand';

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

export const useSession = create(stored);

const ended = (session: Session | null) => session && { ...session, token: null };

function forget() {
  localStorage.removeItem(TOKEN_KEY);
  localStorage.removeItem(EMAIL_KEY);
}

// Another tab signed in or out.
addEventListener('storage', () => useSession.setState((session) => stored() ?? ended(session)));

export function startSession(email: string, token: string): void {
  localStorage.setItem(EMAIL_KEY, email);
  localStorage.setItem(TOKEN_KEY, token);
  useSession.setState({ email, token });
}

export function expireSession(): void {
  forget();
  useSession.setState(ended);
}

export function closeSession(): void {
  forget();
  useSession.setState(null);
}

export const sessionToken = () => useSession.getState()?.token ?? null;
