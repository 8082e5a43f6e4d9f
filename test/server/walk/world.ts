import { revokeYouth } from '@server/accounts/guardianship';
import type { Endpoint } from '@core/api/endpoint';
import type { Access } from '@core/api/access';
import type { TestServer, TestUser } from '../../support/server';

/** The people whose things the walk asks for, and the outsiders who ask. */
export async function buildWorld(server: TestServer) {
  const revoked = await server.addYouth({ name: 'Revokedname Youthson', age: 17 });
  await server.act((ctx) => revokeYouth(ctx, revoked.guardian, revoked.id));
  return {
    server,
    /** Two adults who own and share things. */
    owner: await server.addUser({ name: 'Olivia Owner', age: 41 }),
    partner: await server.addUser({ name: 'Paulo Partner', age: 42 }),
    /** Two approved youths who do the same. */
    child: await server.addYouth({ name: 'Childname Youthson', age: 14 }),
    childFriend: await server.addYouth({ name: 'Friendname Youthson', age: 13 }),
    outsiders: {
      nobody: server.nobody,
      adult: await server.addUser({ name: 'Sam Stranger', age: 43 }),
      youth: await server.addYouth({ name: 'Othername Youthson' }),
      pendingYouth: await server.addUser({ name: 'Pendingname Youthson', age: 16 }),
      revokedYouth: revoked,
    },
  };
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
  /** On a `public` or `account` route, for all the others; the adult's status unless given. */
  others?: number;
}

export type AreaWalk = (world: World) => Promise<Expectation[]>;
