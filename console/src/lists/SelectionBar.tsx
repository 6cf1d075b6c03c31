import { countOf } from '@fernhour/domain';
import { useState } from 'react';
import { ActionBar } from '../ui/ActionBar';
import { Button, IconButton } from '../ui/Button';
import { Confirm } from '../ui/Dialog';

interface Props {
  noun: string;
  count: number;
  /** How many rows match, on all pages. */
  total: number;
  onSelectAll(): void;
  onClear(): void;
  onPublish(published: boolean): void;
}

export function SelectionBar({ noun, count, total, onSelectAll, onClear, onPublish }: Props) {
  const [asking, setAsking] = useState(false);
  return (
    <ActionBar status={`${count} selected`}>
      {count < total && (
        <Button variant="plain" onPress={onSelectAll}>
          Select all {total}
        </Button>
      )}
      <div className="flex gap-2 max-sm:w-full">
        <Button variant="night" className="grow" onPress={() => setAsking(true)}>
          Hide
        </Button>
        <Button variant="primary" className="grow" onPress={() => onPublish(true)}>
          Publish
        </Button>
        <IconButton label="Clear selection" icon="close" onPress={onClear} />
      </div>
      {asking && (
        <Confirm
          title={`Hide ${countOf(count, noun)}?`}
          confirmLabel="Hide"
          onConfirm={() => onPublish(false)}
          onCancel={() => setAsking(false)}>
          Members lose sight of hidden {noun}s within seconds. You can publish them again at any
          time.
        </Confirm>
      )}
    </ActionBar>
  );
}
