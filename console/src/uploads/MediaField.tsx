import type { AssetKind } from '@fernhour/domain';
import { formatBytes, UPLOADS } from '@fernhour/domain/ingest';
import { useMutation } from '@tanstack/react-query';
import { useId } from 'react';
import { FileTrigger } from 'react-aria-components';
import { messageOf } from '../api/client';
import { Button, IconButton } from '../ui/Button';
import { FIELD_LAYOUT, type FieldProps } from '../ui/Field';
import type { IconName } from '../ui/Icon';
import { AssetState, stateLine } from './AssetState';
import { chosenFiles, DropArea, type Files } from './DropArea';
import { FileRow } from './FileRow';
import { offerFile, sendFile, stopSending, useTransfers } from './transfers';
import { useAsset } from './useAsset';

const ICONS: Record<AssetKind, IconName> = {
  audio: 'musicalNotes',
  loop: 'musicalNotes',
  video: 'videocam',
  cover: 'image',
};

interface Props extends Omit<FieldProps, 'className'> {
  kind: AssetKind;
  /** An asset's id. It is set as soon as a file is chosen, so a form can be saved mid-upload. */
  value: string | null;
  onChange(id: string | null): void;
}

export function MediaField({ label, hideLabel, hint, error, kind, value, onChange }: Props) {
  const id = useId();
  const { data: asset, error: loadError } = useAsset(value);
  const transfer = useTransfers((transfers) => transfers[value ?? '']);

  function change(next: string | null) {
    if (value && value !== next) stopSending(value);
    onChange(next);
  }
  const choose = useMutation({
    async mutationFn(files: Files) {
      const [file] = files.values();
      if (!file) return;
      const offered = await offerFile(file, kind);
      void sendFile(offered, file);
      change(offered.id);
    },
  });

  const { noun, extensions, maxBytes } = UPLOADS[kind];
  const formats = `${extensions.slice(0, 4).join(', ').toUpperCase()} · up to ${formatBytes(maxBytes)}`;
  const failure = choose.error ?? loadError;
  const problem = failure ? messageOf(failure) : error;
  return (
    <div
      role="group"
      aria-labelledby={`${id}-label`}
      aria-describedby={`${id}-problem ${id}-hint`}
      className={FIELD_LAYOUT}>
      <span id={`${id}-label`} className={hideLabel ? 'sr-only' : 'text-sm font-semibold'}>
        {label}
      </span>
      <DropArea
        label={`Drop ${noun}`}
        isEmpty={!value}
        isInvalid={Boolean(problem)}
        onFiles={choose.mutate}>
        <FileRow
          icon={ICONS[kind]}
          name={asset?.fileName ?? (value ? 'Uploaded file' : `Drop ${noun} here`)}
          detail={asset ? stateLine({ asset, transfer }) : !value && formats}>
          <FileTrigger
            acceptedFileTypes={extensions.map((extension) => `.${extension}`)}
            onSelect={(list) => choose.mutate(chosenFiles(list))}>
            <Button isPending={choose.isPending}>{value ? 'Replace' : 'Choose file'}</Button>
          </FileTrigger>
          {value && <IconButton label="Remove" icon="trash" onPress={() => change(null)} />}
        </FileRow>
        {asset && <AssetState asset={asset} transfer={transfer} />}
      </DropArea>
      {problem && (
        <p id={`${id}-problem`} role="alert" className="text-sm font-semibold text-danger">
          {problem}
        </p>
      )}
      {hint && (
        <p id={`${id}-hint`} className="text-sm text-muted">
          {hint}
        </p>
      )}
    </div>
  );
}
