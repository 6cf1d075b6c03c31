import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRecipe } from '@api/content';
import { readCredentials, revokeRetiredTokens } from '@sync/credentials';
import { aSnapshot, aUser } from '../../test/accounts';
import { answerWith, heldReply } from '../../test/answers';
import { beforeSignOut, deleteAccount, signOut, useAccount, verifyCode } from './account';
import { refreshLibrary, useLibrary } from './library';
import {
  placePlaylistItem,
  savePlaylist,
  saveReminder,
  saveShoppingEntries,
  setFavorite,
  undoing,
} from './writes';

jest.mock('@helper/toast');
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

const SIGNED_OUT = { status: 401, data: { code: 'signed_out', message: 'Please sign in.' } };
const settle = () => jest.advanceTimersByTimeAsync(0);
const goOffline = () => answerWith(() => null);
const linesOf = (heard) =>
  heard.mock.calls.map(([{ method, url, headers }]) => `${method} ${url} ${headers.Authorization}`);

/** Signs in against a server that accepts everything. The token is the user's id. */
async function signIn(id, fields = {}) {
  const user = aUser({ id, ...fields });
  const replies = { '/auth/verify': { token: id, user }, '/sync': aSnapshot(user) };
  const heard = answerWith(({ url }) => ({ data: replies[url] }));
  await verifyCode(user.email, '123456');
  await settle();
  return heard;
}

beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  answerWith(() => ({}));
  await signOut();
  await settle();
  await revokeRetiredTokens();
  await AsyncStorage.clear();
});

test('the token stays out of plain storage, and a reinstalled app does not find it', async () => {
  await signIn('ana');
  expect(await readCredentials()).toMatchObject({ token: 'ana' });
  expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    'token',
  );
  await AsyncStorage.clear();
  expect(await readCredentials()).toBeNull();
});

test("the profile's time zone follows the device", async () => {
  const heard = await signIn('ana', { timezone: 'Europe/Berlin' });
  expect(heard).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: '/me', data: '{"timezone":"America/New_York"}' }),
  );
});

test.each([
  ['reply', { data: aSnapshot(aUser({ id: 'ana' }), { favorites: [{ itemId: 'hers' }] }) }],
  ['401', SIGNED_OUT],
])("the previous account's late %s does not reach the next", async (_, late) => {
  await signIn('ana');
  const { reply, give } = heldReply();
  answerWith(() => reply);
  void refreshLibrary();
  const recipe = getRecipe('paid').catch(() => 'withheld');
  const undo = undoing(() => setFavorite('content', 'hers', true));
  await settle();
  await signOut();
  await signIn('ben');

  give(late);
  undo.onPress();
  await settle();
  expect(useAccount.getState().user.id).toBe('ben');
  expect(useLibrary.getState().favorites).toEqual([]);
  expect(await recipe).toBe('withheld');
});

test('a write made on the way out is sent as the leaving account before its token is revoked', async () => {
  const heard = await signIn('ana');
  const withdraw = beforeSignOut(() => setFavorite('content', 'last', true));
  await signOut();
  withdraw();
  await settle();
  expect(linesOf(heard).slice(-2)).toEqual([
    'put /favorites/content/last Bearer ana',
    'post /auth/signout Bearer ana',
  ]);
  expect(await AsyncStorage.getAllKeys()).toEqual(['installed']);
});

test('signing out with no network works at once, and the token is revoked later, once', async () => {
  await signIn('ana');
  goOffline();
  await signOut();
  await settle();
  expect([useAccount.getState().status, await readCredentials()]).toEqual(['visitor', null]);

  const heard = answerWith(() => ({}));
  await revokeRetiredTokens();
  await revokeRetiredTokens();
  expect(linesOf(heard)).toEqual(['post /auth/signout Bearer ana']);
});

test.each([200, 401, 404])(
  "a Wi-Fi portal's page with status %i costs neither the write nor the sign-in",
  async (status) => {
    await signIn('ana');
    answerWith(() => ({ status, data: '<html>Accept our terms</html>' }));
    setFavorite('content', 'a', true);
    await refreshLibrary();
    await settle();
    expect([useAccount.getState().status, useLibrary.getState().unsent]).toEqual(['member', 1]);
  },
);

test('deleting the account needs the server, and then leaves nothing on the device', async () => {
  await signIn('ana');
  goOffline();
  setFavorite('content', 'a', true);
  await expect(deleteAccount()).rejects.toMatchObject({ code: 'unreachable' });
  expect(useAccount.getState().status).toBe('member');

  answerWith(({ url }) => (url === '/me' ? {} : null));
  await deleteAccount();
  expect([await AsyncStorage.getAllKeys(), await readCredentials()]).toEqual([['installed'], null]);
});

test.each([
  ['too_many_playlists', 50, (id) => savePlaylist(id, id)],
  ['playlist_full', 200, (id) => savePlaylist('p', 'Long') ?? placePlaylistItem('p', id)],
  ['too_many_reminders', 10, (id) => saveReminder({ id })],
  ['shopping_list_full', 500, (id) => saveShoppingEntries([{ id }])],
])(
  'offline, %s comes after %i, and what is there can still be edited',
  async (refusal, limit, save) => {
    await signIn('ana');
    goOffline();
    const outcomes = Array.from({ length: limit + 1 }, (_, count) => save(String(count)));
    expect([...outcomes, save('0')]).toEqual([...Array(limit).fill(null), refusal, null]);
  },
);
