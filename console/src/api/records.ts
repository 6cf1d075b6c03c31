import type {
  AffirmationRow,
  ChangePage,
  ItemRow,
  PublishRequest,
  PublishResult,
  RecipeRow,
  Stored,
  SubjectKind,
  TrainerRow,
} from '@fernhour/domain/editor';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { validate as isUuid } from 'uuid';
import { codeOf, http, queryClient } from './client';

export interface Rows {
  item: ItemRow;
  recipe: RecipeRow;
  trainer: TrainerRow;
  affirmation: AffirmationRow;
}

export type ListedKind = 'item' | 'recipe';

/** A list's or a record's address, both in the console and under /api/editor. */
export const pathOf = (kind: SubjectKind, id?: string) => (id ? `/${kind}s/${id}` : `/${kind}s`);

const urlOf = (kind: SubjectKind, id?: string) => `/editor${pathOf(kind, id)}`;

const isWorking = (row: Rows[SubjectKind]) =>
  ('media' in row && row.media.state === 'working') ||
  ('cover' in row && row.cover.state === 'working');

/** A whole list. Search, filters and sorting then never wait for the network. */
export const rowsQuery = <Kind extends SubjectKind>(kind: Kind) =>
  queryOptions({
    queryKey: ['lists', kind],
    queryFn: async ({ signal }) => (await http.get<Rows[Kind][]>(urlOf(kind), { signal })).data,
    refetchInterval: ({ state }) => (state.data?.some(isWorking) ? 5000 : false),
  });

export const changesQuery = (subjectId?: string) =>
  infiniteQueryOptions({
    queryKey: ['lists', 'changes', subjectId],
    initialPageParam: null as number | null,
    queryFn: async ({ pageParam: cursor }) =>
      (await http.get<ChangePage>('/editor/changes', { params: { subjectId, cursor } })).data,
    getNextPageParam: (page) => page.nextCursor,
  });

export const refreshLists = () => void queryClient.invalidateQueries({ queryKey: ['lists'] });

/** Null when there is no such record. */
export async function fetchRecord<Values>(kind: SubjectKind, id: string) {
  try {
    return isUuid(id) ? (await http.get<Stored<Values>>(urlOf(kind, id))).data : null;
  } catch (error) {
    if (codeOf(error) === 'not_found') return null;
    throw error;
  }
}

export const saveRecord = async <Values>(kind: SubjectKind, { id, ...body }: Stored<Values>) =>
  (await http.put<Stored<Values>>(urlOf(kind, id), body).finally(refreshLists)).data;

export const deleteRecord = (kind: SubjectKind, { id, version }: Stored<unknown>) =>
  http.delete(urlOf(kind, id), { params: { version } }).finally(refreshLists);

export const setPublished = async (kind: ListedKind, request: PublishRequest) =>
  (await http.post<PublishResult>(urlOf(kind, 'publish'), request)).data;
