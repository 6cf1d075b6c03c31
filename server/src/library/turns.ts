/** Runs the tasks of one key one after another in this process, whether or not they succeed. */
export function turnsByKey(): (key: string, task: () => Promise<unknown>) => Promise<void> {
  const lastOf = new Map<string, Promise<unknown>>();
  return async (key, task) => {
    const turn = lastOf.get(key)?.then(task, task) ?? task();
    lastOf.set(key, turn);
    try {
      await turn;
    } finally {
      if (lastOf.get(key) === turn) lastOf.delete(key);
    }
  };
}
