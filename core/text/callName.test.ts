import fc from 'fast-check';
import { expect, test } from 'vitest';
import { callNames } from '.';

const accounts = (...names) => names.map((name) => ({ id: name, name }));

test.each([
  [
    ['Bruno Alves', 'Rui Neves'],
    ['Bruno', 'Rui'],
  ],
  [
    ['Bruno Alves', 'Bruno Costa', 'Rui Neves'],
    ['Bruno A.', 'Bruno C.', 'Rui'],
  ],
  [
    ['Bruno Alves', 'Bruno Antunes', 'Bruno Costa'],
    ['Bruno Alves', 'Bruno Antunes', 'Bruno C.'],
  ],
  [
    ['Inês Costa', 'ines Lima'],
    ['Inês C.', 'ines L.'],
  ],
  [
    ['Bruno', 'Bruno Costa'],
    ['Bruno', 'Bruno C.'],
  ],
])('%j are called %j', (names, called) => {
  expect(callNames(accounts(...names))).toEqual(called);
});

test('a name without an account stays whole, and a namesake across the net counts', () => {
  const guest = { id: null, name: 'Bruno from work' };
  expect(callNames([guest])).toEqual(['Bruno from work']);
  expect(callNames(accounts('Bruno Alves', 'Rui Neves'), [guest])).toEqual(['Bruno A.', 'Rui']);
});

test('people with different names are never called the same', () => {
  const words = fc.constantFrom('Ana', 'Bruno', 'Alves', 'A.', 'Costa');
  const name = fc.array(words, { minLength: 1, maxLength: 3 }).map((parts) => parts.join(' '));
  const person = fc
    .tuple(name, fc.boolean())
    .map(([own, isGuest]) => ({ id: isGuest ? null : own, name: own }));
  fc.assert(
    fc.property(fc.uniqueArray(person, { selector: (each) => each.name }), (people) => {
      expect(new Set(callNames(people)).size).toBe(people.length);
    }),
    { seed: 22, numRuns: 500 },
  );
});
