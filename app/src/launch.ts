import { startCrashReports } from '@helper/crashReports';
import { markFirstScreen } from '@helper/firstScreen';
import { loadFonts } from '@helper/fonts';
import { navigationRef } from '@navigation/navigate';
import { openReminder } from '@navigation/reminderTaps';
import { startPlayer } from '@player/start';
import { provideServices, type Services } from '@services/index';
import { beforeSignOut } from '@store/account';
import { useAppearance } from '@store/appearance';
import { startBilling } from '@store/billing';
import { startReminders } from '@store/reminders';
import { forgetRoutineChoice } from '@store/routine';
import { startData } from '@store/start';
import { forgetWanted } from '@store/wanted';

let launched: Promise<void> | undefined;

async function start(services: Services): Promise<void> {
  startCrashReports();
  provideServices(services);
  navigationRef.addListener('ready', markFirstScreen);
  await Promise.all([startData(), useAppearance.persist.rehydrate(), loadFonts()]);
  beforeSignOut(forgetWanted);
  beforeSignOut(forgetRoutineChoice);
  startPlayer();
  startBilling();
  startReminders();
  services.reminders.onOpen(openReminder);
}

/**
 * Resolves when the first screen can be drawn, without waiting for the network. It runs once:
 * Android mounts the app again in a process that background audio kept alive.
 */
export const launch = (services: Services): Promise<void> => (launched ??= start(services));
