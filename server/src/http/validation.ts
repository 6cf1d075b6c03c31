import { capitalise } from '@fernhour/domain';
import type { FastifySchemaCompiler } from 'fastify';
import type * as z from 'zod';
import { HttpError } from './errors';

const KINDS: Record<string, string> = {
  string: 'text',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
  object: 'a JSON object',
};

const UNITS: Record<string, string> = { string: ' characters', array: ' entries' };

/** Plain words for a fault that its schema has no message for. */
function describe(issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case 'invalid_type':
      if (issue.input === undefined) return 'This is required';
      return `Use ${KINDS[issue.expected] ?? issue.expected}`;
    case 'too_big':
      return `Use at most ${issue.maximum}${UNITS[issue.origin] ?? ''}`;
    case 'too_small':
      return `Use at least ${issue.minimum}${UNITS[issue.origin] ?? ''}`;
    case 'invalid_value':
      // As JSON, which tells the text "480" from the number.
      return `Choose one of ${issue.values.map((value) => JSON.stringify(value)).join(', ')}`;
    default:
      return 'This is not in the expected form';
  }
}

/** `secondsPlayed` reads "Seconds played". */
function fieldName(path: PropertyKey[]): string {
  const key = path.findLast((part) => typeof part === 'string') ?? 'request';
  return capitalise(key.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`));
}

export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (input) => {
    const result = schema.safeParse(input, { error: describe });
    const fault = result.error?.issues[0];
    if (!fault) return { value: result.data };
    return { error: new HttpError(400, 'invalid', `${fieldName(fault.path)}: ${fault.message}`) };
  };
