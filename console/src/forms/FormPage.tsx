import type { ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues } from 'react-hook-form';
import { Link, useLocation, useNavigate } from 'react-router';
import { ChangeList } from '../activity/ChangeList';
import { pathOf } from '../api/records';
import { nameFields } from '../fieldLabels';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Page } from '../ui/Page';
import { DeleteButton } from './DeleteButton';
import { LeaveGuard } from './LeaveGuard';
import { SaveProblem } from './SaveProblem';
import { useIsDirty, type RecordEditor } from './useRecordForm';

interface Props<Values extends FieldValues> {
  editor: RecordEditor<Values>;
  /** The saved title: empty for a new record. */
  title: string;
  /** The narrow column. */
  aside: ReactNode;
  /** Full width, under both columns. */
  below?: ReactNode;
  children: ReactNode;
}

function Status<Values extends FieldValues>({ editor }: { editor: RecordEditor<Values> }) {
  const isDirty = useIsDirty(editor);
  const faulty = Object.keys(useFormState().errors);
  if (faulty.length) return `Check the ${nameFields(faulty)}`;
  if (isDirty) return 'Unsaved changes';
  return editor.base.version ? 'All changes saved' : 'Not saved yet';
}

export function FormPage<Values extends FieldValues>({
  editor,
  title,
  aside,
  below,
  children,
}: Props<Values>) {
  const { kind, base } = editor;
  const navigate = useNavigate();
  // A list hands over its filters, so that the way back leads to the same rows.
  const state: { search?: string } | null = useLocation().state;
  const list = { pathname: pathOf(kind), search: state?.search };
  const stay = () =>
    navigate(pathOf(kind, base.id), { replace: true, preventScrollReset: true, state });

  return (
    <Page
      title={title || `New ${kind}`}
      above={
        <div className="-mt-3 -mr-3 -ml-1 flex justify-between text-sm">
          <Link to={list} className="text-link flex min-h-11 items-center gap-0.5">
            <Icon name="chevronBack" size={16} />
            Back to {kind}s
          </Link>
          <DeleteButton
            kind={kind}
            record={base}
            onDeleted={() => navigate(list, { replace: true })}
          />
        </div>
      }>
      <SaveProblem editor={editor} />
      <FormProvider {...editor.form}>
        <form
          noValidate
          onSubmit={editor.submit(stay)}
          className="@container flex grow flex-col gap-4">
          <div className="grid grid-cols-1 items-start gap-4 @xl:grid-cols-[minmax(0,1fr)_300px]">
            <div className="flex flex-col gap-4">{children}</div>
            {below && <div className="col-span-full">{below}</div>}
            <div className="flex flex-col gap-4 @xl:col-start-2 @xl:row-start-1">{aside}</div>
          </div>
          {base.version > 0 && (
            <Card title="History">
              <ChangeList subjectId={base.id} first={3} />
            </Card>
          )}
          <ActionBar status={<Status editor={editor} />}>
            <Button
              type="submit"
              variant="primary"
              className="min-w-24"
              isPending={editor.isSaving}>
              Save
            </Button>
          </ActionBar>
        </form>
      </FormProvider>
      <LeaveGuard editor={editor} />
    </Page>
  );
}
