import { client } from './client';

/** Everything that the server holds on the member, as JSON text. */
export const getDataExport = async (): Promise<string> =>
  JSON.stringify((await client.get<unknown>('/me/export')).data, null, 2);
