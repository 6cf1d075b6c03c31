import { hash } from 'node:crypto';
import type { Catalogue } from '@fernhour/domain';
import { desc, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { readTogether, type Transaction } from '../db/connect';
import { compress } from '../http/compress';
import { coverUrl } from '../media/layout';
import { assets } from '../uploads/tables';
import { contentFields, presentContent, readyPicture, recipeFields, withCover } from './fields';
import { affirmations, catalogueRevision, contentItems, recipes, trainers } from './tables';

// Readers wait for a rebuild, and the higher levels take seconds to save a few percent.
const BROTLI_QUALITY = 6;

async function readCatalogue(tx: Transaction, publicUrl: string): Promise<Catalogue> {
  const contentRows = await tx
    .select(contentFields)
    .from(contentItems)
    .leftJoin(assets, readyPicture(contentItems.coverId))
    .where(eq(contentItems.published, true))
    .orderBy(desc(contentItems.createdAt), contentItems.id);
  const recipeRows = await tx
    .select(recipeFields)
    .from(recipes)
    .leftJoin(assets, readyPicture(recipes.coverId))
    .where(eq(recipes.published, true))
    .orderBy(desc(recipes.createdAt), recipes.id);
  const trainerRows = await tx
    .select({ id: trainers.id, name: trainers.name, bio: trainers.bio, photoId: assets.id })
    .from(trainers)
    .leftJoin(assets, readyPicture(trainers.photoId))
    .orderBy(trainers.name, trainers.id);
  return {
    content: contentRows.map((row) => presentContent(publicUrl, row)),
    recipes: recipeRows.map((row) => withCover(publicUrl, row)),
    trainers: trainerRows.map(({ photoId, ...trainer }) => ({
      ...trainer,
      photoUrl: photoId && coverUrl(publicUrl, photoId, 'list'),
    })),
    affirmations: await tx
      .select({ id: affirmations.id, text: affirmations.text, date: affirmations.date })
      .from(affirmations)
      .orderBy(affirmations.date),
  };
}

async function buildDocument({ db, settings }: Context) {
  const catalogue = await readTogether(db, (tx) => readCatalogue(tx, settings.PUBLIC_URL));
  const identity = Buffer.from(JSON.stringify(catalogue));
  return {
    digest: hash('sha1', identity, 'base64url'),
    bodies: { identity, ...(await compress(identity, BROTLI_QUALITY)) },
  };
}

type Document = Awaited<ReturnType<typeof buildDocument>>;

/** Callers who arrive during a run share the next, so each gets a result begun after it asked. */
function inBatches<T>(work: () => Promise<T>): () => Promise<T> {
  let running: Promise<unknown> = Promise.resolve();
  let next: Promise<T> | undefined;
  const start = () => {
    next = undefined;
    return work();
  };
  return () => (running = next ??= running.then(start, start));
}

/**
 * The current catalogue, built and compressed once per change. Each batch of readers costs one
 * look at the revision, so no process ever serves a catalogue older than the request.
 */
export function catalogueDocument(context: Context): () => Promise<Document> {
  const readRevision = context.db.select().from(catalogueRevision).prepare('catalogue_revision');
  let built: { revision?: string; document: Document } | undefined;

  return inBatches(async () => {
    const [row] = await readRevision.execute();
    if (!built || built.revision !== row?.revision) {
      built = { revision: row?.revision, document: await buildDocument(context) };
    }
    return built.document;
  });
}
