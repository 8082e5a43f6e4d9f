import { notices } from '@server/notices/tables';
import { eq } from 'drizzle-orm';
import { beforeEach } from 'vitest';
import { serverForFile } from '../serverForFile';

/** A server whose clock moves only when it is set, so that a test can stand on a boundary. */
export async function serverAt(start: string) {
  let now = new Date(start);
  const clock = { now: () => now, set: (instant: string | Date) => void (now = new Date(instant)) };
  const server = await serverForFile({ parts: { clock: clock.now } });
  beforeEach(() => clock.set(start));

  async function noticesOf({ id }: { id: string }) {
    const rows = await server.act(({ db }) =>
      db.select().from(notices).where(eq(notices.userId, id)).orderBy(notices.createdAt),
    );
    return rows.map(({ wording }) => wording);
  }
  return { ...server, clock, noticesOf };
}
