import { BREATHING, ITEM, RECIPE, WORKOUT } from '../test/cannedServer';
import { expectStack, followLink, install, see, tap, type, ui } from '../test/wholeApp';

// With an empty cache, the first launch compiles the whole app and its libraries.
jest.setTimeout(600_000);

async function enterCode() {
  await type('E-mail address', 'ada@example.com');
  await tap('Send code');
  await type('Six-digit code', '123456');
}

async function signedInPhone() {
  const phone = await install();
  await phone.launch();
  await tap('Sign in');
  await enterCode();
  await expectStack('Home');
  await see(ITEM.title);
  return phone;
}

async function openFromMenu(entry) {
  await tap('Open menu');
  // The drawer reveals itself to screen readers on the UI thread, which Jest does not have.
  const menu = ui.within(ui.screen.getByLabelText('Main', { hidden: true }));
  await ui.fireEventAsync.press(menu.getByText(entry, { hidden: true }), { preventDefault() {} });
  await expectStack(...new Set(['Home', entry]));
}

test('a newcomer signs up, is onboarded, starts a trial and signs out', async () => {
  const phone = await install({ onboarded: false });
  await phone.launch();
  await tap('Sign up');
  await enterCode();
  await tap('Ease stress', 'checkbox');
  await tap('Continue');
  await tap('15 minutes', 'radio');
  await tap('Continue');
  await tap('Remind me daily');
  await expectStack('Home', 'Paywall');
  await tap('Start free trial');
  await expectStack('Home');
  await see('Everything is unlocked.');
  expect(phone.server.user).toMatchObject({ goals: ['stress'], preferredMinutes: 15 });
  expect([...phone.reminders.scheduled.values()]).toMatchObject([{ time: '08:00' }]);

  await openFromMenu('Settings');
  await tap('Reminders');
  await expectStack('Home', 'Settings', 'Reminders');
  await tap('Back');
  await tap('Sign out');
  await expectStack('Welcome');
  await see('Look around');
  expect(phone.reminders.scheduled.size).toBe(0);
});

test('each entry of the drawer opens over Home, in place of the one before', async () => {
  await signedInPhone();
  const sights = {
    Meditate: ITEM.title,
    Breathe: BREATHING.title,
    Sleep: 'Soft Rain',
    Move: WORKOUT.title,
    Eat: RECIPE.title,
    Playlists: 'Evening',
    Favourites: ITEM.title,
    Search: 'Search',
    Progress: ITEM.title,
    Settings: 'ada@example.com',
    Home: 'Plan my routine',
  };
  for (const [entry, sight] of Object.entries(sights)) {
    await openFromMenu(entry);
    await see(sight);
  }
});

test('a link that launches the app has Home beneath it, for the system’s Back', async () => {
  const phone = await install();
  await phone.launch({ link: `fernhour://recipe/${RECIPE.id}` });
  await tap('Steps', 'tab');
  await see('Soak the oats.');
  await expectStack('Home', 'Recipe');
  await tap('Back');
  await expectStack('Home');
});

test('a linked session plays, minimises, and reopens from its notification', async () => {
  await signedInPhone();
  await followLink(`fernhour://item/${ITEM.id}`);
  await tap('Play');
  await tap('Minimise');
  await expectStack('Home', 'Item');
  expect(require('../test/nativePlayer').phone.url).toBe('https://fernhour.test/media');

  await followLink('trackplayer://notification.click');
  await expectStack('Home', 'Item', 'Player');
  await tap('Close player');
  await expectStack('Home', 'Item');
});

test('the breath guide and the workout player open and close', async () => {
  await signedInPhone();
  for (const [{ id }, sight] of [
    [BREATHING, 'In 4 · Out 6'],
    [WORKOUT, 'Plank'],
  ]) {
    await followLink(`fernhour://item/${id}`);
    await tap('Play');
    await see(sight);
    await tap('Close player');
    await expectStack('Home', 'Item');
  }
});

test('with no network, a reminder launches the app from what it stored', async () => {
  const phone = await signedInPhone();
  phone.server.reachable = false;
  await phone.launch({ reminderTapped: 'move' });
  await expectStack('Home', 'Move');
  await see(WORKOUT.title);
  await ui.act(async () => phone.reminders.tap('meditate'));
  await expectStack('Home', 'Meditate');

  await openFromMenu('Playlists');
  await tap(/^Evening/);
  await expectStack('Home', 'Playlists', 'Playlist');
  await see(ITEM.title);
});
