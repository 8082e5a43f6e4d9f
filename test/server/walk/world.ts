import type { Access } from '@core/api/access';
import type { Endpoint } from '@core/api/endpoint';
import { revokeYouth } from '@server/guardians/consent';
import { suspendAccount } from '@server/moderation/standing';
import { deleteAccount } from '@server/privacy/deletion';
import { blocks } from '@server/visibility/tables';
import { addOperator } from '../../support/operators';
import type { TestServer, TestUser } from '../../support/server';

export const SIGNED_OUT = ['nobody', 'revokedYouth', 'deleted'];

/** The people whose things the walk asks for, and the outsiders who ask. */
export async function buildWorld(server: TestServer) {
  const guardian = await server.addUser({ name: 'Gil Otherparent', age: 44 });
  const world = {
    server,
    /** Two adults who own and share things. */
    owner: await server.addUser({ name: 'Olivia Owner', age: 41 }),
    partner: await server.addUser({ name: 'Paulo Partner', age: 42 }),
    /** Two approved youths who do the same. */
    child: await server.addYouth({ name: 'Childname Youthson', age: 14 }),
    childFriend: await server.addYouth({ name: 'Friendname Youthson', age: 13 }),
    /** The outside guardian's own child, who does nothing. */
    ward: await server.addUser({ name: 'Wardname Youthson', age: 17, guardian }),
    operator: await addOperator(server),
    outsiders: {
      nobody: server.nobody,
      adult: await server.addUser({ name: 'Sam Stranger', age: 43 }),
      youth: await server.addYouth({ name: 'Othername Youthson' }),
      guardian,
      blocked: await server.addUser({ name: 'Bea Blocked', age: 45 }),
      pendingYouth: await server.addUser({ name: 'Pendingname Youthson', age: 16 }),
      suspended: await server.addUser({ name: 'Suspendedname Adult', age: 46 }),
      revokedYouth: await server.addYouth({ name: 'Revokedname Youthson', age: 17 }),
      deleted: await server.addUser({ name: 'Deletedname Adult', age: 47 }),
    },
  };
  const { blocked, suspended, revokedYouth, deleted } = world.outsiders;
  await server.act(async (ctx) => {
    await ctx.db
      .insert(blocks)
      .values({ blockerId: world.owner.id, blockedId: blocked.id, createdAt: ctx.now });
    await suspendAccount(ctx, world.operator, suspended.id, 'Spam');
    await revokeYouth(ctx, revokedYouth.guardian, revokedYouth.id);
    await deleteAccount(ctx, deleted.id);
  });
  return world;
}

export type World = Awaited<ReturnType<typeof buildWorld>>;

/** What one route must answer to outsiders. */
export interface Expectation {
  route: Endpoint;
  /** Stated again here on purpose: it settles what those without a sign-in or good standing get. */
  access: Access;
  /** A valid request, aimed at something of the owner's or the child's. */
  input?: object | ((caller: TestUser) => object);
  /** The status for an unrelated adult player who is no member, and for an unrelated approved youth. */
  adult: number;
  youth: number;
  /** For another child's guardian; the adult's status unless given. */
  guardian?: number;
  /**
   * For an adult whom the owner has blocked. A request that holds the owner's id must find nothing,
   * and no answer may hold that id, unless this is 200: a block doesn't touch results or reports.
   */
  blocked?: number;
  /** On a `public` or `account` route, for all the others; the adult's status unless given. */
  others?: number;
}

export type AreaWalk = (world: World) => Promise<Expectation[]>;
