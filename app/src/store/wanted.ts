import { create } from 'zustand';

/** The item or recipe that led to sign-up or the Paywall. Home features it once it is unlocked. */
export const useWanted = create<{ id: string | null }>(() => ({ id: null }));

export const forgetWanted = (): void => useWanted.setState({ id: null });
