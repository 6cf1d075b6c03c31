import { Logger, parseCronItems, run } from 'graphile-worker';
import { accountJobs } from '../accounts/jobs';
import { billingJobs } from '../billing/jobs';
import type { Context } from '../context';
import { uploadJobs, uploadUpkeep } from '../uploads/jobs';
import type { Jobs } from './queue';

// Transcoding has a lane of its own, so that a long video never holds up a store's notification.
const LANES: { concurrency: number; features: Jobs[] }[] = [
  { concurrency: 4, features: [accountJobs, billingJobs, uploadUpkeep] },
  { concurrency: 2, features: [uploadJobs] },
];

export async function startWorker(context: Context): Promise<{ stop: () => Promise<void> }> {
  const logger = new Logger(
    () => (level, message) => context.log[level === 'error' ? 'error' : 'debug'](message),
  );
  const runners = await Promise.all(
    LANES.map(({ concurrency, features }) => {
      const jobs = features.map((feature) => feature(context));
      return run({
        pgPool: context.db.$client,
        concurrency,
        logger,
        noHandleSignals: true,
        taskList: Object.assign({}, ...jobs.map(({ tasks }) => tasks)),
        parsedCronItems: parseCronItems(jobs.flatMap(({ cron }) => cron ?? [])),
      });
    }),
  );
  return {
    async stop() {
      await Promise.all(runners.map((runner) => runner.stop()));
    },
  };
}
