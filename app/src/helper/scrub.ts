const SECRETS: [RegExp, string][] = [
  [/Bearer\s+\S+/gi, 'Bearer [token]'],
  [/\/api\/media\/[^\s"']+/g, '/api/media/[signed]'],
  [/[\w.+'-]{1,64}(@|%40)[\w-]+(\.[\w-]+)+/g, '[address]'],
];

const scrubText = (text: string) =>
  SECRETS.reduce((clean, [secret, mask]) => clean.replace(secret, mask), text);

/** A copy of a report with no e-mail address, token or signed URL in any of its text. */
export const scrub = <Report>(report: Report): Report =>
  JSON.parse(JSON.stringify(report), (_key, value: unknown) =>
    typeof value === 'string' ? scrubText(value) : value,
  );
