import type { Stored, SubjectKind } from '@fernhour/domain/editor';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { messageOf } from '../api/client';
import { deleteRecord } from '../api/records';
import { Button } from '../ui/Button';
import { Confirm } from '../ui/Dialog';
import { Notice } from '../ui/Notice';
import { toast } from '../ui/toast';

const CONSEQUENCES: Record<SubjectKind, string> = {
  item: 'It also leaves members’ playlists. To take it away for now, hide it instead.',
  recipe: 'Members who saved it lose it too. To take it away for now, hide it instead.',
  trainer: 'Their name, bio and photo are removed.',
  affirmation: 'Members will see an earlier affirmation on that day.',
};

interface Props {
  kind: SubjectKind;
  record: Stored<unknown>;
  onDeleted(): void;
}

export function DeleteButton({ kind, record, onDeleted }: Props) {
  const [asking, setAsking] = useState(false);
  const deletion = useMutation({
    mutationFn: () => deleteRecord(kind, record),
    onSuccess: () => toast('Deleted'),
  });
  if (record.version === 0) return null;
  return (
    <>
      <Button variant="plain" icon="trash" className="text-danger" onPress={() => setAsking(true)}>
        Delete
      </Button>
      {asking && (
        <Confirm
          title={`Delete this ${kind} for good?`}
          confirmLabel="Delete"
          isPending={deletion.isPending}
          onConfirm={() => deletion.mutate(undefined, { onSuccess: onDeleted })}
          onCancel={() => {
            setAsking(false);
            deletion.reset();
          }}>
          {deletion.error ? (
            <Notice tone="danger" title="Not deleted">
              {messageOf(deletion.error)}
            </Notice>
          ) : (
            CONSEQUENCES[kind]
          )}
        </Confirm>
      )}
    </>
  );
}
