import { countOf } from '@fernhour/domain';
import { formatBytes, SHEET_LIMITS } from '@fernhour/domain/ingest';
import { FileTrigger } from 'react-aria-components';
import { Button, IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { chosenFiles, DropArea } from '../uploads/DropArea';
import { FileRow } from '../uploads/FileRow';
import { addFiles, choose, chooseSheet, SHEET_EXTENSIONS } from './choose';
import { useImport, useIsBusy } from './importState';

function SheetSource() {
  const sheet = useImport((state) => state.sheet);
  return (
    <DropArea label="Drop a sheet" isEmpty={!sheet} onFiles={addFiles}>
      <FileRow
        icon="documentText"
        name={sheet?.name ?? 'Drop a sheet here'}
        detail={
          sheet
            ? formatBytes(sheet.bytes)
            : `CSV or Excel · up to ${SHEET_LIMITS.rows.toLocaleString('en')} rows`
        }>
        <FileTrigger
          acceptedFileTypes={SHEET_EXTENSIONS}
          onSelect={(list) => chooseSheet(list?.[0])}>
          <Button>{sheet ? 'Replace sheet' : 'Choose sheet'}</Button>
        </FileTrigger>
        {sheet && (
          <IconButton
            label="Remove sheet"
            icon="close"
            onPress={() => choose({ sheet: undefined })}
          />
        )}
      </FileRow>
    </DropArea>
  );
}

function FolderSource() {
  const folder = useImport((state) => state.folder);
  const bytes = [...folder.values()].reduce((sum, { size }) => sum + size, 0);
  const isEmpty = folder.size === 0;
  return (
    <DropArea label="Drop a folder of media" isEmpty={isEmpty} onFiles={addFiles}>
      <FileRow
        icon="folderOpen"
        name={isEmpty ? 'Drop a media folder here' : countOf(folder.size, 'file')}
        detail={isEmpty ? 'If the sheet names any files' : formatBytes(bytes)}>
        <FileTrigger acceptDirectory onSelect={(list) => addFiles(chosenFiles(list))}>
          <Button>{isEmpty ? 'Choose folder' : 'Add folder'}</Button>
        </FileTrigger>
        {!isEmpty && (
          <IconButton
            label="Remove files"
            icon="close"
            onPress={() => choose({ folder: new Map() })}
          />
        )}
      </FileRow>
    </DropArea>
  );
}

export function Sources() {
  const isBusy = useIsBusy();
  return (
    <Card title="Sheet and media" description="You will see every change before anything is saved.">
      <div inert={isBusy} className="grid gap-3 *:min-h-24 inert:opacity-50 xl:grid-cols-2">
        <SheetSource />
        <FolderSource />
      </div>
    </Card>
  );
}
