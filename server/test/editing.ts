import { randomUUID } from 'node:crypto';
import type { Stored } from '@fernhour/domain/editor';
import { assets } from '../src/uploads/tables';
import type { TestServer } from './harness';

/** An editor, with the calls that the console's forms make on one kind of record. */
export async function addEditor(server: TestServer, path = '/editor/items') {
  const editor = await server.addMember({ role: 'editor' });
  const save = ({ id, version, values }: Stored<object>, edits: object = {}) =>
    editor.call('PUT', `${path}/${id}`, { version, values: { ...values, ...edits } });
  const create = (values: object) => save({ id: randomUUID(), version: 0, values });
  const get = async (address: string) => (await editor.call('GET', address)).json();
  return {
    ...editor,
    save,
    create,
    created: async (values: object) => (await create(values)).json(),
    open: ({ id }: { id: string }) => get(`${path}/${id}`),
    rowOf: async ({ id }: { id: string }) =>
      (await get(path)).find((row: { id: string }) => row.id === id),
    historyOf: async ({ id }: { id: string }) =>
      (await get(`/editor/changes?subjectId=${id}`)).items,
    remove: ({ id, version }: Stored<object>) =>
      editor.call('DELETE', `${path}/${id}?version=${version}`),
    publish: (ids: string[], published = true) =>
      editor.call('POST', `${path}/publish`, { ids, published }),
  };
}

/** The id of an upload that has no files: ten minutes of ready audio unless `fields` differ. */
export async function addUpload(
  server: TestServer,
  fields: Partial<typeof assets.$inferInsert> = {},
) {
  const id = randomUUID();
  const durationSec = (fields.status ?? 'ready') === 'ready' ? 600 : null;
  await server.db
    .insert(assets)
    .values({ id, kind: 'audio', status: 'ready', fileName: id, durationSec, ...fields });
  return id;
}
