import { MarkdownIt } from 'react-native-markdown-display';

/** HTML stays text, a picture becomes its description, and only web addresses become links. */
export const markdown = new MarkdownIt({ html: false });

markdown.validateLink = (url) => /^https?:\/\//i.test(url);
markdown.core.ruler.push('pictures_as_text', ({ tokens }) => {
  for (const token of tokens.flatMap(({ children }) => children ?? [])) {
    if (token.type === 'image') Object.assign(token, { type: 'text', children: null });
  }
});

type Token = ReturnType<typeof markdown.parse>[number];

const isListItem = ({ type, level }: Token) => type === 'list_item_open' && level === 1;

/** The first of these that a recipe has are its steps. */
const STEP_KINDS: ((token: Token) => boolean)[] = [
  (token) => isListItem(token) && token.info !== '',
  isListItem,
  ({ type }) => type === 'paragraph_open',
];

function withoutMarker([first = '', ...rest]: string[]) {
  const marker = /^\s*\S+\s*/.exec(first)?.[0] ?? '';
  const indent = new RegExp(`^\\s{0,${marker.length}}`);
  return [first.slice(marker.length), ...rest.map((line) => line.replace(indent, ''))];
}

/** Cuts a method into steps, each in markdown. A heading joins the step after it, and a note the one before. */
export function splitSteps(source: string): string[] {
  const lines = source.split(/\r\n?|\n/);
  const blocks = markdown
    .parse(source, {})
    .filter(
      (token) =>
        isListItem(token) || (token.level === 0 && token.map && !token.type.endsWith('list_open')),
    );
  if (blocks.length === 1 && blocks[0]?.type === 'paragraph_open')
    return lines.map((line) => line.trim()).filter(Boolean);

  const isStep = STEP_KINDS.find((kind) => blocks.some(kind));
  const steps: string[][] = [];
  let leadIn: string[] = [];
  for (const block of blocks) {
    const own = lines.slice(...(block.map ?? []));
    const step = isStep?.(block);
    const text = (step && isListItem(block) ? withoutMarker(own) : own).join('\n').trimEnd();
    if (step) {
      steps.push([...leadIn, text]);
      leadIn = [];
    } else if (block.type === 'heading_open' || leadIn.length > 0) leadIn.push(text);
    else (steps.at(-1) ?? leadIn).push(text);
  }
  if (leadIn.length > 0 || steps.length === 0) steps.push(leadIn);
  return steps.map((parts) => parts.join('\n\n'));
}
