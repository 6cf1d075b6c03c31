import type { Jobs } from '../jobs/queue';

export const uploadJobs: Jobs = () => ({ tasks: {} });
