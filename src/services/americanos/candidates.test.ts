import { expect, test } from 'vitest';
import { listCandidates } from './candidates';

const ana = { id: 'ana', name: 'Ána Silva', photoId: null };
const listed = (...names) =>
  listCandidates(
    [ana],
    names.map((name) => ({ name })),
  );

test.each(['ana', 'Ana Silva', 'Ana S.'])('a list that names me as "%s" has me once', (name) => {
  expect(listed('Rui', name)).toMatchObject([{ userId: 'ana' }, { name: 'Rui', userId: null }]);
});

test('a second Ana is someone else, and namesakes can be told apart', () => {
  const all = listed('Ana', 'Ana', 'Ana Costa', 'Rui', 'Rui');
  expect(all.map(({ name }) => name)).toEqual(['Ána Silva', 'Ana', 'Ana Costa', 'Rui', 'Rui']);
  expect(new Set(all.map(({ key }) => key)).size).toBe(5);
});
