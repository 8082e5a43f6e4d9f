import { addBlock as storeBlock } from '@server/visibility/addBlock';
import type { TestServer } from './server';

/** Only the block itself: unlike the route, it leaves the pair's connection and invites standing. */
export function addBlock(server: TestServer, blocker: { id: string }, blocked: { id: string }) {
  return server.act((ctx) => storeBlock(ctx, blocker.id, blocked.id));
}
