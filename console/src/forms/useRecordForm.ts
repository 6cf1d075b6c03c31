import { changedFields, mergeEdits, type Stored, type SubjectKind } from '@fernhour/domain/editor';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
} from 'react-hook-form';
import { codeOf } from '../api/client';
import { fetchRecord, saveRecord } from '../api/records';
import { toast } from '../ui/toast';

interface Options<Values extends FieldValues> {
  kind: SubjectKind;
  /** Read once: a later copy must never replace what is being typed. */
  record: Stored<Values>;
  resolver: Resolver<Values>;
}

/** Why a save was refused as stale. `clashes` are the fields that both editors changed. */
type Conflict = { deleted: true } | { deleted: false; clashes: string[] };

/** A form over a stored record: saving, unsaved changes, and other editors' saves. */
export function useRecordForm<Values extends FieldValues>({
  kind,
  record,
  resolver,
}: Options<Values>) {
  const [base, setBase] = useState(record);
  const defaultValues = base.values as DefaultValues<Values>;
  const form = useForm<Values>({ defaultValues, resolver });

  function show(values: Values) {
    for (const field of changedFields(form.getValues(), values)) {
      form.setValue(field as Path<Values>, values[field]);
    }
  }

  /** Moves on to `latest`, keeping whatever was typed since the form held `from`. */
  function adopt(latest: Stored<Values>, from: Values) {
    const merged = mergeEdits(from, form.getValues(), latest.values);
    setBase(latest);
    show(merged.values);
    return merged;
  }

  async function save(values: Values): Promise<Conflict | null> {
    const typed = structuredClone(form.getValues());
    try {
      adopt(await saveRecord(kind, { ...base, values }), typed);
      return null;
    } catch (error) {
      if (codeOf(error) !== 'stale') throw error;
    }

    const latest = await fetchRecord<Values>(kind, base.id);
    if (!latest) {
      setBase({ ...base, version: 0 });
      return { deleted: true };
    }
    // An earlier try was stored, and only its answer was lost.
    const alreadySaved = changedFields(values, latest.values).length === 0;
    const { clashes } = adopt(latest, alreadySaved ? typed : base.values);
    return alreadySaved ? null : { deleted: false, clashes };
  }

  const saving = useMutation({ mutationFn: save });

  return {
    kind,
    form,
    base,
    isSaving: saving.isPending,
    error: saving.error,
    conflict: saving.data,
    submit: (onSaved: () => void) =>
      form.handleSubmit((values) =>
        saving.mutate(values, {
          onSuccess(conflict) {
            if (conflict) return;
            toast('Saved');
            onSaved();
          },
        }),
      ),
    discard() {
      show(base.values);
      form.clearErrors();
      saving.reset();
    },
  };
}

export type RecordEditor<Values extends FieldValues> = ReturnType<typeof useRecordForm<Values>>;

/** It renders its caller on every key, so only small components use it. */
export function useIsDirty<Values extends FieldValues>({ form, base }: RecordEditor<Values>) {
  return changedFields<object>(base.values, useWatch({ control: form.control })).length > 0;
}
