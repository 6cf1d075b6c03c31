import { nudgeOf, REFUSALS, REMINDER_KINDS, type Reminder } from '@fernhour/domain';
import { reminderInputSchema } from '@fernhour/domain/schemas';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Banner } from '@components/Banner';
import { ChipGroup } from '@components/ChipGroup';
import { FormInput } from '@components/FormInput';
import { TimeField } from '@components/reminders/TimeField';
import { Button } from '@components/ui/button';
import { Dialog } from '@components/ui/dialog';
import { Sheet } from '@components/ui/sheet';
import { haptics } from '@helper/haptics';
import { toast } from '@helper/toast';
import { keepReminder } from '@store/reminders';
import { deleteReminder, undoing } from '@store/writes';
import { DayPicker } from './DayPicker';
import { KINDS } from './kinds';

interface ReminderSheetProps {
  reminder: Reminder;
  isNew: boolean;
  onClose: () => void;
}

export function ReminderSheet({ reminder, isNew, onClose }: ReminderSheetProps) {
  const {
    control,
    handleSubmit,
    setError,
    formState: { errors, isDirty },
  } = useForm({ resolver: standardSchemaResolver(reminderInputSchema), defaultValues: reminder });
  const { field: time } = useController({ control, name: 'time' });
  const { field: weekdays } = useController({ control, name: 'weekdays' });
  const { field: kind } = useController({ control, name: 'kind' });
  const [leaving, setLeaving] = useState(false);

  const save = handleSubmit((values) => {
    const refusal = keepReminder({ ...values, id: reminder.id });
    if (refusal) return setError('root', { message: REFUSALS[refusal] });
    haptics.success();
    onClose();
  });

  function remove() {
    deleteReminder(reminder.id);
    onClose();
    toast('Reminder deleted', { action: undoing(() => keepReminder(reminder)) });
  }

  return (
    <Sheet
      open
      title={isNew ? 'New reminder' : 'Edit reminder'}
      onClose={() => (isDirty ? setLeaving(true) : onClose())}
      footer={
        <>
          {errors.root?.message && <Banner message={errors.root.message} />}
          <Button label="Save reminder" onPress={save} />
          {!isNew && <Button size="sm" variant="danger" label="Delete reminder" onPress={remove} />}
        </>
      }>
      <TimeField value={time.value} onChange={time.onChange} />
      <DayPicker
        value={weekdays.value}
        onChange={weekdays.onChange}
        error={errors.weekdays?.message}
      />
      <ChipGroup
        label="Type"
        options={REMINDER_KINDS}
        labelOf={(option) => KINDS[option].label}
        value={kind.value}
        onChange={kind.onChange}
      />
      <FormInput
        control={control}
        name="label"
        label="Label (optional)"
        placeholder={nudgeOf({ kind: kind.value, label: '' }).title}
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      <Dialog
        destructive
        open={leaving}
        icon="trash-outline"
        title="Discard your changes?"
        message="This reminder has changes that are not saved."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        onConfirm={onClose}
        onClose={() => setLeaving(false)}
      />
    </Sheet>
  );
}
