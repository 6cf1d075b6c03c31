import { SHEET_LIMITS, SHEET_TOO_LARGE } from '@fernhour/domain/ingest';
import { messageOf } from '../api/client';
import type { Files } from '../uploads/DropArea';
import { postSheet } from './api';
import { useImport, type Choice } from './importState';

export const SHEET_EXTENSIONS = ['.csv', '.tsv', '.xlsx'];

// Other spreadsheets count too, so that the server can say how to save them.
const isSheet = ({ name }: File) => /\.(csv|tsv|xls[xm]?|ods|numbers)$/i.test(name);

/** What macOS and Office leave lying in folders. */
const isLitter = ({ name }: File) => /^(\.|~\$)/.test(name);

let latestCheck = 0;

/** Changes the choice, and runs the dry run for it. */
export async function choose(change: Partial<Choice>): Promise<void> {
  const check = ++latestCheck;
  const choice = { ...useImport.getState(), ...change };
  useImport.setState({
    ...change,
    step: choice.sheet ? 'checking' : 'waiting',
    problem: undefined,
  });
  const outcome = await (choice.sheet ? postSheet(choice, true) : Promise.resolve(undefined)).then(
    (report) => ({ report }),
    (error: unknown) => ({ report: undefined, problem: messageOf(error) }),
  );
  if (check === latestCheck) useImport.setState({ ...outcome, step: 'waiting' });
}

const base64Of = (file: File) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split('base64,')[1] ?? '');
    reader.onerror = reject;
    reader.readAsDataURL(file);
  });

/** The sheet is read at once: a browser refuses to read a file that has been saved again since. */
export async function chooseSheet(file: File | undefined): Promise<void> {
  if (!file) return;
  if (file.size > SHEET_LIMITS.bytes) return useImport.setState({ problem: SHEET_TOO_LARGE });
  await base64Of(file).then(
    (base64) =>
      choose({
        sheet: { name: file.name, bytes: file.size, base64 },
        dateOrder: undefined,
        tab: undefined,
      }),
    () => useImport.setState({ problem: `${file.name} could not be read. Choose it again.` }),
  );
}

/** Adds files to the folder. A lone sheet among them is taken, unless it only lay in a folder and one is chosen. */
export function addFiles(files: Files): Promise<void> {
  const { folder, sheet } = useImport.getState();
  const entries = [...files].filter(([, file]) => !isLitter(file));
  useImport.setState({
    folder: new Map([...folder, ...entries.filter(([, file]) => !isSheet(file))]),
  });

  const [found, another] = entries.filter(
    ([path, file]) => isSheet(file) && (!sheet || path === file.name),
  );
  return found && !another ? chooseSheet(found[1]) : choose({});
}
