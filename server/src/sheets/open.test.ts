import { SHEET_LIMITS } from '@fernhour/domain/ingest';
import { stringify } from 'csv-stringify/sync';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { afterAll, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { startTestServer } from '../../test/harness';
import { addImporter } from '../../test/sheets';

const server = await startTestServer();
const editor = await addImporter(server);
afterAll(() => server.stop());

const HEADER = ['title', 'type', 'description', 'duration', 'equipment', 'free'];
const ROWS = [
  ['Açaí Power', 'workout', 'Lift, rest; say "again".\nThen stretch.', '25:00', '', 'yes'],
  ['Loosen', 'warmup', '', '5:30', 'Mat, Band', 'no'],
];
const CLEAN = stringify([HEADER, ...ROWS]);

const workbook = (content) => writeWorkbook(content).toBuffer();
const hours = (count, format = '[h]:mm') => ({ value: count / 24, type: Number, format });
const typedInExcel = (first, second) =>
  workbook([HEADER, ROWS[0].with(3, first).with(5, true), ROWS[1].with(3, second).with(5, false)]);

async function reading(sheet, options) {
  const { errors, changes } = await editor.dryRun(await sheet, options);
  return { errors, cells: changes?.map(({ cells }) => cells) };
}

test.each(
  Object.entries({
    'a byte-order mark': `\ufeff${CLEAN}`,
    'a byte-order mark and every cell quoted': stringify([HEADER, ...ROWS], {
      bom: true,
      quoted: true,
    }),
    semicolons: stringify([HEADER, ...ROWS], { delimiter: ';' }),
    tabs: stringify([HEADER, ...ROWS], { delimiter: '\t' }),
    'Windows line ends': CLEAN.replaceAll('\n', '\r\n'),
    'capitals and spaces in the header': stringify([
      HEADER.map((name) => ` ${name.toUpperCase()} `),
      ...ROWS,
    ]),
    'a title and empty rows': stringify(
      [['Spring, final'], [], HEADER, ROWS[0], ['', '', ''], ROWS[1], []],
      { delimiter: ';' },
    ),
    'a repeated header': stringify([HEADER, ROWS[0], HEADER, ROWS[1]]),
    'columns in another order': stringify([HEADER, ...ROWS].map((row) => row.toReversed())),
    'people’s spellings': stringify([
      HEADER,
      ['Açaí Power'.normalize('NFD'), 'Workouts', ROWS[0][2], '25 min', 'None', 'TRUE'],
      ['Loosen', 'Warm-up', '', '5,5 minutes', 'Mat; Band', ''],
    ]),
    'seconds under durationSec': stringify([
      HEADER.with(3, 'durationSec'),
      ROWS[0].with(3, 1500),
      ROWS[1].with(3, 330),
    ]),
    'a workbook': workbook([['Spring'], HEADER, ...ROWS]),
    'times that Excel took for hours': typedInExcel(hours(25), hours(5.5)),
    'true times in Excel': typedInExcel(hours(25 / 60, 'mm:ss'), hours(5.5 / 60, 'h:mm:ss')),
  }),
)('a sheet with %s reads the same as a clean one', async (_name, sheet) => {
  const clean = await reading(CLEAN);
  expect(clean.cells).toHaveLength(2);
  expect(await reading(sheet)).toEqual(clean);
});

test('unknown columns are reported', async () => {
  const { notes } = await editor.dryRun(',title,Colour,type\n1,Rain,grey,sound');
  expect(notes).toEqual(['2 unknown columns left out: the unnamed column 1, “Colour”.']);
});

test('a workbook’s other tabs are named, and can be chosen', async () => {
  const date = { value: new Date('2027-01-02'), type: Date, format: 'dd/mm/yyyy' };
  const sheet = await workbook([
    { sheet: 'Read me', data: [['Ask Noor first']] },
    { sheet: 'Videos', data: [HEADER, ...ROWS] },
    {
      sheet: 'Mornings',
      data: [
        ['Date', 'Affirmation'],
        [date, 'I begin.'],
      ],
    },
  ]);
  expect(await editor.dryRun(sheet)).toMatchObject({
    kind: 'items',
    tabs: ['Videos', 'Mornings'],
    notes: [expect.stringContaining('“Mornings”')],
  });
  expect(await editor.dryRun(sheet, { tab: 'Mornings' })).toMatchObject({
    kind: 'affirmations',
    changes: [{ title: '2027-01-02' }],
  });
});

async function doctored(change) {
  const parts = unzipSync(await workbook([HEADER, ...ROWS]));
  const name = 'xl/worksheets/sheet1.xml';
  return Buffer.from(
    zipSync({ ...parts, [name]: strToU8(change(strFromU8(parts[name]))) }, { level: 1 }),
  );
}

test('a failed formula is an error, not text or an empty cell', async () => {
  const excel = doctored((xml) =>
    xml.replace(/<c r="E3".*?<\/c>/, '<c r="E3" t="e"><v>#REF!</v></c>'),
  );
  for (const sheet of [excel, CLEAN.replace('Mat, Band', '#REF!')]) {
    expect((await reading(sheet)).errors).toEqual([
      { row: 3, column: 'equipment', message: expect.stringContaining('#REF!') },
    ]);
  }
});

test.each([
  ['in a Windows code page', () => Buffer.from(CLEAN, 'latin1'), /not UTF-8/],
  ['in UTF-16', () => Buffer.from(`\ufeff${CLEAN}`, 'utf16le'), /not UTF-8/],
  ['that is empty', () => '', /No header row/],
  ['without a header', () => stringify(ROWS), /No header row/],
  ['without a key column', () => 'title,duration,trainer\nRain,5:00,', /needs a “type” column/],
  ['of no clear kind', () => 'title,free\nRain,yes', /items or of recipes/],
  ['with a column twice', () => 'title,type,Title\nRain,sound,Wind', /“title” and “Title”/],
  [
    'with an unclosed quote',
    () => 'title,type\n"Rain,sound\n"Wind",sound',
    /Row 2 has a stray quot/,
  ],
  [
    'of too many rows',
    () => `title,type${'\na,b'.repeat(SHEET_LIMITS.rows + 1)}`,
    /up to 10000 rows/,
  ],
  ['of too many bytes', () => Buffer.alloc(SHEET_LIMITS.bytes + 1), /up to 10 MB/],
  ['that broke off', async () => (await workbook([HEADER])).subarray(0, 900), /damaged/],
  [
    'that unpacks too far',
    () => doctored((xml) => xml.padEnd(SHEET_LIMITS.unpackedBytes)),
    /unpacks to more/,
  ],
  ['with a far-off cell', () => doctored((xml) => xml.replace('"F3"', '"XFD3"')), /past column AZ/],
])('a sheet %s is refused with the cause', async (_name, make, message) => {
  const reply = await editor.post(await make());
  expect(reply.json().message).toMatch(message);
  expect(reply.statusCode).toBe(400);
});
