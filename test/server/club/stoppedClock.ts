import { loadViewer } from '@server/accounts/viewer';
import { listNotices } from '@server/notices/read';
import { beforeEach } from 'vitest';
import { serverForFile } from '../serverForFile';

/** A server whose clock moves only when it is set, so that a test can stand on a boundary. */
export async function serverAt(start: string) {
  let now = new Date(start);
  const clock = { now: () => now, set: (instant: string | Date) => void (now = new Date(instant)) };
  const server = await serverForFile({ parts: { clock: clock.now } });
  beforeEach(() => clock.set(start));

  async function noticesOf({ id }: { id: string }) {
    const { items } = await server.act(async (ctx) => listNotices(ctx, await loadViewer(ctx, id)));
    return items.map(({ wording }) => wording).reverse();
  }
  return { ...server, clock, noticesOf };
}
