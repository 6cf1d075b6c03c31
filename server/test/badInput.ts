import fc from 'fast-check';

interface JsonSchema {
  type?: string;
  format?: string;
  pattern?: string;
  const?: unknown;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
  minimum?: number;
  maximum?: number;
  maxLength?: number;
}

const AWKWARD_TEXT = ['', ' ', 'a\0b', '\ud83c', '<b>bold</b>', `'; --`, '%', '\\', '__proto__'];
const AWKWARD_DATES = ['0000-01-01', '9999-12-31', '2027-02-30'];

const junk = fc.oneof(
  fc.constantFrom<unknown>(null, undefined, true, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308, [], {}),
  fc.constantFrom(...AWKWARD_TEXT, 'x'.repeat(5000)),
  fc.constantFrom(...AWKWARD_DATES, ...AWKWARD_DATES.map((date) => `${date}T00:00:00+23:59`)),
  fc.jsonValue({ maxDepth: 2 }),
);

function text({ format, pattern, maxLength = 20 }: JsonSchema, ids: string[]) {
  const now = new Date().toISOString();
  if (format === 'uuid') return fc.constantFrom(...ids);
  if (format === 'date-time') return fc.constant(now);
  if (format === 'date') return fc.constant(now.slice(0, 10));
  if (format === 'email') return fc.constant('someone@fernhour.test');
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  return fc.constantFrom('Europe/Berlin', 'UTC', '🌿'.repeat(Math.min(maxLength, 5000)));
}

/** Values that mostly fit a schema, so that they get past validation, with junk here and there. */
export function nearlyValid(schema: JsonSchema, knownIds: string[]): fc.Arbitrary<unknown> {
  const inner = (part: JsonSchema) => nearlyValid(part, knownIds);

  function fitting(): fc.Arbitrary<unknown> {
    const { type, properties = {}, required = [], minimum = 0, maximum = 1000 } = schema;
    const branches = schema.anyOf ?? schema.oneOf;
    if (branches) return fc.oneof(...branches.map(inner));
    if ('const' in schema) return fc.constant(schema.const);
    if (schema.enum) return fc.constantFrom(...schema.enum);
    if (type === 'string') return text(schema, knownIds);
    if (type === 'integer' || type === 'number') return fc.constantFrom(minimum, 1, maximum);
    if (type === 'boolean') return fc.boolean();
    if (type === 'array') return fc.array(inner(schema.items ?? {}), { maxLength: 3 });
    if (type !== 'object') return fc.constant(null);
    const fields = Object.entries(properties).map(([name, part]) => [name, inner(part)] as const);
    return fc.record(Object.fromEntries(fields), { requiredKeys: required });
  }

  return fc.oneof({ arbitrary: fitting(), weight: 6 }, { arbitrary: junk, weight: 1 });
}
