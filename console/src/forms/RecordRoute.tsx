import type { Stored, SubjectKind } from '@fernhour/domain/editor';
import { useQuery } from '@tanstack/react-query';
import type { ComponentType } from 'react';
import { useLoaderData, type LoaderFunctionArgs } from 'react-router';
import { v4 as newId } from 'uuid';
import { fetchRecord } from '../api/records';
import { NotFoundPage } from '../frame/Fallbacks';
import { Loaded } from '../ui/Loaded';
import { Page } from '../ui/Page';

/** A new record has its id from the start, so a repeated save cannot make two. */
export const recordLoader = ({ params: { id = 'new' } }: LoaderFunctionArgs) =>
  id === 'new' ? { id: newId(), isNew: true } : { id, isNew: false };

interface Props<Values> {
  kind: SubjectKind;
  blank: Values;
  Form: ComponentType<{ record: Stored<Values> }>;
}

export function RecordRoute<Values>({ kind, blank, Form }: Props<Values>) {
  const { id, isNew } = useLoaderData<typeof recordLoader>();
  const query = useQuery({
    queryKey: ['record', id],
    queryFn: () => fetchRecord<Values>(kind, id),
    initialData: isNew ? { id, version: 0, values: blank } : undefined,
    // Fetched afresh each time the form opens, and never while it is open.
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    gcTime: 0,
  });

  if (query.data) return <Form key={id} record={query.data} />;
  if (query.data === null) return <NotFoundPage />;
  return (
    <Page title={`Edit ${kind}`}>
      <Loaded query={query}>{() => null}</Loaded>
    </Page>
  );
}
