import { phone } from './nativePlayer';
import { provideServices } from '@services/index';
import { closePlayer, playQueue } from '@player/controls';
import { registerPlayback } from '@player/register';
import { startPlayer } from '@player/start';
import { useNetwork } from '@store/network';
import { saveSession } from '@store/writes';

jest.mock('@store/writes');
jest.mock('@helper/toast');
jest.mock('@api/catalogue');

/** Monday evening. */
const TEN_PM = Date.parse('2027-01-04T22:00:00Z');

const durations = new Map();

/** Gives each item the address /<id>/<number of the request>, with the life that the server gives. */
export const sign = jest.fn();

export const settle = () => jest.advanceTimersByTimeAsync(0);

/** Time passes and no timer fires, as behind a locked screen. */
export const pass = (seconds) => jest.setSystemTime(Date.now() + seconds * 1000);

/** The native player has buffered what it was last given. */
export async function buffered() {
  await settle();
  phone.enter('ready');
  await settle();
}

export function request(queue, options?) {
  for (const { id, durationSec } of queue) durations.set(id, durationSec);
  playQueue(queue, options);
  return settle();
}

export async function start(queue, options?) {
  await request(queue, options);
  await buffered();
}

export async function listen(seconds, reportEvery = 5) {
  for (let left = seconds; left > 0; left -= reportEvery) {
    pass(Math.min(left, reportEvery));
    phone.advance(Math.min(left, reportEvery));
    await settle();
  }
}

/** The last checkpoint of each session. */
export const sessions = () => [
  ...new Map(
    jest.mocked(saveSession).mock.calls.map(([saved]) => [saved.clientId, saved]),
  ).values(),
];

beforeAll(() => {
  provideServices({ media: { sign } });
  registerPlayback();
  startPlayer();
});

beforeEach(() => {
  jest.useFakeTimers({ now: TEN_PM });
  jest.clearAllMocks();
  useNetwork.setState({ online: true, cellular: false });
  sign.mockReset().mockImplementation(async (id) => ({
    url: `/${id}/${sign.mock.calls.length}`,
    expiresAt: new Date(Date.now() + ((durations.get(id) ?? 0) + 900) * 1000).toISOString(),
  }));
});

afterEach(async () => {
  closePlayer();
  await settle();
  jest.useRealTimers();
});
