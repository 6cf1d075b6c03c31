const GATHER_MS = 30;

/** Reports that another tab has written to storage. `changed` tells whether it touched keys with a prefix. */
export function onOtherTabWrite(listener: (changed: (prefix: string) => boolean) => void): void {
  /** Null stands for every key. */
  const gathered: (string | null)[] = [];

  function report() {
    const keys = gathered.splice(0);
    listener((prefix) => keys.some((key) => key === null || key.startsWith(prefix)));
  }

  function note(key: string | null) {
    if (gathered.push(key) === 1) setTimeout(report, GATHER_MS);
  }

  addEventListener('storage', ({ key }) => note(key));
  // A page that comes out of the back-forward cache has missed its events.
  addEventListener('pageshow', ({ persisted }) => persisted && note(null));
}
