import type { BillingService } from './billing';
import type { MediaSource } from './media';
import type { ReminderScheduler } from './reminders';

/** The outside world, as an entry point hands it to <App>. */
export interface Services {
  billing: BillingService;
  reminders: ReminderScheduler;
  media: MediaSource;
}

let provided: Services | undefined;

export function provideServices(given: Services): void {
  provided = given;
}

export function services(): Services {
  if (!provided) throw new Error('No services were handed to <App>');
  return provided;
}
