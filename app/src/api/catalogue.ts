import type { Catalogue } from '@fernhour/domain';
import { client } from './client';

export interface Edition {
  etag: string;
  catalogue: Catalogue;
}

/** The catalogue, or null if the edition that `etag` names is still current. */
export async function getCatalogue(etag: string): Promise<Edition | null> {
  const { status, headers, data } = await client.get<Catalogue>('/catalogue', {
    headers: { Authorization: false, 'If-None-Match': etag || false },
    validateStatus: (status) => status === 200 || status === 304,
  });
  return status === 304 ? null : { etag: String(headers.etag ?? ''), catalogue: data };
}
