type Task = () => Promise<void>;

/** Makes a queue whose tasks run one after another, whether or not they succeed. */
export function takeTurns(): (task: Task) => Promise<void> {
  let last = Promise.resolve();
  return (task) => (last = last.then(task, task));
}
