import { QueryObserver } from '@tanstack/react-query';
import { expect, test, vi } from 'vitest';
import { queryClient } from '@/services/api/cache';
import { reloader } from '@/services/live/reloader';

vi.mock('@/services/storage/deviceStorage', () => ({ deviceStorage: undefined }));
vi.mock('@/services/device/buildConfig', () => ({ buildConfig: {} }));

test.each([
  ['once, during the first load', 1, 100],
  ['in a burst', 5, 10],
  ['steadily, faster than the server answers', 50, 300],
])('a screen ends on the latest when news comes %s', async (name, times, gapMs) => {
  vi.useFakeTimers();
  let latest = 0;
  const shown = new Set();
  const slowRead = () => new Promise((resolve) => setTimeout(resolve, 1000, latest));
  new QueryObserver(queryClient, { queryKey: [name], queryFn: slowRead }).subscribe(({ data }) =>
    shown.add(data),
  );

  const onNews = reloader({ queryKey: [name] });
  while (latest < times) {
    await vi.advanceTimersByTimeAsync(gapMs);
    latest++;
    onNews();
  }
  await vi.advanceTimersByTimeAsync(3000);
  expect([...shown].at(-1)).toBe(times);
  expect(shown.size).toBeGreaterThan((times * gapMs) / 2000);
  vi.useRealTimers();
});
