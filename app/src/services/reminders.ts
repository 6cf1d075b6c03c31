import type { Reminder, ReminderKind } from '@fernhour/domain';

/** `elsewhere` means that reminders can be edited here but ring on another device. */
export type ReminderPermission = 'granted' | 'denied' | 'unasked' | 'elsewhere';

export interface ReminderScheduler {
  /** Never shows a prompt. */
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  /** Replaces whatever was scheduled under the same id. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Includes those scheduled before this launch. */
  scheduledIds(): Promise<string[]>;
  /** `handler` also hears of the tap that launched the app. */
  onOpen(handler: (kind: ReminderKind) => void): void;
  /** Leads to where notifications can be allowed. */
  openSettings(): void;
  /** Present where the system delays reminders unless the member allows exact alarms. */
  openAlarmSettings?: () => void;
}
