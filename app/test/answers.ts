import { AxiosError } from 'axios';
import { client } from '@api/client';

/** Answers the app's requests with `answer(request)`: {status, data, headers}, or null for no network. */
export function answerWith(answer) {
  const heard = jest.fn(answer);
  client.defaults.adapter = async (config) => {
    const reply = await heard(config);
    if (!reply) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const response = { status: 200, data: '', headers: {}, config, ...reply };
    if (config.validateStatus(response.status)) return response;
    throw new AxiosError('Request failed', 'ERR_BAD_RESPONSE', config, null, response);
  };
  return heard;
}

/** A reply that the test gives when it chooses. */
export function heldReply() {
  let give;
  const reply = new Promise((resolve) => (give = resolve));
  return { reply, give };
}
