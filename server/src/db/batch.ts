import { setImmediate } from 'node:timers/promises';

/**
 * Lets the calls of one turn of the event loop share one query. Nothing is kept between turns, so
 * every caller's answer is read after it asked; the busier the server, the more each query serves.
 */
export function batched<Key, Result>(
  read: (keys: Key[]) => Promise<Result>,
): (key: Key) => Promise<Result> {
  let open: { keys: Key[]; result: Promise<Result> } | undefined;
  return (key) => {
    if (!open) {
      const keys: Key[] = [];
      const result = setImmediate().then(() => {
        open = undefined;
        return read(keys);
      });
      open = { keys, result };
    }
    open.keys.push(key);
    return open.result;
  };
}
