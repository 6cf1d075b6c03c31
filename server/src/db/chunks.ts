// PostgreSQL takes at most 65,535 parameters in a statement.
const CHUNK_ROWS = 500;

export async function inChunks<Row>(
  rows: Row[],
  store: (chunk: Row[]) => Promise<unknown>,
): Promise<void> {
  for (let start = 0; start < rows.length; start += CHUNK_ROWS) {
    await store(rows.slice(start, start + CHUNK_ROWS));
  }
}
