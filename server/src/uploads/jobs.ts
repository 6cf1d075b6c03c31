import type { Jobs } from '../jobs/queue';
import { processAsset } from './process';
import type { AssetRow } from './tables';
import { eraseAsset, rescueAssets, sweepAssets } from './upkeep';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      process_asset: Pick<AssetRow, 'id'>;
      erase_asset: Pick<AssetRow, 'id' | 'kind'>;
      rescue_assets: unknown;
      sweep_assets: unknown;
    }
  }
}

export const uploadJobs: Jobs = (context) => ({
  tasks: { process_asset: ({ id }, { abortSignal }) => processAsset(context, id, abortSignal) },
});

export const uploadUpkeep: Jobs = (context) => ({
  tasks: {
    rescue_assets: () => rescueAssets(context),
    sweep_assets: () => sweepAssets(context.db),
    erase_asset: (asset) => eraseAsset(context.settings.MEDIA_DIR, asset),
  },
  cron: [
    { task: 'rescue_assets', match: '* * * * *', options: { maxAttempts: 1 } },
    { task: 'sweep_assets', match: '17 * * * *', options: { maxAttempts: 1 } },
  ],
});
