/** Walks every route that the server lists, as each kind of outsider. Each file in areas/ states its routes. */
import { openSession } from '@server/accounts/sessions';
import { describe, expect, test } from 'vitest';
import { clientFor } from '../../support/client';
import { serverForFile } from '../serverForFile';
import { nameOf, stateExpectations } from './expectations';
import { secretsFrom } from './secrets';
import { buildWorld, SIGNED_OUT, type Expectation } from './world';

const server = await serverForFile();
const world = await buildWorld(server);
const expectations = await stateExpectations(world);

const { owner, outsiders } = world;

function expectedStatus(who: string, expectation: Expectation, request: object) {
  const { access, adult, youth, guardian = adult, blocked, others = adult } = expectation;
  if (who === 'adult') return adult;
  if (who === 'youth') return youth;
  if (who === 'guardian') return guardian;
  if (who === 'blocked')
    return blocked ?? (adult === 200 && JSON.stringify(request).includes(owner.id) ? 404 : adult);
  if (access === 'public') return who === 'pendingYouth' ? (expectation.others ?? youth) : others;
  if (SIGNED_OUT.includes(who)) return 401;
  return access === 'account' ? others : 403;
}

test('every route has a stated expectation', () => {
  const stated = new Set(['OPTIONS *', 'GET /*', ...expectations.map(nameOf)]);
  expect(server.routes.filter((route) => !stated.has(route))).toEqual([]);
});

describe.each(Object.keys(outsiders))('as %s', (who) => {
  const caller = outsiders[who];
  let client = caller;

  test.each(expectations.map((expectation) => [nameOf(expectation), expectation]))(
    '%s',
    async (_, expectation) => {
      const { route, input = {}, blocked } = expectation;
      const request = typeof input === 'function' ? input(caller) : input;
      const response = await client.send(route, request);
      const answer = await response.text();
      // Some writes end their sign-in.
      if (response.ok && route.method !== 'GET' && !SIGNED_OUT.includes(who))
        client = clientFor(server.url, await server.act((ctx) => openSession(ctx, caller.id)));
      expect(response.status, answer.slice(0, 300)).toBe(expectedStatus(who, expectation, request));

      const secrets = secretsFrom(world, who);
      if (who === 'blocked' && blocked !== 200) secrets.push(owner.id);
      expect(secrets.filter((secret) => answer.includes(secret))).toEqual([]);
    },
  );
});
