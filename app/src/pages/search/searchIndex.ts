import { byId, foldedWords } from '@fernhour/domain';
import MiniSearch, { type Query, type SearchResult } from 'minisearch';
import { entriesOf, type Entry, type Library } from './entries';

/** The entries that match, the best first. A blank query gives all of them. */
export type Search = (query: string) => Entry[];

/** Few enough that the screen keeps answering while the index is built. */
const ENTRIES_PER_TURN = 60;
const FILLERS = new Set(['a', 'an', 'and', 'by', 'for', 'my', 'of', 'the', 'to', 'with']);

/** "Stir-Fry" is found by stir, fry and stirfry. */
const tokenize = (text: string) => [
  ...foldedWords(text),
  ...text
    .split(/[\s,]/)
    .filter((word) => word.includes('-'))
    .map((word) => foldedWords(word).join('')),
];

function wordsOf(query: string) {
  const words = foldedWords(query);
  // The last word may be the start of a longer one.
  return [...new Set(words.filter((word, at) => at === words.length - 1 || !FILLERS.has(word)))];
}

/** The word with a wrong, missing or extra letter (two in a long word), or two letters swapped. */
function withTypo(word: string): Query {
  if (word.length < 3) return word;
  const swaps = Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
  );
  return {
    combineWith: 'OR',
    queries: [{ queries: [word], fuzzy: word.length < 8 ? 1 : 2 }, ...swaps],
  };
}

const wordsIn = (field: keyof Entry, { match }: SearchResult) =>
  Object.values(match).filter((fields) => fields.includes(field)).length;

export async function buildSearch(library: Library): Promise<Search> {
  const entries = entriesOf(library);
  const entryById = byId(entries);
  const index = new MiniSearch<Entry>({
    fields: ['title', 'keywords', 'description'],
    tokenize,
    searchOptions: { prefix: true, boost: { title: 6, keywords: 3 } },
  });
  await index.addAllAsync(entries, { chunkSize: ENTRIES_PER_TURN });

  const titlesFirst = (results: SearchResult[], words: number) =>
    results
      .map((result) => ({ id: result.id, inTitle: Math.min(wordsIn('title', result), words) }))
      .sort((a, b) => b.inTitle - a.inTitle)
      .flatMap(({ id }) => entryById.get(id) ?? []);

  return (query) => {
    if (query.trim() === '') return entries;
    const words = wordsOf(query);
    // A letter or two begin some word of nearly every description.
    const scope = words.join('').length < 3 ? { fields: ['title'] } : {};
    const asTyped = index.search({ combineWith: 'AND', queries: words }, scope);
    const found = titlesFirst(asTyped, words.length);
    if (asTyped.some((result) => wordsIn('title', result) + wordsIn('keywords', result) > 0))
      return found;
    const corrected = index.search({ combineWith: 'AND', queries: words.map(withTypo) }, scope);
    return [...new Set([...found, ...titlesFirst(corrected, words.length)])];
  };
}
