import { blocks } from '@server/visibility/tables';
import type { TestServer } from './server';

/** Only the block itself: unlike the route, it leaves the pair's connection and invites standing. */
export function addBlock(server: TestServer, blocker: { id: string }, blocked: { id: string }) {
  return server.act(({ db, now }) =>
    db.insert(blocks).values({ blockerId: blocker.id, blockedId: blocked.id, createdAt: now }),
  );
}
