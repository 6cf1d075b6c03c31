import { pino, type DestinationStream, type Logger } from 'pino';
import { codeOf } from './errorCode';

// Libraries quote their input in errors: Drizzle its parameters, SMTP the recipient, stores a URL.
const PRIVATE: [RegExp, string][] = [
  [/\nparams: [^]*?(?=\n {4}at |$)/g, ''],
  [/(\b(?:https?|smtps?|postgres(?:ql)?):\/\/)\S+/g, '$1…'],
  [/[\w.+'-]{1,64}@[\w-]+(?:\.[\w-]+)+/g, '…@…'],
];

const scrub = (text: string) =>
  PRIVATE.reduce((rest, [pattern, mask]) => rest.replace(pattern, mask), text);

/** An error's stack, code and causes. Its other fields may hold rows, headers or keys. */
function describe(error: unknown): unknown {
  if (!(error instanceof Error)) return scrub(String(error));
  return {
    code: codeOf(error),
    stack: scrub(error.stack ?? error.message),
    cause: error.cause === undefined ? undefined : describe(error.cause),
  };
}

export const createLog = (level: string, destination?: DestinationStream): Logger =>
  pino(
    {
      level,
      serializers: {
        err: describe,
        msg: describe,
        req: (request: { method: string }) => ({ method: request.method }),
      },
    },
    destination,
  );
