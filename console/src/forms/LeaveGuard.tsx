import type { FieldValues } from 'react-hook-form';
import { NavigationType, useBeforeUnload, useBlocker } from 'react-router';
import { Confirm } from '../ui/Dialog';
import { useIsDirty, type RecordEditor } from './useRecordForm';

/** Asks before unsaved work is left. A form leaves by `replace` once it has saved or deleted. */
export function LeaveGuard<Values extends FieldValues>({
  editor,
}: {
  editor: RecordEditor<Values>;
}) {
  const isDirty = useIsDirty(editor);
  const blocker = useBlocker(
    ({ historyAction }) => isDirty && historyAction !== NavigationType.Replace,
  );
  useBeforeUnload((event) => isDirty && event.preventDefault());

  if (blocker.state !== 'blocked') return null;
  return (
    <Confirm
      title="Leave without saving?"
      cancelLabel="Keep editing"
      confirmLabel="Leave"
      onCancel={blocker.reset}
      onConfirm={blocker.proceed}>
      Your changes will be lost.
    </Confirm>
  );
}
