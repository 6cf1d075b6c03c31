import type { Catalogue } from '@fernhour/domain';
import type { Edition } from '@api/catalogue';
import { parseStored } from '@helper/json';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { keysUnder } from './storage';

const PREFIX = 'catalogue:';
const VERSION = 1;
/** Android cannot read back an entry of more than about 2 MB. */
const ROWS_PER_PIECE = 100;

interface Piece {
  version: number;
  etag: string;
  of: number;
  rows: Catalogue;
}

export async function evictCatalogue(): Promise<void> {
  await AsyncStorage.multiRemove(await keysUnder(AsyncStorage, PREFIX));
}

/** Null unless every piece of one edition is there. */
export async function readCatalogue(): Promise<Edition | null> {
  const stored = await AsyncStorage.multiGet(await keysUnder(AsyncStorage, PREFIX));
  const pieces = stored.flatMap(([, text]) => parseStored<Piece>(text) ?? []);
  const etag = pieces[0]?.etag;
  const whole = pieces.every(
    (piece) => piece.version === VERSION && piece.etag === etag && piece.of === pieces.length,
  );
  if (etag === undefined || !whole) return null;
  const catalogue = {
    content: pieces.flatMap(({ rows }) => rows.content),
    recipes: pieces.flatMap(({ rows }) => rows.recipes),
    trainers: pieces.flatMap(({ rows }) => rows.trainers),
    affirmations: pieces.flatMap(({ rows }) => rows.affirmations),
  };
  return { etag, catalogue };
}

/** An edition that does not fit leaves nothing behind. */
export async function cacheCatalogue({ etag, catalogue }: Edition): Promise<void> {
  const lists = Object.entries(catalogue);
  const of = Math.ceil(Math.max(1, ...lists.map(([, rows]) => rows.length)) / ROWS_PER_PIECE);
  const pieces = Array.from({ length: of }, (_, index): [string, string] => {
    const start = index * ROWS_PER_PIECE;
    const rows = Object.fromEntries(
      lists.map(([name, all]) => [name, all.slice(start, start + ROWS_PER_PIECE)]),
    );
    return [
      PREFIX + String(index).padStart(4, '0'),
      JSON.stringify({ version: VERSION, etag, of, rows }),
    ];
  });
  await evictCatalogue();
  await AsyncStorage.multiSet(pieces).catch(evictCatalogue);
}
