import { expect, test, vi } from 'vitest';
import { mergeByDay } from './mergeByDay';

const list = (items, more = {}) => ({ items, error: null, refetch: vi.fn(), ...more });
const merge = (...lists) => mergeByDay(lists, (day) => `2030-01-0${day}`);

test('whole lists are merged, the latest first', () => {
  expect(merge(list([9, 5, 1]), list([7, 2]))).toMatchObject({
    items: [9, 7, 5, 2, 1],
    loadMore: undefined,
  });
});

test('nothing shows below a page that is still to come, and that page loads next', () => {
  const [first, second] = [vi.fn(), vi.fn()];
  const merged = merge(list([9, 2], { loadMore: first }), list([7, 5], { loadMore: second }));
  expect(merged.items).toEqual([9, 7, 5]);
  expect(merged.loadMore).toBe(second);
});

test('it waits for a list that is loading, and not for one that has failed', () => {
  const failed = list(undefined, { error: new Error('offline') });
  expect(merge(list([9]), list(undefined)).items).toBeUndefined();
  expect(merge(list([9]), failed).items).toEqual([9]);
  expect(merge(failed, failed)).toMatchObject({ items: undefined, error: failed.error });
});
