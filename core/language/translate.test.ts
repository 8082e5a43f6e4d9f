import { afterAll, expect, test } from 'vitest';
import { z } from 'zod';
import { addCatalogue, listAll, readLocaleFrom, t, tError, translatedTable } from '.';

let locale = 'en-GB';
readLocaleFrom(() => locale);
afterAll(() => void (locale = 'en-GB'));

const BALLS = '{count, plural, one {# ball} other {# balls}} for {name}';
addCatalogue('pt', {
  [BALLS]: '{count, plural, one {# bola} other {# bolas}} para {name}',
  'test::Net': 'Rede',
});

test.each([
  ['en-US', 1, '1 ball for Ana'],
  ['de-DE', 2, '2 balls for Ana'],
  ['pt-BR', 0, '0 bolas para Ana'],
  ['pt-BR', 12_000, '12.000 bolas para Ana'],
  ['pt-PT', 1, '1 bola para Ana'],
])('in %s, %i reads “%s”', (tag, count, text) => {
  locale = tag;
  expect(t(BALLS, { count, name: 'Ana' })).toBe(text);
});

test('a value stays text, whatever it looks like', () => {
  locale = 'en-GB';
  const name = "<b>{count}</b> '#' \\u0041";
  expect(t(BALLS, { count: 1, name })).toBe(`1 ball for ${name}`);
});

test('tables and rules that were made earlier follow the language', () => {
  locale = 'en-GB';
  const table = translatedTable(() => ({ net: t('test::Net') }));
  const rule = z.string(tError('test::Net'));
  const read = () => [...Object.values(table), rule.safeParse(1).error!.issues[0].message];
  expect(read()).toEqual(['Net', 'Net']);
  locale = 'pt-BR';
  expect(read()).toEqual(['Rede', 'Rede']);
});

test('a table that was read before its texts came has them afterwards', () => {
  locale = 'pt-BR';
  const table = translatedTable(() => ({ lob: t('test::Lob') }));
  expect(table.lob).toBe('Lob');
  addCatalogue('pt', { 'test::Lob': 'Balão' });
  expect(table.lob).toBe('Balão');
});

test('names are listed as people say them', () => {
  locale = 'en-GB';
  expect([['A'], ['A', 'B'], ['A', 'B', 'C']].map(listAll)).toEqual(['A', 'A and B', 'A, B and C']);
});
