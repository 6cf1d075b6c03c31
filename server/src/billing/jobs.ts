import type { Jobs } from '../jobs/queue';

export const billingJobs: Jobs = () => ({ tasks: {} });
