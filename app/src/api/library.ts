import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import type { SessionPage, Snapshot } from '@fernhour/domain';
import type { Operation } from '../sync/operations';
import { bearer } from './http';

const put = (url: string, data: object, existing = false): AxiosRequestConfig => ({
  method: 'PUT',
  url,
  data,
  headers: existing ? { 'If-Match': '*' } : {},
});

const remove = (url: string): AxiosRequestConfig => ({ method: 'DELETE', url });

function requestFor(op: Operation): AxiosRequestConfig {
  switch (op.kind) {
    case 'profile.save':
      return { method: 'PATCH', url: '/me', data: op.patch };
    case 'session.save': {
      const { id, completed, localDate, title, category, durationSec, ...checkpoint } = op.session;
      return { method: 'POST', url: '/sessions', data: checkpoint };
    }
    case 'playlist.save':
      return put(`/playlists/${op.id}`, { name: op.name }, op.existing);
    case 'playlist.delete':
      return remove(`/playlists/${op.id}`);
    case 'playlistItem.save':
      return put(
        `/playlists/${op.id}/items/${op.contentId}`,
        { afterContentId: op.after },
        op.existing,
      );
    case 'playlistItem.delete':
      return remove(`/playlists/${op.id}/items/${op.contentId}`);
    case 'favorite.save':
      return put(`/favorites/${op.itemKind}/${op.itemId}`, {});
    case 'favorite.delete':
      return remove(`/favorites/${op.itemKind}/${op.itemId}`);
    case 'reminder.save':
      return put(`/reminders/${op.reminder.id}`, op.reminder, op.existing);
    case 'reminder.delete':
      return remove(`/reminders/${op.id}`);
    case 'shopping.save':
      return put(`/shopping-list/${op.entry.id}`, op.entry, op.existing);
    case 'shopping.delete':
      return remove(`/shopping-list/${op.id}`);
  }
}

/** One account's calls. They keep its token whoever signs in meanwhile. */
export function libraryApi(http: AxiosInstance, token: string) {
  const headers = bearer(token);
  return {
    /** The server applies a write at most once for each `key`. */
    async send(op: Operation, key: string): Promise<void> {
      const request = requestFor(op);
      await http.request({
        ...request,
        headers: { ...request.headers, ...headers, 'Idempotency-Key': key },
      });
    },
    getSnapshot: async () => (await http.get<Snapshot>('/sync', { headers })).data,
    getSessions: async (cursor: string) =>
      (await http.get<SessionPage>('/sessions', { headers, params: { cursor } })).data,
  };
}

export type LibraryApi = ReturnType<typeof libraryApi>;
