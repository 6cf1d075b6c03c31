import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { DropZone, type DropItem } from 'react-aria-components';
import { toast } from '../ui/toast';

/** Files by their path within what was dropped or chosen. */
export type Files = Map<string, File>;

export const chosenFiles = (list: FileList | null): Files =>
  new Map(Array.from(list ?? [], (file) => [file.webkitRelativePath || file.name, file]));

async function gather(
  items: Iterable<DropItem> | AsyncIterable<DropItem>,
  files: Files,
  folder = '',
): Promise<Files> {
  for await (const item of items) {
    if (item.kind === 'file') files.set(folder + item.name, await item.getFile());
    if (item.kind === 'directory') await gather(item.getEntries(), files, `${folder}${item.name}/`);
  }
  return files;
}

interface Props {
  label: string;
  isEmpty: boolean;
  isInvalid?: boolean;
  onFiles(files: Files): void;
  children: ReactNode;
}

/** Takes dropped files and whole folders. */
export function DropArea({ label, isEmpty, isInvalid, onFiles, children }: Props) {
  return (
    <DropZone
      aria-label={label}
      onDrop={({ items }) =>
        gather(items, new Map()).then(onFiles, () => toast('Those files could not be read.'))
      }
      className={clsx(
        'relative flex min-w-0 flex-col justify-center gap-3 rounded-lg border p-3.5 data-drop-target:border-accent-ink data-drop-target:bg-accent-tint data-focus-visible:focus-ring',
        isEmpty && 'border-dashed',
        isInvalid ? 'border-danger' : isEmpty && 'border-outline',
      )}>
      {children}
    </DropZone>
  );
}
