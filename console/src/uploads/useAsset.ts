import type { Asset } from '@fernhour/domain/ingest';
import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';
import { http, queryClient } from '../api/client';

const POLL_MS = 1500;

const isUnderway = (asset?: Asset) =>
  asset && asset.status !== 'ready' && asset.status !== 'failed';

export const assetQuery = (id: string | null) =>
  queryOptions({
    queryKey: ['asset', id],
    queryFn: id ? async () => (await http.get<Asset>(`/editor/assets/${id}`)).data : skipToken,
    refetchInterval: ({ state }) => (isUnderway(state.data) ? POLL_MS : false),
    // Each answer has a newly signed address, which would restart a preview that is playing.
    refetchOnWindowFocus: false,
  });

/** An asset, kept up to date until it is ready or has failed. */
export const useAsset = (id: string | null) => useQuery(assetQuery(id));

/** Calls a route that answers with an asset, and shows the answer wherever that asset is shown. */
export async function postAsset(path: string, body: object = {}): Promise<Asset> {
  const { data } = await http.post<Asset>(path, body);
  queryClient.setQueryData(assetQuery(data.id).queryKey, data);
  return data;
}
