import { entriesApi } from '@core/api/tournamentEntries';
import { readEntrants } from '@core/tournament';
import { zipSync } from 'fflate';
import { encode } from 'iconv-lite';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { workbook } from '../../support/workbook';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const organiser = await server.addUser();

const readFile = (bytes, by = organiser) =>
  by.call(entriesApi.readFile, { body: { base64: Buffer.from(bytes).toString('base64') } });

test.each(['utf-8', 'windows-1252', 'utf-16'])(
  'a file in %s keeps its accents',
  async (encoding) => {
    const { text } = await readFile(
      encode('Name;Seed\r\nInês Simões;1\r\nJürgen Weiß;\r\n', encoding),
    );
    expect(readEntrants(text).entrants).toEqual([
      { name: 'Inês Simões', seed: 1 },
      { name: 'Jürgen Weiß' },
    ]);
  },
);

test('a file that isn’t text is refused with what to do', async () => {
  await expect(readFile(readFileSync('assets/favicon.png'))).rejects.toThrow('Save it as CSV');
});

test('a workbook gives each sheet that holds anything', async () => {
  const rows = [
    ['Prénom', 'Nom', 'Téléphone', 'Seed'],
    ['Inês', 'Simões', 912000111, 2],
    [],
    ['Bo', 'Li'],
  ];
  const { text, sheets } = await readFile(workbook({ Blank: [], Women: rows, Men: [['Cy']] }));
  expect(sheets.map(({ name }) => name)).toEqual(['Women', 'Men']);
  expect(readEntrants(text, 'singles').entrants).toEqual([
    { name: 'Inês Simões', seed: 2 },
    { name: 'Bo Li' },
  ]);
});

test('an empty last row that only has a height is no obstacle', async () => {
  const rows = '<row r="1"><c r="C1"><v>7</v></c></row><row r="1048576" ht="12.8"/>';
  expect((await readFile(workbook({ List: rows }))).text).toBe('\t\t7');
});

test.each([
  ['unpacks to too much', workbook({ List: [['a'.repeat(11_000_000)]] }), 'too_large'],
  [
    'has one cell far out',
    workbook({ List: '<row r="90000"><c r="XFD90000"><v>1</v></c></row>' }),
    'too_large',
  ],
  ['holds too much text', workbook({ List: [['a'.repeat(3_000_000)]] }), 'too_large'],
  ['has broken XML', workbook({ List: '<row r="1"><c r="A1"></row>' }), 'invalid'],
  ['is another kind of archive', zipSync({ 'content.xml': Buffer.from('<a/>') }), 'invalid'],
  ['is cut off', workbook({ List: [['Bo']] }).subarray(0, 200), 'invalid'],
])('a workbook that %s is refused', async (_, bytes, code) => {
  await expect(readFile(bytes)).rejects.toMatchObject({
    code,
    reason: expect.stringMatching(/paste/),
  });
});

test('one account has 30 files read in an hour, refused ones included', async () => {
  const eager = await server.addUser();
  for (let sent = 0; sent < 30; sent++) {
    await expect(readFile('Bo\n'.repeat(110_000), eager)).rejects.toMatchObject({
      code: 'too_large',
    });
  }
  await expect(readFile('Bo', eager)).rejects.toMatchObject({ code: 'too_many' });
  expect((await readFile('Bo')).text).toBe('Bo');
});
