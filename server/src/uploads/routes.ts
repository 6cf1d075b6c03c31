import { assetSchema, uploadRequestSchema, type Asset } from '@fernhour/domain/ingest';
import { eq } from 'drizzle-orm';
import { HttpError } from '../http/errors';
import { idParams, type Routes } from '../http/routes';
import { coverUrl } from '../media/layout';
import { signMedia } from '../media/signing';
import { offerFile, retryAsset } from './intake';
import { UPLOAD_GONE } from './problems';
import { assets, type AssetRow } from './tables';
import { tusRoutes } from './tus';

const response = { 200: assetSchema };
const oneAsset = (summary: string) => ({ schema: { summary, params: idParams, response } });

export const uploadRoutes: Routes = async (api) => {
  const { db, settings } = api.context;

  const previewOf = (asset: AssetRow) =>
    asset.kind === 'cover'
      ? coverUrl(settings.PUBLIC_URL, asset.id, 'list')
      : signMedia(settings, asset).url;

  const present = (asset: AssetRow): Asset => ({
    ...asset,
    previewUrl: asset.status === 'ready' ? previewOf(asset) : null,
  });

  async function find(id: string): Promise<AssetRow> {
    const [asset] = await db.select().from(assets).where(eq(assets.id, id));
    if (!asset) throw new HttpError(404, 'not_found', UPLOAD_GONE);
    return asset;
  }

  api.post(
    '/editor/assets',
    { schema: { summary: 'Offer a file, before sending it', body: uploadRequestSchema, response } },
    async ({ body }) => present(await offerFile(api.context, body)),
  );

  api.get('/editor/assets/:id', oneAsset('How far a file has got'), async ({ params }) =>
    present(await find(params.id)),
  );

  api.post(
    '/editor/assets/:id/retry',
    oneAsset('Process a failed file again'),
    async ({ params }) => {
      const asset = (await retryAsset(db, params.id)) ?? (await find(params.id));
      if (asset.status !== 'failed') return present(asset);
      throw new HttpError(409, 'not_retryable', 'This file cannot be used. Upload another.');
    },
  );

  await api.register(tusRoutes);
};
