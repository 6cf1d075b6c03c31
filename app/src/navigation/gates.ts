import { isPlayable, type ContentSummary, type RecipeSummary } from '@fernhour/domain';
import { subscribedNow, useAccount } from '@store/account';
import { useWanted } from '@store/wanted';
import { go } from './navigate';

const isMember = () => useAccount.getState().status === 'member';

/** Whether a member is signed in. A visitor is led to sign-up. */
export function requireMember(wanted?: { id: string }): boolean {
  if (isMember()) return true;
  useWanted.setState({ id: wanted?.id ?? null });
  go('SignUp');
  return false;
}

export function openPaywall(wanted?: { id: string }): void {
  if (!requireMember(wanted)) return;
  if (wanted) useWanted.setState({ id: wanted.id });
  go('Paywall');
}

/** Opens an item or recipe. A locked one opens the Paywall, but a visitor may look at anything. */
export function openListed(listed: ContentSummary | RecipeSummary): void {
  if (isMember() && !isPlayable(listed, subscribedNow())) openPaywall(listed);
  else go('mealType' in listed ? 'Recipe' : 'Item', { id: listed.id });
}
