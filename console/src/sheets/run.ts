import type { ImportReport } from '@fernhour/domain/ingest';
import pLimit from 'p-limit';
import { messageOf, queryClient } from '../api/client';
import { offerFile, sendFile, stopSending, useTransfers } from '../uploads/transfers';
import { postSheet } from './api';
import { useImport } from './importState';

type Needed = ImportReport['files'][number];

// Browsers open six connections to a server, and the console's pages need some of them.
const limit = pLimit(3);

let paused = false;

/** Stops the uploads where they are. The first reason given is the one that is shown. */
export function pauseImport(problem?: string): void {
  if (paused) return;
  paused = true;
  useImport.setState({ problem });
  useImport.getState().sending.forEach(stopSending);
}

function markUploaded(needed: Needed): void {
  useImport.setState(({ report }) => ({
    report: report && {
      ...report,
      files: report.files.map((file) => (file === needed ? { ...file, uploaded: true } : file)),
    },
  }));
}

async function upload(needed: Needed): Promise<void> {
  const source = useImport.getState().folder.get(needed.path);
  if (!source || needed.uploaded || paused) return;
  const file = new File([source], needed.fileName, { lastModified: source.lastModified });
  const asset = await offerFile(file, needed.kind);
  if (paused) return;
  useImport.setState(({ sending }) => ({ sending: [...sending, asset.id] }));
  const arrived = await sendFile(asset, file);
  useImport.setState(({ sending }) => ({ sending: sending.filter((id) => id !== asset.id) }));
  if (arrived) markUploaded(needed);
  else pauseImport(`${file.name}: ${useTransfers.getState()[asset.id]?.problem}`);
}

/** Uploads the files that the server lacks and then applies the sheet. Run again, it resumes. */
export async function runImport(): Promise<void> {
  paused = false;
  useImport.setState({ step: 'uploading', problem: undefined });
  const files = useImport.getState().report?.files ?? [];
  await Promise.all(
    files.map((file) => limit(() => upload(file).catch((error) => pauseImport(messageOf(error))))),
  );
  if (paused) return useImport.setState({ step: 'waiting' });

  useImport.setState({ step: 'applying' });
  try {
    useImport.setState({ report: await postSheet(useImport.getState(), false), step: 'waiting' });
    void queryClient.invalidateQueries();
  } catch (error) {
    useImport.setState({ problem: messageOf(error), step: 'waiting' });
  }
}
