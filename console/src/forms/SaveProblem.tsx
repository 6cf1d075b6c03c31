import type { FieldValues } from 'react-hook-form';
import { codeOf, messageOf } from '../api/client';
import { nameFields } from '../fieldLabels';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import type { RecordEditor } from './useRecordForm';

const QUOTABLE = ['title', 'name', 'description', 'bio', 'stepsMd', 'text', 'date'];

const bringIntoView = (element: HTMLElement | null) => {
  element?.scrollIntoView({ block: 'nearest' });
};

function Clashes({ fields, theirs }: { fields: string[]; theirs: FieldValues }) {
  if (!fields.length)
    return 'Their changes now show beside yours. Look them over, then save again.';
  return (
    <>
      You both changed the {nameFields(fields)}. Yours is still in the form, and saving again
      replaces theirs.
      {fields
        .filter((field) => QUOTABLE.includes(field))
        .map((field) => (
          <blockquote key={field} className="mt-2 rounded-md bg-card px-3 py-2 whitespace-pre-wrap">
            <span className="block text-sm text-muted">Their {nameFields([field])}</span>
            {theirs[field]}
          </blockquote>
        ))}
    </>
  );
}

/** Why the last save did not go through. */
export function SaveProblem<Values extends FieldValues>({
  editor,
}: {
  editor: RecordEditor<Values>;
}) {
  const { kind, base, error, conflict, discard } = editor;
  if (!error && !conflict) return null;
  return (
    <div ref={bringIntoView}>
      {error && (
        <Notice tone="danger" title="Not saved">
          {codeOf(error) === 'signed_out'
            ? 'You had been signed out. Save again.'
            : messageOf(error)}
        </Notice>
      )}
      {conflict?.deleted === true && (
        <Notice tone="warning" title={`Not saved: someone deleted this ${kind}`}>
          What you typed is still here. Save again to bring the {kind} back.
        </Notice>
      )}
      {conflict?.deleted === false && (
        <Notice
          tone="warning"
          title={`Not saved: someone else changed this ${kind}`}
          actions={<Button onPress={discard}>Discard my changes</Button>}>
          <Clashes fields={conflict.clashes} theirs={base.values} />
        </Notice>
      )}
    </div>
  );
}
