/** Walks every route that the server lists, as each kind of outsider. Each file in areas/ states its routes. */
import { openSession } from '@server/accounts/sessions';
import { describe, expect, test } from 'vitest';
import { clientFor } from '../../support/client';
import { serverForFile } from '../serverForFile';
import { buildWorld, type AreaWalk, type Expectation } from './world';

const server = await serverForFile();
const world = await buildWorld(server);
const expectations: Expectation[] = [];
for (const { walk } of Object.values(
  import.meta.glob<{ walk: AreaWalk }>('./areas/*.ts', { eager: true }),
)) {
  expectations.push(...(await walk(world)));
}

const nameOf = ({ route }: Expectation) => `${route.method} ${route.path}`;
const { owner, partner, child, childFriend, outsiders } = world;

function expectedStatus(who: string, { access, adult, youth, others = adult }: Expectation) {
  if (who === 'adult') return adult;
  if (who === 'youth') return youth;
  if (access === 'public') return others;
  if (who !== 'pendingYouth') return 401;
  return access === 'account' ? others : 403;
}

function secretsFrom(who: string) {
  const contactDetails = [owner, partner, child, childFriend, child.guardian].flatMap(
    ({ email, birthDate }) => [email, birthDate],
  );
  const hiddenYouths = [
    outsiders.pendingYouth,
    outsiders.revokedYouth,
    ...(who === 'youth' ? [] : [child, childFriend, outsiders.youth]),
  ];
  const identities = hiddenYouths
    .filter((youth) => youth !== outsiders[who])
    .flatMap(({ id, name, photoId }) => [id, name.split(' ')[0], photoId]);
  return [...contactDetails, ...identities].filter(Boolean);
}

test('every route has a stated expectation', () => {
  const stated = new Set(['OPTIONS *', 'GET /*', ...expectations.map(nameOf)]);
  expect(server.routes.filter((route) => !stated.has(route))).toEqual([]);
});

describe.each(Object.keys(outsiders))('as %s', (who) => {
  const caller = outsiders[who];
  const isSignedIn = !['nobody', 'revokedYouth'].includes(who);

  test.each(expectations.map((expectation) => [nameOf(expectation), expectation]))(
    '%s',
    async (_, expectation) => {
      // A sign-in per call, since some routes end theirs.
      const client = isSignedIn
        ? clientFor(server.url, await server.act((ctx) => openSession(ctx, caller.id)))
        : caller;
      const { route, input } = expectation;
      const response = await client.send(
        route,
        typeof input === 'function' ? input(caller) : input,
      );
      const answer = await response.text();
      expect(response.status, answer.slice(0, 300)).toBe(expectedStatus(who, expectation));
      expect(secretsFrom(who).filter((secret) => answer.includes(secret))).toEqual([]);
    },
  );
});
