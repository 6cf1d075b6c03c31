import { GOALS, mediaKindOf, STYLE_LABELS, TYPE_LABELS, type ContentType } from '@fernhour/domain';
import type { ItemInput, ItemRow } from '@fernhour/domain/editor';
import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { SelectField, TextField, useField } from '../forms/fields';
import { TagsField } from '../forms/TagsField';
import { useTrainerOptions } from '../trainers/useTrainerOptions';
import { Card } from '../ui/Card';
import { optionsOf, Select } from '../ui/Select';
import { FIRST_PATTERN } from './BreathCard';

function commonestFirst(entries: string[]): string[] {
  const counts = new Map<string, number>();
  for (const entry of entries) counts.set(entry, (counts.get(entry) ?? 0) + 1);
  return [...counts].sort(([, a], [, b]) => b - a).map(([entry]) => entry);
}

/** `items` is the rest of the library, whose tags and equipment are suggested. */
export function DetailsCard({ items }: { items: ItemRow[] | undefined }) {
  const { control, getValues, setValue, clearErrors } = useFormContext<ItemInput>();
  const [type, equipment] = useWatch({ control, name: ['type', 'equipment'] });
  const typeField = useField('type');
  const trainers = useTrainerOptions();
  const isVideo = mediaKindOf(type) === 'video';

  const suggested = useMemo(() => {
    const alike = items?.filter((item) => item.type === type) ?? [];
    return {
      tags: [...new Set([...GOALS, ...commonestFirst(alike.flatMap((item) => item.tags))])],
      equipment: commonestFirst(alike.flatMap((item) => item.equipment)),
    };
  }, [items, type]);

  function changeType(next: ContentType) {
    if (next === 'breathwork' && !getValues('breathPattern'))
      setValue('breathPattern', FIRST_PATTERN);
    clearErrors(['durationSec', 'segments', 'breathPattern']);
    typeField.onChange(next);
  }

  return (
    <Card title="Details">
      <TextField name="title" label="Title" />
      <div className="flex flex-wrap gap-4 *:grow *:basis-40">
        <Select label="Type" options={optionsOf(TYPE_LABELS)} value={type} onChange={changeType} />
        {isVideo && (
          <SelectField
            name="style"
            label="Style"
            options={[{ value: null, label: 'No style' }, ...optionsOf(STYLE_LABELS)]}
          />
        )}
        <SelectField
          name="trainerId"
          label="Trainer"
          placeholder="Choose a trainer"
          options={[{ value: null, label: 'No trainer' }, ...trainers]}
        />
      </div>
      <TextField name="description" label="Description" rows={3} />
      <TagsField
        name="tags"
        label="Tags"
        hint="Stress, sleep, fitness and nutrition tie an item to members’ goals."
        suggestions={suggested.tags}
      />
      {(isVideo || equipment.length > 0) && (
        <TagsField
          name="equipment"
          label="Equipment"
          hint="Leave it empty when none is needed."
          suggestions={suggested.equipment}
        />
      )}
    </Card>
  );
}
