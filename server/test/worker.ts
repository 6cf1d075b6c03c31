import { createContext } from '../src/context';
import { startWorker } from '../src/jobs/worker';
import { readSettings } from '../src/settings';

// A worker in a process of its own, for tests that kill one.
await startWorker(createContext(readSettings(process.env), { verifiers: {} }));
