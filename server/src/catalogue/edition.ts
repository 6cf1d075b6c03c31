import { hash } from 'node:crypto';
import { byId, type Catalogue } from '@fernhour/domain';
import type { Context } from '../context';
import { oncePerTurn } from '../db/batch';
import { readTogether } from '../db/connect';
import { compress } from '../http/compress';
import { readPublished } from './published';
import { catalogueRevision } from './tables';

// Readers wait for it, and the higher levels take seconds to save a few percent.
const BROTLI_QUALITY = 6;

async function publicDocument(published: Awaited<ReturnType<typeof readPublished>>) {
  const catalogue: Catalogue = {
    ...published,
    content: published.content.map(({ mediaId, segments, breathPattern, ...summary }) => summary),
    recipes: published.recipes.map(({ ingredients, stepsMd, ...summary }) => summary),
  };
  const identity = Buffer.from(JSON.stringify(catalogue));
  return {
    digest: hash('sha1', identity, 'base64url'),
    bodies: { identity, ...(await compress(identity, BROTLI_QUALITY)) },
  };
}

const readEdition = ({ db, settings }: Context) =>
  readTogether(db, async (tx) => {
    const [row] = await tx.select().from(catalogueRevision);
    const published = await readPublished(tx, settings.PUBLIC_URL);
    let document: ReturnType<typeof publicDocument> | undefined;
    return {
      revision: row?.revision,
      content: byId(published.content),
      recipes: byId(published.recipes),
      document: () => (document ??= publicDocument(published)),
    };
  });

/** The published catalogue at one revision. */
type Edition = Awaited<ReturnType<typeof readEdition>>;

declare module 'fastify' {
  interface FastifyInstance {
    currentEdition: () => Promise<Edition>;
  }
}

/**
 * Keeps the catalogue in memory and reads it again once per change. Every caller looks at the
 * revision first, so no process ever answers from a catalogue that is older than the request.
 */
export function editionKeeper(context: Context): () => Promise<Edition> {
  const query = context.db.select().from(catalogueRevision).prepare('catalogue_revision');
  const latestRevision = oncePerTurn(async () => (await query.execute())[0]?.revision);
  let kept: Edition | undefined;
  let reading: Promise<Edition> | undefined;

  const reread = () =>
    (reading ??= readEdition(context)
      .then((edition) => (kept = edition))
      .finally(() => (reading = undefined)));

  return async () => {
    const revision = await latestRevision();
    // A reading in progress may have begun before the change; the one after it cannot have.
    if (reading) await reading;
    return kept && kept.revision === revision ? kept : reread();
  };
}
