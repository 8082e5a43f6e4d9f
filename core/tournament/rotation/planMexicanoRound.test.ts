import { expect, test } from 'vitest';
import { planMexicanoRound } from '.';

const written = (matches) => matches.map(({ a, b }) => `${a.join('')}-${b.join('')}`).join(' ');

test('each four of the table play 1 and 4 against 2 and 3, and the lowest sit out', () => {
  expect(written(planMexicanoRound([...'ABCDEFGHIJ'], 3))).toBe('AD-BC EH-FG');
});

test('those who sat out play next, at their place in the table', () => {
  const first = { matches: planMexicanoRound([...'ABCDEFGHIJ'], 2), sittingOut: [...'IJ'] };
  expect(written(planMexicanoRound([...'HGFEDCBAIJ'], 2, [first]))).toBe('HE-GF DJ-CI');
});

test('eight on one court are mixed by the table once all have played', () => {
  const played = [
    { matches: [{ a: [...'AD'], b: [...'BC'] }], sittingOut: [...'EFGH'] },
    { matches: [{ a: [...'EH'], b: [...'FG'] }], sittingOut: [...'ABCD'] },
  ];
  expect(written(planMexicanoRound([...'ADEHFGBC'], 1, played))).toBe('AH-DE');
});
