import type { ReminderKind } from '@fernhour/domain';

export function startReminders(): void {}

export const addDailyReminder: (time: string, kind: ReminderKind) => void = () => {};
