import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LONGEST_LIST, playersIn, readEntrants } from '..';

const SEEDED = [
  { name: 'Inês Simões', seed: 1 },
  { name: 'Seán O’Hara', seed: 2 },
  { name: 'Bo Li' },
];
const namesIn = (text, ...rest) => readEntrants(text, ...rest).entrants.map(({ name }) => name);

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

test('markup and a formula stay as they were typed', () => {
  expect(namesIn('<b>x</b>\n=1+1')).toEqual(['<b>x</b>', '=1+1']);
});

test.each([
  ['Ana Lima\n\nana lima', 2, { line: 3, entrant: 1 }, /twice/],
  ['name,seed\nAna,1\nBo,1', 2, { line: 3, entrant: 1 }, /Seed 1 is taken/],
  ['name,seed\nAna,top', 1, { line: 2, entrant: 0 }, /isn’t a seed/],
  ['Ana, Bo, Cy\nDi', 2, { line: 1, entrant: 0 }, /“Bo, Cy” was left out/],
  ['Sunday\nLi, Bo\nGil, Eva', 3, { line: 1, entrant: 0 }, /title/],
  ['Ana (maybe)', 1, { line: 1, entrant: 0 }, /“maybe” was left out/],
  ['Bo Li 4', 1, { line: 1, entrant: 0 }, /“4” was left out/],
  ['Ana and Bo', 1, { line: 1, entrant: 0 }, /two people/],
  ['Ana\nGrupo B', 2, { line: 2, entrant: 1 }, /may not be a name/],
  ['Ana + partner', 1, { line: 1, entrant: 0 }, /may not be a name/],
  ['Autumn Cup\nAna', 2, { line: 1, entrant: 0 }, /may not be a name/],
  ['1. Ana\n2. Bo\nReserves:\n1. Cy', 3, { line: 4, entrant: 2 }, /waiting list/],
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

test.each([
  'Prénom;Nom;Licence\nInês;Simões;4410217K\nPiet;van Dam;5120334B',
  'Vorname\tName\tJahrgang\nInês\tSimões\t1990\nPiet\tvan Dam\t1984',
  'Cognome,Nome,Circolo\nSimões,Inês,Eur\nvan Dam,Piet,Parioli',
  'Nombre y apellidos;Teléfono\nInês Simões;612 000 111\nPiet van Dam;',
  'Full name,First name,Emergency contact name\nInês Simões,Inês,Rui\nPiet van Dam,Piet,Eva',
  'Name,Club\n"Simões, Inês",Foz\n"van Dam, Piet",Foz',
  '1. Simões, Inês\n2. van Dam, Piet - paid',
  'Inês Simões, Piet van Dam',
  'Title,First,Last\nMs,Inês,Simões\nMr,Piet,van Dam',
  'Vereinsname;Spielername\nTC Rot;Inês Simões\nSV Au;Piet van Dam',
  'Nome do responsável,Nome do aluno\nDi Sá,Inês Simões\nEva Gil,Piet van Dam',
  'Inês Simões NC - R$ 50\nPiet van Dam 12,50€',
  'Inês Simões 3,5\nPiet van Dam (level 4) paid',
  'Inês Simões\t+351 912 000 111\tyes\nPiet van Dam\tpiet@example.org\tno',
])('singles are read without a doubt from %j', (text) => {
  expect(readEntrants(text, 'singles')).toMatchObject({
    entrants: [{ name: 'Inês Simões' }, { name: 'Piet van Dam' }],
    problems: [],
  });
});

test.each([
  'Timestamp,What is your name?,Who is your partner?,Partner’s phone\n2/3/2027,Bo Li,Eva Gil,912000111',
  'Marca temporal,Nombre completo,Nombre de tu pareja\n2/3/2027,Bo Li,Eva Gil',
  'Nome e cognome;Nome del compagno;Email del compagno\nBo Li;Eva Gil;eva@example.org',
  'Team name,Player 1 first name,Player 1 last name,Player 2 first name,Player 2 last name\nAces,Bo,Li,Eva,Gil',
  'Name;Vorname;Name;Vorname\nLi;Bo;Gil;Eva',
  'Dupla;Categoria\nBo Li e Eva Gil;B',
  'Pair 1\tBo Li\tEva Gil',
  'Dupla 4 - Bo Li y Eva Gil',
  'Li, Bo / Gil, Eva',
  'Bo Li 912000111 - Eva Gil - pago',
  '3) Bo Li, Eva Gil',
  'Bo Li w/ Eva Gil',
  'Bo Li u. Eva Gil',
  'Nombre 1;Apellido 1;Nombre 2;Apellido 2\nBo;Li;Eva;Gil',
])('a pair is read without a doubt from %j', (text) => {
  expect(readEntrants(text, 'doubles')).toMatchObject({
    entrants: [{ name: 'Bo Li / Eva Gil' }],
    problems: [],
  });
});

test.each([
  ['Eva Sousa e Melo', 'singles', ['Eva Sousa e Melo']],
  ['Eva Sousa e Melo - Bo Li', 'doubles', ['Eva Sousa e Melo / Bo Li']],
  ['Playing: Bo, Cy, Di and Ed', 'singles', ['Bo', 'Cy', 'Di', 'Ed']],
  ['Nombre;Apellido 1;Apellido 2\nEva;Ruiz;Gil', 'singles', ['Eva Ruiz Gil']],
  [
    'Nombre;Apellido 1;Apellido 2;Compañero\nEva;Ruiz;Gil;Bo Li',
    'doubles',
    ['Eva Ruiz Gil / Bo Li'],
  ],
  ['Smith, J\nJones, T.', 'singles', ['J Smith', 'T. Jones']],
  ['Eva Gil - CT Porto', 'doubles', ['Eva Gil']],
  ['[09/01/27, 10:11] Eva Gil: me too', 'singles', ['Eva Gil']],
  ['Bo/Cy, Di/Ed', 'doubles', ['Bo / Cy', 'Di / Ed']],
  ['Ruiz Gil, Eva\nLi, Bo', 'singles', ['Eva Ruiz Gil', 'Bo Li']],
  ['Gary Player;Tennis Club Foz\nEva Teles;CT Sul', 'singles', ['Gary Player', 'Eva Teles']],
])('%j in %s is %j', (text, discipline, names) => {
  expect(namesIn(text, discipline)).toEqual(names);
});

test.each([
  ['Nazwisko;Imię\nKowalski;Jan', 'singles', 1, { name: 1, surname: 0 }, 'Jan Kowalski'],
  ['Zawodnik;Numer\nJan Kowalski;600100200', 'singles', 1, { name: 0 }, 'Jan Kowalski'],
  ['Name;Achternaam\nPiet;van Dam', 'singles', 1, { name: 0, surname: 1 }, 'Piet van Dam'],
  ['Ana, Porto', 'singles', 0, { name: 0 }, 'Ana'],
  ['Lima, Ana', 'doubles', 0, { name: 1, surname: 0 }, 'Ana Lima'],
  ['Meier;Jana', 'doubles', 0, { name: 1, surname: 0 }, 'Jana Meier'],
  ['Ana Lima, Porto', 'doubles', 0, { name: 0 }, 'Ana Lima'],
  ['Nome,Apelido\nJoão da Silva,Juca', 'singles', 1, { name: 0 }, 'João da Silva'],
  ['Smith;J', 'singles', 0, { name: 1, surname: 0 }, 'J Smith'],
  ['Aces,Bo,Eva', 'doubles', 0, { name: 1, partner: 2 }, 'Bo / Eva'],
])(
  'the columns of %j are unclear until they are picked',
  (text, kind, headerLine, columns, name) => {
    expect(readEntrants(text, kind).sheet.isUnclear).toBe(true);
    expect(readEntrants(text, kind, { headerLine, columns })).toMatchObject({
      entrants: [{ name }],
      problems: [],
    });
  },
);

test('a guessed comma is quoted, and picking its meaning leaves the other lines alone', () => {
  const text = 'Who is in?\n1. Bo Li\n2. Ana, Porto\n3. Eva Gil (2)';
  expect(readEntrants(text, 'singles').problems[0].message).toMatch(
    '“2. Ana, Porto” was read as “Porto Ana”',
  );
  expect(readEntrants(text, 'singles', { headerLine: 0, columns: { name: 0 } }).entrants).toEqual([
    { name: 'Bo Li' },
    { name: 'Ana' },
    { name: 'Eva Gil', seed: 2 },
  ]);
});

test('in doubles, one word after a whole name and a dash is pointed at', () => {
  expect(readEntrants('Ana Lima - Porto\nBo - Cy', 'doubles').problems).toEqual([
    { line: 1, entrant: 0, message: 'This may be one player and a remark.' },
  ]);
});

test('no part of a phone number reaches a name, however it is written or placed', () => {
  const shapes = [
    '#########',
    '+351 ### ### ###',
    '(##) #####-####',
    '##.##.##.##.##',
    '#### / #######',
    '+44 (0)## #### ####',
    '###‑####',
  ];
  const places = [
    'Bo Li *',
    '* Bo Li',
    '1. Bo Li - tel: *',
    'Bo Li (*)',
    'Bo Li*',
    'Bo Li, *',
    'Name;Club\nBo Li *;Foz',
  ];
  const digits = fc.infiniteStream(fc.nat(9));
  fc.assert(
    fc.property(
      fc.constantFrom(...shapes),
      fc.constantFrom(...places),
      digits,
      (shape, place, next) => {
        const text = place.replace(
          '*',
          shape.replace(/#/g, () => next.next().value),
        );
        expect(readEntrants(text, 'singles').entrants).toEqual([{ name: 'Bo Li' }]);
      },
    ),
    { seed: 6, numRuns: 400 },
  );
});
