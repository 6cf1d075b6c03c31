import * as Sentry from '@sentry/react-native';
import { startSentry } from './sentry';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

test('a crash report holds no address, token or signed URL', () => {
  startSentry('https://key@sentry.test/1');
  const [{ beforeSend, beforeBreadcrumb }] = Sentry.init.mock.lastCall;

  const report = beforeSend({
    user: { email: 'robin@fernhour.test', ip_address: '127.0.0.1' },
    exception: { values: [{ value: "No code for o'neil+1@mail.fernhour.test" }] },
    extra: { headers: { Authorization: 'Bearer abc-123' } },
  });
  expect(report).toEqual({
    exception: { values: [{ value: 'No code for [address]' }] },
    extra: { headers: { Authorization: 'Bearer [token]' } },
  });
  expect(
    beforeBreadcrumb({ data: { url: 'https://fernhour.test/api/media/1/sig/audio.m4a' } }),
  ).toEqual({ data: { url: 'https://fernhour.test/api/media/[signed]' } });
});
