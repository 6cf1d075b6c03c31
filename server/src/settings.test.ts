import { expect, test } from 'vitest';
import { readSettings } from './settings';

function complaints(env) {
  try {
    return readSettings(env);
  } catch (error) {
    return error.message.split('\n');
  }
}

test('every missing setting is named, and none has a default', () => {
  expect(complaints({ SECRET: '' }).map((line) => line.split(':')[0])).toEqual(
    ['DATABASE_URL', 'PORT', 'PUBLIC_URL', 'SMTP_URL', 'MAIL_FROM', 'MEDIA_DIR', 'SECRET'].map(
      (name) => `${name} is missing`,
    ),
  );
});

test.each([
  ['PORT', '70000', 'is the port to listen on'],
  ['PUBLIC_URL', 'https://a.test/app', 'must have no path: Fernhour is served from the root'],
  ['SECRET', 'hunter2', 'must be at least 32 random characters'],
  ['TRUST_PROXY', '10.0.0.0/8, yes', 'lists IP addresses or ranges'],
  ['LOG_LEVEL', 'loud', 'is one of silent, error, warn, info, debug'],
])('%s=%s is explained without being repeated', (name, value, hint) => {
  expect(complaints({ [name]: value })).toContain(`${name} is wrong: it ${hint}.`);
});
