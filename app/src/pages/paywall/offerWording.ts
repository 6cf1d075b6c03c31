import {
  countOf,
  savingOf,
  type Plan,
  type PlanOffer,
  type Price,
  type TrialLength,
} from '@fernhour/domain';

export const BILLED_EVERY: Record<Plan, string> = {
  monthly: 'every month',
  quarterly: 'every 3 months',
  annual: 'every year',
};

const trialText = ({ count, unit }: TrialLength): string => `${countOf(count, unit)} free`;

export function savingText(offer: PlanOffer, offers: PlanOffer[]): string | undefined {
  const saving = savingOf(offer, offers);
  if (!saving) return undefined;
  const money = new Intl.NumberFormat(undefined, {
    style: 'currency',
    currency: saving.currency,
    currencyDisplay: 'narrowSymbol',
  });
  return `Save ${money.format(saving.perMonth)} a month`;
}

/** What pressing the button commits to. */
export function commitmentText(plan: Plan, price: Price, trial?: TrialLength): string {
  const billed = `${price.label} ${BILLED_EVERY[plan]}`;
  return `${trial ? `${trialText(trial)}, then ${billed}` : billed}. Cancel any time.`;
}
