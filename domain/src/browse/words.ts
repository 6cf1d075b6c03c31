/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

/** The words of a text without case, accents or punctuation: "Lion’s Açaí" gives lions, acai. */
export const foldedWords = (text: string): string[] =>
  text
    .replace(/['’‘ʼ`´]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/** Whether every word of the query occurs in the text, in any order. */
export function matchesWords(text: string, query: string): boolean {
  const folded = foldedWords(text).join(' ');
  return foldedWords(query).every((word) => folded.includes(word));
}
