import { LIMITS, shiftDate, type LocalDate } from '@fernhour/domain';
import { affirmationInputSchema, type AffirmationRow } from '@fernhour/domain/editor';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useNavigate } from 'react-router';
import { v4 as newId } from 'uuid';
import { pathOf } from '../api/records';
import { formatDate } from '../dates';
import { DeleteButton } from '../forms/DeleteButton';
import { TextField } from '../forms/fields';
import { LeaveGuard } from '../forms/LeaveGuard';
import { SaveProblem } from '../forms/SaveProblem';
import { useRecordForm } from '../forms/useRecordForm';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { monthOf, monthPath } from './months';

const resolver = zodResolver(affirmationInputSchema);

export function DayDialog({
  date,
  byDate,
}: {
  date: LocalDate;
  byDate: Map<LocalDate, AffirmationRow>;
}) {
  const navigate = useNavigate();
  const [record] = useState(() => {
    const { id, version, text } = byDate.get(date) ?? { id: newId(), version: 0, text: '' };
    return { id, version, values: { date, text } };
  });
  const editor = useRecordForm({ kind: 'affirmation', record, resolver });
  const text = useWatch({ control: editor.form.control, name: 'text' });

  const goTo = (path: string, replace = true) =>
    navigate(path, { replace, preventScrollReset: true });
  const calendar = monthPath(monthOf(date));

  function openNextGap() {
    let next = shiftDate(editor.form.getValues('date'), 1);
    while (byDate.has(next) || next === date) next = shiftDate(next, 1);
    void goTo(pathOf('affirmation', next));
  }

  return (
    <Dialog title={formatDate(date, 'EEEE d MMMM')} onClose={() => goTo(calendar, false)}>
      <SaveProblem editor={editor} />
      <FormProvider {...editor.form}>
        <form
          noValidate
          onSubmit={editor.submit(() => goTo(calendar))}
          className="flex flex-col gap-4">
          <TextField
            name="text"
            label="Affirmation"
            rows={3}
            autoFocus
            isReadOnly={editor.isSaving}
            hint={`${[...text.trim()].length} of ${LIMITS.affirmationText} characters`}
          />
          <div className="flex items-end justify-between gap-2">
            <TextField name="date" label="Date" type="date" />
            <DeleteButton
              kind="affirmation"
              record={editor.base}
              onDeleted={() => goTo(calendar)}
            />
          </div>
          <div className="mt-1 flex flex-wrap gap-2 *:grow">
            <Button type="submit" variant="primary" isPending={editor.isSaving}>
              Save
            </Button>
            <Button isDisabled={editor.isSaving} onPress={() => editor.submit(openNextGap)()}>
              Save and fill the next gap
            </Button>
          </div>
        </form>
      </FormProvider>
      <LeaveGuard editor={editor} />
    </Dialog>
  );
}
