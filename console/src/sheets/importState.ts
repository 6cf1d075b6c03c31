import type { DateOrder, ImportReport } from '@fernhour/domain/ingest';
import { create } from 'zustand';
import type { Files } from '../uploads/DropArea';

/** What the editor has chosen. Any change to it calls for a new dry run. */
export interface Choice {
  sheet?: { name: string; bytes: number; base64: string };
  folder: Files;
  dateOrder?: DateOrder;
  tab?: string;
}

interface ImportState extends Choice {
  step: 'waiting' | 'checking' | 'uploading' | 'applying';
  report?: ImportReport;
  problem?: string;
  /** The assets whose bytes are on their way now. */
  sending: string[];
}

/** Kept outside the page, so that a long upload goes on while the editor works elsewhere. */
export const useImport = create<ImportState>(() => ({
  folder: new Map(),
  step: 'waiting',
  sending: [],
}));

export const startOver = (): void => useImport.setState(useImport.getInitialState(), true);

export const useIsBusy = (): boolean =>
  useImport(({ step }) => step === 'uploading' || step === 'applying');
