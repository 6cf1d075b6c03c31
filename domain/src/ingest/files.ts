import { byId } from '../lists';
import type { AssetKind } from '../vocabulary';
import { sizeProblem, sourceKeyOf, UPLOADS, type Asset } from './assets';
import { CellError, nameKey, quoted } from './cells/text';
import type { FolderFile, ImportReport } from './report';

export type KnownAsset = Pick<
  Asset,
  'id' | 'kind' | 'status' | 'fileName' | 'durationSec' | 'problem'
> & {
  sourceKey: string | null;
};

const pathKey = (path: string) =>
  `/${nameKey(path)
    .replaceAll('\\', '/')
    .replace(/^\.?\//, '')}`;
const baseKey = (path: string) => pathKey(path).split('/').at(-1) ?? '';
const folderKey = (path: string) => pathKey(path).split('/').slice(0, -1).join('/');
const endAlike = (a: string, b: string) => a.endsWith(b) || b.endsWith(a);

/** Looks files up by name, or by name without an extension that suits the kind. */
function indexByName<File extends { fileName: string }>(files: File[]) {
  const index = new Map<string, File[]>();
  for (const file of files) {
    const key = baseKey(file.fileName);
    if (!index.get(key)?.push(file)) index.set(key, [file]);
  }
  return (name: string, kind: AssetKind): File[] => {
    const key = baseKey(name);
    return (
      index.get(key) ?? UPLOADS[kind].extensions.flatMap((end) => index.get(`${key}.${end}`) ?? [])
    );
  };
}

/** Matches the file names in a sheet to the folder that came with it and to earlier uploads. */
export class FileMatcher {
  /** The names that neither the folder nor the library could supply. */
  readonly missing = new Set<string>();
  private readonly byId: Map<string, KnownAsset>;
  private readonly bySource: Map<string | null, KnownAsset>;
  private readonly inLibrary;
  private readonly inFolder;
  private readonly used = new Map<string, ImportReport['files'][number]>();
  /** What the sheet has called each file, by the file's path. */
  private readonly claims = new Map<string, string>();

  constructor(
    assets: KnownAsset[],
    folder: FolderFile[],
    private readonly newId: () => string,
  ) {
    const uploaded = assets.filter(({ status }) => status !== 'uploading');
    this.byId = byId(assets);
    this.bySource = new Map(assets.map((asset) => [asset.sourceKey, asset]));
    this.inLibrary = indexByName(uploaded);
    this.inFolder = indexByName(folder);
  }

  /** The folder's files that have been matched so far. */
  get matched(): ImportReport['files'] {
    return [...this.used.values()];
  }

  asset(id: string | null): KnownAsset | undefined {
    return id ? this.byId.get(id) : undefined;
  }

  /** The asset for a file in the folder. One that is yet to be uploaded gets a passing id. */
  fromFolder(name: string, kind: AssetKind): KnownAsset | undefined {
    const file = this.pickFile(name, kind);
    if (!file) return undefined;
    this.claim(file, name);
    const problem = sizeProblem(kind, file.bytes);
    if (problem) throw new CellError(`${file.fileName}: ${problem}`);

    const sourceKey = sourceKeyOf({ ...file, kind });
    const asset: KnownAsset = this.bySource.get(sourceKey) ?? {
      id: this.newId(),
      kind,
      sourceKey,
      fileName: file.fileName,
      status: 'uploading',
      durationSec: null,
      problem: null,
    };
    this.byId.set(asset.id, asset);
    this.bySource.set(sourceKey, asset);
    this.used.set(sourceKey, {
      path: file.path,
      fileName: file.fileName,
      kind,
      uploaded: asset.status !== 'uploading',
    });
    return asset;
  }

  /** An earlier upload of that name: the record's own if it is one, or else the only one. */
  fromLibrary(name: string, kind: AssetKind, currentId: string | null): KnownAsset {
    const named = this.inLibrary(name, kind).filter((asset) => asset.kind === kind);
    const found = named.length === 1 ? named[0] : named.find(({ id }) => id === currentId);
    if (found) return found;
    this.missing.add(pathKey(name));
    const count = named.length ? 'Several earlier uploads are' : 'No file is';
    throw new CellError(`${count} called ${quoted(name)}. Add the folder that holds it`);
  }

  /** Names in different folders mean different files, though only one of them may be here. */
  private claim({ path }: FolderFile, name: string): void {
    const earlier = this.claims.get(path) ?? name;
    if (!endAlike(folderKey(earlier), folderKey(name))) {
      throw new CellError(
        `${quoted(earlier)} and ${quoted(name)} cannot both be ${path}. Add the missing file`,
      );
    }
    if (folderKey(name)) this.claims.set(path, name);
  }

  private pickFile(name: string, kind: AssetKind): FolderFile | undefined {
    const named = this.inFolder(name, kind);
    if (named.length < 2) return named[0];
    const wanted = pathKey(name);
    const [file, rival] = named.filter(({ path }) => endAlike(pathKey(path), wanted));
    // Namesakes from one archive can agree in size and date too, so each is known by its path.
    if (file && !rival) return { ...file, fileName: name };
    const paths = named.slice(0, 3).map(({ path }) => path);
    throw new CellError(`${quoted(name)} could be ${paths.join(' or ')}. Write the one you mean`);
  }
}
