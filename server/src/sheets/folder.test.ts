import { mkdir, readFile, utimes, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../test/harness';
import { picture, tone } from '../../test/media';
import { addImporter } from '../../test/sheets';
import { contentItems } from '../catalogue/tables';
import { changes } from '../editor/tables';
import { sourcePath } from '../uploads/folders';
import { assets } from '../uploads/tables';
import { importCommand } from './command';

const server = await startTestServer();
const editor = await addImporter(server);
afterAll(() => server.stop());
beforeEach(async () => void (await editor.emptyLibrary()));

const all = (table) => server.db.select().from(table);
const recording = await tone(3);
const sheetFor = (media) => `title,type,duration,media\nSettle,Meditation,10:00,${media}`;
const folderOf = (paths, modifiedMs = 1) => ({
  files: paths.map((path) => ({
    path,
    fileName: basename(path),
    bytes: recording.length,
    modifiedMs,
  })),
});

test('a sheet waits for its files, and the item takes the media once it is ready', async () => {
  const apply = () =>
    editor.apply(sheetFor('settle.wav'), folderOf(['takes/settle.wav', 'takes/other.wav']));
  expect(await apply()).toMatchObject({
    applied: false,
    errors: [],
    files: [{ path: 'takes/settle.wav', kind: 'audio', uploaded: false }],
  });

  const id = await editor.upload('audio', recording, 'settle.wav', 1);
  expect((await apply()).applied).toBe(true);
  expect(await all(contentItems)).toMatchObject([
    { mediaId: null, pendingMediaId: id, durationSec: 600 },
  ]);

  await editor.process(id);
  expect(await all(contentItems)).toMatchObject([
    { mediaId: id, pendingMediaId: null, durationSec: 3 },
  ]);
  expect(await apply()).toMatchObject({ unchanged: 1, files: [{ uploaded: true }] });
  expect(await editor.apply(sheetFor('Settle'))).toMatchObject({ unchanged: 1, warnings: [] });
});

test('a newer file of the same name replaces the media once it is ready', async () => {
  const old = await editor.convert('audio', recording, 'settle.wav', 1);
  await editor.apply(sheetFor('settle.wav'), folderOf(['settle.wav']));
  const id = await editor.upload('audio', recording, 'settle.wav', 2);

  const report = await editor.apply(sheetFor('settle.wav'), folderOf(['settle.wav'], 2));
  expect(report.changes).toMatchObject([{ cells: [{ column: 'media' }] }]);
  expect(await all(contentItems)).toMatchObject([
    { mediaId: old.id, pendingMediaId: id, durationSec: 3 },
  ]);
});

test.each([
  ['CAFÉ.WAV', 'a/cafe\u0301.wav'],
  ['café', 'a/cafe\u0301.wav'],
  ['C:\\Takes\\café.wav', 'a/cafe\u0301.wav'],
  ['b/intro.mp3', 'all/b/intro.mp3'],
])('%s finds %s', async (cell, path) => {
  const folder = folderOf([
    'a/cafe\u0301.wav',
    'a/café.jpg',
    'all/ab/intro.mp3',
    'all/b/intro.mp3',
  ]);
  expect((await editor.dryRun(sheetFor(cell), folder)).files).toMatchObject([{ path }]);
});

test('a name that fits no file, or several, is an error', async () => {
  const errorFor = async (cell) =>
    (await editor.dryRun(sheetFor(cell), folderOf(['a/intro.mp3', 'b/intro.mp3']))).errors[0];
  expect(await errorFor('outro.mp3')).toMatchObject({
    row: 2,
    column: 'media',
    message: expect.stringContaining('No file is called'),
  });
  expect((await errorFor('intro.mp3')).message).toContain('a/intro.mp3 or b/intro.mp3');
});

const COURSE = 'title,type,media\nday1,Meditation,day1/take.wav\nday2,Meditation,day2/take.wav';

test('files of one name, size and date in different folders stay apart', async () => {
  const folder = join(server.env.MEDIA_DIR, 'course');
  for (const day of ['day1', 'day2']) {
    await mkdir(join(folder, day), { recursive: true });
    await writeFile(join(folder, day, 'take.wav'), day);
    await utimes(join(folder, day, 'take.wav'), 1, 1);
  }
  const sheet = join(folder, 'items.csv');
  const run = async (text) => {
    await writeFile(sheet, text);
    return (await importCommand(server.context, [sheet, '--media', folder])).text;
  };

  expect(await run(COURSE)).toContain('2 added');
  for (const { title, pendingMediaId } of await all(contentItems)) {
    expect(await readFile(sourcePath(server.env.MEDIA_DIR, pendingMediaId), 'utf8')).toBe(title);
  }
  expect(await run(await editor.download('items', 'export'))).toContain('2 unchanged');
});

test('a file does not stand in for a missing namesake from another folder', async () => {
  expect((await editor.dryRun(COURSE, folderOf(['course/day1/take.wav']))).errors).toMatchObject([
    { row: 3, column: 'media', message: expect.stringContaining('cannot both be') },
  ]);
});

test('a file that has failed is a warning, so that it does not hold up the rest', async () => {
  await editor.convert('audio', Buffer.alloc(recording.length), 'settle.wav', 1);
  expect(await editor.apply(sheetFor('settle.wav'), folderOf(['settle.wav']))).toMatchObject({
    applied: true,
    warnings: [{ row: 2, column: 'media', message: expect.stringContaining('damaged') }],
  });
});

test('a cover that has failed does not replace a good one', async () => {
  const good = await editor.convert('cover', await picture().png().toBuffer());
  await server.addItem({ coverId: good.id });
  await editor.convert('cover', recording, 'new.png', 1);
  const { warnings } = await editor.apply(
    'title,type,cover\nQuiet Morning,Meditation,new.png',
    folderOf(['new.png']),
  );
  expect(warnings).toHaveLength(1);
  expect(await all(contentItems)).toMatchObject([{ coverId: good.id }]);
});

test('the operator’s command makes a dry run, and then imports a sheet with its folder', async () => {
  const folder = join(server.env.MEDIA_DIR, 'desk');
  const sheet = join(folder, 'items.csv');
  await mkdir(join(folder, 'art'), { recursive: true });
  await writeFile(sheet, 'title,type,media,cover\nSettle,Meditation,settle,settle');
  await writeFile(join(folder, 'settle.wav'), recording);
  await picture().toFile(join(folder, 'art', 'settle.png'));
  const command = (...args) => importCommand(server.context, args);
  const saying = (text, ok) => ({ text: expect.stringContaining(text), ok });

  expect(await command(sheet)).toEqual(saying('Error in row 2, column media', false));
  expect(await command(sheet, '--date-order', 'ymd')).toEqual(saying('dmy or mdy', false));
  expect(await command(sheet, '--dryrun')).toEqual(saying('Unknown option', false));
  expect(await command(`${sheet}x`)).toEqual(saying('no such file', false));
  expect(await command(sheet, '--media', folder, '--dry-run')).toEqual(
    saying('1 to add, 0 to change, 0 unchanged, 2 files to copy', true),
  );
  expect(await all(assets)).toEqual([]);

  expect(await command(sheet, '--media', folder)).toEqual(saying('1 added', true));
  for (const { id } of await all(assets)) expect((await editor.process(id)).status).toBe('ready');
  expect(await all(contentItems)).toMatchObject([{ durationSec: 3, coverId: expect.any(String) }]);
  expect(await all(changes)).toMatchObject([{ via: 'operator' }]);
  expect(await command(sheet, '--media', folder)).toEqual(saying('1 unchanged', true));
});
