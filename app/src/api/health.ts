import { client } from './client';

export const serverAnswers = (): Promise<boolean> =>
  client.get('/health', { headers: { Authorization: false } }).then(
    () => true,
    () => false,
  );
