import { getDataExport } from '@api/dataExport';
import { saveJsonFile } from '@helper/saveFile';

export const downloadMyData = async (): Promise<void> =>
  saveJsonFile('fernhour-data.json', await getDataExport());
