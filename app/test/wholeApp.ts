import { cannedServer } from './cannedServer';
import { reminderRecorder } from './reminderRecorder';

const mockStorage = require('@react-native-async-storage/async-storage/jest/async-storage-mock');

jest.mock('@react-native-async-storage/async-storage', () => mockStorage);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-secure-store', () => ({
  getItemAsync: (key) => mockStorage.getItem(`secret:${key}`),
  setItemAsync: (key, value) => mockStorage.setItem(`secret:${key}`, value),
  deleteItemAsync: (key) => mockStorage.removeItem(`secret:${key}`),
}));

const silentPlayer = () => ({
  addListener: () => ({ remove: jest.fn() }),
  ...Object.fromEntries(
    ['replaceAsync', 'seekTo', 'play', 'pause', 'release'].map((name) => [name, jest.fn()]),
  ),
});

jest.doMock('expo-video', () => ({ createVideoPlayer: silentPlayer, VideoView: 'VideoView' }));

const billing = {
  store: 'app_store',
  getPlans: async () => [{ plan: 'annual', price: { amount: 60, currency: 'GBP', label: '£60' } }],
  getTrialEligibility: async () => ({ annual: { count: 7, unit: 'day' } }),
  purchase: async () => ({ receipt: {}, finish: async () => undefined }),
  getUnfinished: async () => [],
  onLatePurchase: () => undefined,
};

/** The testing library of the latest launch, which has a React of its own. */
export let ui;

async function kill() {
  await ui?.cleanupAsync();
  jest.clearAllTimers();
}

/** A phone with Fernhour newly installed. Only its storage lasts from one launch to the next. */
export async function install(profile?) {
  await mockStorage.clear();
  const server = cannedServer(profile);
  const { device, scheduler } = reminderRecorder();

  async function launch({ link = null, reminderTapped = null } = {}) {
    await kill();
    jest.resetModules();
    require('./nativePlayer');
    require('expo-audio').createAudioPlayer.mockImplementation(silentPlayer);
    require('react-native').Linking.getInitialURL.mockResolvedValue(link);
    require('@api/client').client.defaults.adapter = server.answer;
    const onOpen = (handler) => {
      scheduler.onOpen(handler);
      if (reminderTapped) handler(reminderTapped);
    };
    const { media } = require('../release/media');
    const services = { billing, media, reminders: { ...scheduler, onOpen } };
    ui = require('@testing-library/react-native/pure');
    await ui.renderAsync(require('react').createElement(require('../src/App').App, { services }));
  }

  return { server, reminders: device, launch };
}

export const see = async (text) => (await ui.screen.findAllByText(text))[0];

export const tap = async (name, role = 'button') =>
  ui.fireEventAsync.press(await ui.screen.findByRole(role, { name }));

export const type = async (label, text) =>
  ui.fireEventAsync.changeText(await ui.screen.findByLabelText(label), text);

/** Waits until exactly these screens are open, the visible one last. */
export const expectStack = (...names) =>
  ui.waitFor(() =>
    expect(require('@navigation/navigate').useTrail.getState().names).toEqual(names),
  );

export function followLink(url) {
  const [, listener] = require('react-native').Linking.addEventListener.mock.lastCall;
  return ui.act(async () => listener({ url }));
}

/** react-native-draggable-flatlist and the drawer cause these, outside a release only. */
const DEPRECATIONS = /InteractionManager has been deprecated|outdated JSX transform/;

let output;

beforeEach(() => {
  jest.useFakeTimers();
  output = [];
  for (const level of ['log', 'warn', 'error'])
    jest.spyOn(console, level).mockImplementation((...words) => output.push(words.join(' ')));
});

afterEach(async () => {
  await kill();
  expect(output.filter((line) => !DEPRECATIONS.test(line))).toEqual([]);
});
