import { sql } from 'drizzle-orm';
import type { CronItem, TaskList } from 'graphile-worker';
import type { Context } from '../context';
import type { Queryable } from '../db/connect';
// Brings in every feature's declaration of its tasks.
import type {} from './worker';

/** A feature's background work. Declare each task's payload in `GraphileWorker.Tasks`. */
export type Jobs = (context: Context) => { tasks: TaskList; cron?: CronItem[] };

interface JobOptions {
  runAt?: Date;
  maxAttempts?: number;
  /** Lower numbers run first. The default is 0. */
  priority?: number;
  /** A waiting job with the same key is replaced. */
  key?: string;
}

/** Adds a job. Inside a transaction, it commits or rolls back with the rest. */
export async function enqueue<Name extends keyof GraphileWorker.Tasks>(
  db: Queryable,
  name: Name,
  payload: GraphileWorker.Tasks[Name],
  { runAt, maxAttempts, priority, key }: JobOptions = {},
): Promise<void> {
  await db.execute(sql`
    select graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)}::json,
      run_at => ${runAt ?? null}, max_attempts => ${maxAttempts ?? null},
      priority => ${priority ?? null}, job_key => ${key ?? null}
    )`);
}
