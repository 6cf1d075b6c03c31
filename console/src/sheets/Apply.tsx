import { countOf } from '@fernhour/domain';
import { formatBytes, type ImportReport } from '@fernhour/domain/ingest';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { useTransfers } from '../uploads/transfers';
import { useImport } from './importState';
import { pauseImport, runImport } from './run';

function UploadProgress({ files }: { files: ImportReport['files'] }) {
  const { folder, sending } = useImport();
  const underway = useTransfers((transfers) =>
    sending.reduce((sum, id) => sum + (transfers[id]?.sent ?? 0), 0),
  );
  const bytesOf = (some: typeof files) =>
    some.reduce((sum, { path }) => sum + (folder.get(path)?.size ?? 0), 0);
  const done = files.filter(({ uploaded }) => uploaded);
  const [sent, total] = [bytesOf(done) + underway, bytesOf(files)];
  return (
    <div className="grow basis-60 space-y-2">
      <ProgressBar label="Uploading" value={(100 * sent) / total} />
      <p className="text-sm text-muted tabular-nums">
        {done.length} of {countOf(files.length, 'file')} · {formatBytes(sent)} of{' '}
        {formatBytes(total)}. You can work on other pages meanwhile.
      </p>
    </div>
  );
}

/** The way on from a dry run: what stands in the way, or the button and its progress. */
export function Apply({ report: { kind, errors, changes, files } }: { report: ImportReport }) {
  const step = useImport((state) => state.step);
  const missing = files.filter(({ uploaded }) => !uploaded).length;
  if (errors.length) {
    return (
      <Notice tone="danger" title={`${countOf(errors.length, 'error')} to fix first`}>
        A sheet is imported whole or not at all.
      </Notice>
    );
  }
  if (!changes.length && !missing)
    return <Notice>There is nothing to import: no row differs from the library.</Notice>;

  const isUploading = step === 'uploading' && missing > 0;
  const action = missing
    ? `Upload ${countOf(missing, 'file')} and import`
    : `Import ${countOf(changes.length, 'row')}`;
  const startsHidden = kind !== 'affirmations' && changes.some((change) => change.action === 'add');
  return (
    <div className="flex flex-wrap items-center gap-x-4 gap-y-3">
      <Button
        variant={isUploading ? 'secondary' : 'primary'}
        isPending={step !== 'waiting' && !isUploading}
        onPress={() => (isUploading ? pauseImport() : runImport())}>
        {isUploading ? 'Pause' : action}
      </Button>
      {isUploading ? (
        <UploadProgress files={files} />
      ) : (
        startsHidden && <p className="text-sm text-muted">New {kind} start hidden.</p>
      )}
    </div>
  );
}
