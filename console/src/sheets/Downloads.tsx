import { SHEET_KINDS, type SheetFileType, type SheetKind } from '@fernhour/domain/ingest';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useSearchParams } from 'react-router';
import { messageOf } from '../api/client';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Segmented } from '../ui/Segmented';
import { optionsOf } from '../ui/Select';
import { downloadSheet } from './api';

const KINDS = optionsOf<SheetKind>({
  items: 'Items',
  recipes: 'Recipes',
  affirmations: 'Affirmations',
});
const FILE_TYPES = optionsOf<SheetFileType>({ xlsx: 'Excel', csv: 'CSV' });

const GUIDES: Record<SheetKind, string> = {
  items:
    'Each row needs a title and a type. Put file names under media and cover, and one marker to a line under segments, as “0:00 Squats”.',
  recipes:
    'Each row needs a title, meal, prep time, servings, ingredients and steps. Write one ingredient to a line, as “1 1/2 cups rolled oats”.',
  affirmations: 'Each row needs a date and a text.',
};

export function Downloads() {
  const [params, setParams] = useSearchParams();
  const kind = SHEET_KINDS.find((known) => known === params.get('kind')) ?? 'items';
  const [fileType, setFileType] = useState<SheetFileType>('xlsx');
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (what: 'template' | 'export') => downloadSheet(kind, what, fileType),
  });
  return (
    <Card
      title="Templates and export"
      description="Start from a template, or export what you have, edit it and import it again.">
      <div className="flex flex-wrap gap-3">
        <Segmented
          label="Kind of sheet"
          options={KINDS}
          value={kind}
          onChange={(chosen) =>
            setParams({ kind: chosen }, { replace: true, preventScrollReset: true })
          }
        />
        <Segmented<SheetFileType>
          label="File type"
          options={FILE_TYPES}
          value={fileType}
          onChange={setFileType}
        />
      </div>
      <p className="max-w-xl text-muted">{GUIDES[kind]}</p>
      {error && <Notice tone="danger">{messageOf(error)}</Notice>}
      <div className="flex flex-wrap gap-2">
        <Button
          icon="documentText"
          isPending={isPending && variables === 'template'}
          onPress={() => mutate('template')}>
          Download template
        </Button>
        <Button
          icon="download"
          isPending={isPending && variables === 'export'}
          onPress={() => mutate('export')}>
          Export {kind}
        </Button>
      </div>
    </Card>
  );
}
