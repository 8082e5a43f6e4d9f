import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LONGEST_LIST, playersIn, readEntrants } from '..';

const SEEDED = [
  { name: 'Inês Simões', seed: 1 },
  { name: 'Seán O’Hara', seed: 2 },
  { name: 'Bo Li' },
];
const namesIn = (text) => readEntrants(text).entrants.map(({ name }) => name);

test.each([
  ['a clean file', 'name,seed\nInês Simões,1\nSeán O’Hara,2\nBo Li,\n'],
  [
    'Excel’s, with a title',
    '\uFEFFCup 2027;\r\n;\r\nNAME ; Seed\r\nInês Simões;1\r\nSeán O’Hara;2\r\nBo Li;\r\n;\r\n',
  ],
  ['a sheet, seed first', 'Seed\tPlayer\n1\tInês Simões\n2.0\tSeán O’Hara\n\tBo Li'],
  ['a sheet without its header', '1\tInês Simões\n2\tSeán O’Hara\n\tBo Li'],
  [
    'two columns for a name',
    'First name,Last name,Phone,Seed\nInês,Simões,912,1\nSeán,O’Hara,,2\nBo,Li,,-',
  ],
  [
    'a title that could be a heading, and a total',
    'Entrants\nName;Team;Seed\nInês Simões;CT;１\nSeán O’Hara;CT;2º\nBo Li;;\nTotal;;3',
  ],
  [
    'an unknown heading beside the seed',
    'Spieler,Seed\nInês Simões,1\nSeán O’Hara,2\nSpieler,Seed\nBo Li',
  ],
  ['seeds after some names', 'Inês Simões, 1\nSeán O’Hara, 2\nBo Li'],
  ['seeds in brackets', '[1] Inês Simões\nSeán O’Hara (2)\nBo Li'.normalize('NFD')],
])('%s gives the same three', (_, text) => {
  expect(readEntrants(text).entrants).toEqual(SEEDED);
});

test.each([
  '1. Inês Simões \n\n2. Seán O’Hara \n\n3. Bo Li \n',
  'Saturday 9h, who is in?\n1) Inês Simões ✅\n2 - Seán O’Hara\n3.\u2060 \u2060Bo Li 👍🏽\n4.',
  'Players:\n• Inês Simões\n- Seán O’Hara\n* Bo  Li',
  '1\tInês Simões\n2\tSeán O’Hara\n3\tBo Li',
])('the marks of a list are not seeds: %j', (text) => {
  expect(readEntrants(text).entrants).toEqual(SEEDED.map(({ name }) => ({ name })));
});

test.each(['Ana / Bo', 'Ana/Bo', '1. Ana & Bo', 'Player 1;Player 2\nAna;Bo'])(
  '%j is a pair',
  (text) => {
    expect(namesIn(text)).toEqual(['Ana / Bo']);
  },
);

test.each([
  ['Player 1\nPlayer 2\nTeam A', ['Player 1', 'Player 2', 'Team A']],
  ['"Ace" Lima\nBo Li', ['“Ace” Lima', 'Bo Li']],
])('nobody is lost from %j', (text, names) => {
  expect(namesIn(text)).toEqual(names);
});

test('markup, a formula and a quoted comma stay as they were typed', () => {
  expect(namesIn('<b>x</b>\n=1+1\n"Li, Bo"')).toEqual(['<b>x</b>', '=1+1', 'Li, Bo']);
});

test.each([
  ['Ana Lima\n\nana lima', 2, { line: 3, entrant: 1 }, /twice/],
  ['name,seed\nAna,1\nBo,1', 2, { line: 3, entrant: 1 }, /Seed 1 is taken/],
  ['name,seed\nAna,top', 1, { line: 2, entrant: 0 }, /isn’t a seed/],
  ['Ana, Bo, Cy', 1, { line: 1, entrant: 0 }, /“Bo, Cy” was left out/],
  ['Ana / Bo / Cy', 0, { line: 1 }, /more than two/],
  ['name,seed\n,3', 0, { line: 2 }, /no name/],
  ['x'.repeat(81), 0, { line: 1 }, /too long/],
  ['Ana\n'.repeat(257), 256, { line: 257 }, /at most 256/],
  ['x'.repeat(LONGEST_LIST + 1), 0, { line: 0 }, /too long/],
])('a doubtful line is pointed at (%#)', (text, kept, where, message) => {
  const { entrants, problems } = readEntrants(text);
  expect(entrants).toHaveLength(kept);
  expect(problems.at(-1)).toEqual({ ...where, message: expect.stringMatching(message) });
});

test('any text gives only names that can be saved', () => {
  const piece = fc.oneof(
    fc.constantFrom(...'\n\t,;"/\0 1', 'name', 'seed'),
    fc.string({ unit: 'grapheme' }),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 40 }), (pieces) => {
      for (const name of namesIn(pieces.join('')).flatMap(playersIn)) {
        expect(name).toMatch(/^[^\0\n]{1,80}$/);
      }
    }),
    { seed: 6, numRuns: 500 },
  );
});

test('a first line that stands apart is pointed at as a likely title', () => {
  expect(readEntrants('Saturday Open\n\nAna\nBo\nCy').problems).toEqual([
    { line: 1, entrant: 0, message: 'This may be the list’s title.' },
  ]);
  expect(readEntrants('Di\n\nAna\n\nBo\n\nCy').problems).toEqual([]);
});
