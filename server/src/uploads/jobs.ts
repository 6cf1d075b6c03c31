import type { Jobs } from '../jobs/queue';
import { processAsset } from './process';
import type { AssetRow } from './tables';
import { eraseAsset, rescueAssets, sweepAssets } from './upkeep';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      processAsset: Pick<AssetRow, 'id'>;
      eraseAsset: Pick<AssetRow, 'id' | 'kind'>;
      rescueAssets: unknown;
      sweepAssets: unknown;
    }
  }
}

export const uploadJobs: Jobs = (context) => ({
  tasks: { processAsset: ({ id }, { abortSignal }) => processAsset(context, id, abortSignal) },
});

export const uploadUpkeep: Jobs = (context) => ({
  tasks: {
    rescueAssets: () => rescueAssets(context),
    sweepAssets: () => sweepAssets(context.db),
    eraseAsset: (asset) => eraseAsset(context.settings.MEDIA_DIR, asset),
  },
  cron: [
    { task: 'rescueAssets', match: '* * * * *', options: { maxAttempts: 1 } },
    { task: 'sweepAssets', match: '17 * * * *', options: { maxAttempts: 1 } },
  ],
});
