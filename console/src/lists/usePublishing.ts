import { countOf } from '@fernhour/domain';
import { whyNotPublishable, type PublishRequest } from '@fernhour/domain/editor';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { messageOf, queryClient } from '../api/client';
import { refreshLists, rowsQuery, setPublished, type ListedKind } from '../api/records';
import { toast } from '../ui/toast';
import type { PublishReport } from './PublishReportDialog';
import type { Listed } from './view';

const canBePublished = (row: Listed) => !('media' in row && whyNotPublishable(row));

/** Publishes and hides rows. The list shows it at once, and takes back whatever the server refuses. */
export function usePublishing(kind: ListedKind) {
  const [report, setReport] = useState<PublishReport | null>(null);
  const { queryKey } = rowsQuery(kind);
  const mutationKey = ['publish', kind];

  function show(ids: string[], published: boolean) {
    const turned = new Set(ids);
    queryClient.setQueryData(queryKey, (rows) =>
      rows?.map((row) => (turned.has(row.id) ? { ...row, published } : row)),
    );
  }

  const { mutate } = useMutation({
    mutationKey,
    // One after another, so that a quick on and off cannot arrive in the wrong order.
    scope: { id: 'publish' },
    mutationFn: ({ ids, published }: PublishRequest & { turning: string[] }) =>
      setPublished(kind, { ids, published }),
    async onMutate({ turning, published }) {
      await queryClient.cancelQueries({ queryKey });
      show(turning, published);
    },
    onSuccess({ done, refused }, { published }) {
      const state = published ? 'published' : 'hidden';
      const summary = `${countOf(done, kind)} ${state}`;
      if (!refused.length) return toast(summary);
      const title = `${countOf(refused.length, kind)} could not be ${state}`;
      setReport({ title, summary: done ? `The rest went through: ${summary}.` : null, refused });
    },
    onError(error, { turning, published }) {
      show(turning, !published);
      setReport({
        title: published ? 'Not published' : 'Not hidden',
        summary: messageOf(error),
        refused: [],
      });
    },
    onSettled() {
      if (queryClient.isMutating({ mutationKey }) === 1) refreshLists();
    },
  });

  return {
    report,
    dismissReport: () => setReport(null),
    publish(rows: Listed[], published: boolean) {
      const turning = rows.filter((row) => row.published !== published && canBePublished(row));
      mutate({ ids: rows.map(({ id }) => id), turning: turning.map(({ id }) => id), published });
    },
  };
}
