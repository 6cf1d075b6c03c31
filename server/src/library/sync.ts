import { snapshotSchema } from '@fernhour/domain/schemas';
import { readUser } from '../accounts/users';
import { readTogether, type Transaction } from '../db/connect';
import { gzipLongReply } from '../http/compress';
import type { Routes } from '../http/routes';
import { readRecentSessions } from '../progress/sessions';
import { readCompletedRuns } from '../progress/totals';
import { readFavorites } from './favorites';
import { readPlaylists } from './playlists';
import { readReminders } from './reminders';
import { readShoppingList } from './shopping';

export const readLibrary = async (tx: Transaction, userId: string) => ({
  playlists: await readPlaylists(tx, userId),
  favorites: await readFavorites(tx, userId),
  reminders: await readReminders(tx, userId),
  shoppingList: await readShoppingList(tx, userId),
});

export const syncRoutes: Routes = async (api) => {
  api.addHook('onSend', gzipLongReply);
  api.get(
    '/sync',
    {
      schema: {
        summary: 'All that the app keeps of the member, read at one moment',
        response: { 200: snapshotSchema },
      },
    },
    ({ member }) =>
      readTogether(api.context.db, async (tx) => ({
        user: await readUser(tx, member.id),
        ...(await readLibrary(tx, member.id)),
        sessions: await readRecentSessions(tx, member.id),
        completedRuns: await readCompletedRuns(tx, member.id),
      })),
  );
};
