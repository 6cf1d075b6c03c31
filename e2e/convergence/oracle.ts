import assert from 'node:assert/strict';
import type { Snapshot } from '@fernhour/domain';
import type { Operation } from '../../app/src/sync/operations';

/** An account, reduced to what a member would notice. */
const essenceOf = (snapshot: Snapshot) => ({
  minutes: snapshot.user.preferredMinutes,
  playlists: new Map(
    snapshot.playlists.map(({ id, name, items }) => [
      id,
      { name, order: items.map(({ contentId }) => contentId) },
    ]),
  ),
  favorites: new Set(snapshot.favorites.map(({ itemId }) => itemId)),
  rows: new Map([...snapshot.reminders, ...snapshot.shoppingList].map((row) => [row.id, row])),
  sessions: new Map(
    snapshot.sessions.items.map(({ clientId, secondsPlayed }) => [clientId, secondsPlayed]),
  ),
});

/**
 * What the account must hold if each edit counts exactly once, when the server first accepts it.
 * It shares no logic with the app or the server, and sees only edits and the server's statuses.
 */
export function createOracle(start: Snapshot) {
  const expected = essenceOf(start);
  const edits = new Map<string, Operation>();
  const unanswered = new Set<string>();

  /** An edit may be refused only because what it edits has been deleted. */
  function targetIsGone(op: Operation): boolean {
    if (op.kind === 'playlist.save') return op.existing && !expected.playlists.has(op.id);
    if (op.kind === 'reminder.save') return op.existing && !expected.rows.has(op.reminder.id);
    if (op.kind === 'shopping.save') return op.existing && !expected.rows.has(op.entry.id);
    if (op.kind !== 'playlistItem.save') return false;
    const order = expected.playlists.get(op.id)?.order;
    return !order || (op.existing && !order.includes(op.contentId));
  }

  function takeOut(id: string, contentId: string) {
    const order = expected.playlists.get(id)?.order ?? [];
    const at = order.includes(contentId) ? order.indexOf(contentId) : order.length;
    order.splice(at, 1);
    return { order, at };
  }

  function count(op: Operation, sentName: string) {
    switch (op.kind) {
      case 'profile.save':
        return (expected.minutes = op.patch.preferredMinutes ?? expected.minutes);
      case 'playlist.save':
        assert.ok(sentName.startsWith(op.name), `"${op.name}" was sent as "${sentName}"`);
        return expected.playlists.set(op.id, {
          order: [],
          ...expected.playlists.get(op.id),
          name: sentName,
        });
      case 'playlist.delete':
        return expected.playlists.delete(op.id);
      case 'playlistItem.save': {
        const { order, at } = takeOut(op.id, op.contentId);
        const place = op.after === null ? 0 : order.indexOf(op.after ?? '') + 1 || at;
        return order.splice(place, 0, op.contentId);
      }
      case 'playlistItem.delete':
        return takeOut(op.id, op.contentId);
      case 'favorite.save':
        return expected.favorites.add(op.itemId);
      case 'favorite.delete':
        return expected.favorites.delete(op.itemId);
      case 'reminder.save':
        return expected.rows.set(op.reminder.id, op.reminder);
      case 'shopping.save':
        return expected.rows.set(op.entry.id, op.entry);
      case 'reminder.delete':
      case 'shopping.delete':
        return expected.rows.delete(op.id);
    }
  }

  return {
    edited(key: string, op: Operation): void {
      if (op.kind === 'session.save') {
        const { clientId, secondsPlayed } = op.session;
        expected.sessions.set(
          clientId,
          Math.max(secondsPlayed, expected.sessions.get(clientId) ?? 0),
        );
      } else {
        edits.set(key, op);
        unanswered.add(key);
      }
    },

    answered(key: string, status: number, sentName = ''): void {
      const op = edits.get(key);
      // After a 401 or a taken name the edit is still owed.
      if (!op || status === 401 || (status === 409 && op.kind === 'playlist.save')) return;
      assert.equal(status >= 400, targetIsGone(op), `${status} for ${JSON.stringify(op)}`);
      unanswered.delete(key);
      if (status >= 400) return;
      edits.delete(key);
      count(op, sentName);
    },

    verify(end: Snapshot): void {
      const lost = [...unanswered].map((key) => edits.get(key));
      assert.deepEqual(lost, [], 'These edits never reached the server');
      assert.deepEqual(essenceOf(end), expected);
      assert.equal(end.sessions.items.length, expected.sessions.size, 'A session was doubled');
      assert.equal(end.favorites.length, expected.favorites.size, 'A favourite was doubled');
    },
  };
}

export type Oracle = ReturnType<typeof createOracle>;
