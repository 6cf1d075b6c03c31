// PostgreSQL takes at most 65,535 parameters in a statement.
const BATCH_ROWS = 500;

export async function inBatches<Row>(
  rows: Row[],
  store: (batch: Row[]) => Promise<unknown>,
): Promise<void> {
  for (let start = 0; start < rows.length; start += BATCH_ROWS) {
    await store(rows.slice(start, start + BATCH_ROWS));
  }
}
