import {
  trainerInputSchema,
  trainerRowSchema,
  type TrainerInput,
  type TrainerRow,
} from '@fernhour/domain/editor';
import { count, eq } from 'drizzle-orm';
import { contentItems, trainers } from '../catalogue/tables';
import { keepEarlierPicture } from '../uploads/pictures';
import { holdPicture, picture, pictureColumns, pictured } from './files';
import type { Subject } from './records';

const { name, bio, photoId, version } = trainers;

export const trainerSubject: Subject<TrainerInput, TrainerRow> = {
  kind: 'trainer',
  table: trainers,
  inputSchema: trainerInputSchema,
  rowSchema: trainerRowSchema,
  whenTaken: 'Another trainer already has that name.',
  whenInUse: 'This trainer still leads some items. Give those another trainer first.',
  titleOf: (trainer) => trainer.name,
  holdFiles: (tx, trainer) => holdPicture(tx, trainer.photoId),

  async list({ db, settings }) {
    const rows = await db
      .select({
        id: trainers.id,
        name,
        bio,
        cover: pictureColumns,
        itemCount: count(contentItems.id),
      })
      .from(trainers)
      .leftJoin(picture, eq(picture.id, photoId))
      .leftJoin(contentItems, eq(contentItems.trainerId, trainers.id))
      .groupBy(trainers.id, picture.id)
      .orderBy(name);
    return rows.map((row) => ({ ...row, ...pictured(settings, row.cover) }));
  },

  async read(db, id) {
    const [row] = await db
      .select({ name, bio, photoId, version })
      .from(trainers)
      .where(eq(trainers.id, id));
    return row;
  },

  write: (tx, id, set) =>
    tx
      .insert(trainers)
      .values({ id, ...set })
      .onConflictDoUpdate({
        target: trainers.id,
        set: { ...set, ...keepEarlierPicture(trainers) },
      }),
};
