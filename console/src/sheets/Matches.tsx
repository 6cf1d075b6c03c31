import { countOf } from '@fernhour/domain';
import { formatBytes, type ImportReport } from '@fernhour/domain/ingest';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { useImport } from './importState';
import { Rows } from './Rows';

const STATES = {
  unused: <Badge tone="warning">Not used</Badge>,
  needed: <Badge>To upload</Badge>,
  uploaded: <Badge tone="success">Uploaded</Badge>,
};

/** The folder's files, and whether the sheet names them. */
export function Matches({ files }: { files: ImportReport['files'] }) {
  const folder = useImport((state) => state.folder);
  if (folder.size === 0) return null;
  const named = new Set(files.map(({ path }) => path));
  const unused = [...folder.keys()].filter((path) => !named.has(path));
  const rows = [
    ...unused.map((path) => ({ path, state: STATES.unused })),
    ...files.map(({ path, uploaded }) => ({
      path,
      state: uploaded ? STATES.uploaded : STATES.needed,
    })),
  ];
  return (
    <Card
      flush
      title="Files"
      description={`${folder.size - unused.length} of ${countOf(folder.size, 'file')} matched to rows by name.`}>
      <Rows headings={['File', 'State']} rows={rows}>
        {({ path, state }) => (
          <>
            <td>
              {path}
              <span className="block text-sm text-muted">
                {formatBytes(folder.get(path)?.size ?? 0)}
              </span>
            </td>
            <td className="w-28">{state}</td>
          </>
        )}
      </Rows>
    </Card>
  );
}
