import { useRef, useState } from 'react';
import type { ToastOptions } from '@helper/toast';
import type { Attempt, BillingProblem } from '@store/billingProblems';

export type Outcome = (Omit<BillingProblem, 'retry'> & { action?: ToastOptions['action'] }) | null;

/** Runs one purchase or restore at a time, and reports its problem, or null on success. */
export function useCheckout(onOutcome: (problem: Outcome) => void) {
  const [running, setRunning] = useState<{ attempt: Attempt } | null>(null);
  // Two taps can arrive before the next render.
  const locked = useRef(false);

  async function run(attempt: Attempt) {
    if (locked.current) return;
    locked.current = true;
    setRunning({ attempt });
    const problem = await attempt();
    locked.current = false;
    setRunning(null);
    const retry = problem?.retry;
    const action = retry && { label: 'Retry', onPress: () => void run(retry) };
    onOutcome(problem && { ...problem, action });
  }

  return { run, running: running?.attempt };
}
