/** Sends every route requests made from the OpenAPI document. `REQUESTS` and `SEED` widen the search. */
import { serviceApi } from '@core/api/service';
import { openSession } from '@server/accounts/sessions';
import { throttles } from '@server/accounts/tables';
import { grantMembership } from '@server/club/membership/grants';
import { sortBy, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serverForFile } from '../serverForFile';
import { nameOf, stateExpectations } from '../walk/expectations';
import { buildWorld } from '../walk/world';
import { valuesFor } from './values';

const sampling = {
  numRuns: Number(process.env.REQUESTS ?? 20),
  seed: Number(process.env.SEED ?? 40),
};

const server = await serverForFile();
const world = await buildWorld(server);
const { owner, partner, operator, child } = world;
const examples = new Map(
  (await stateExpectations(world)).reverse().map((expectation) => {
    const { input } = expectation;
    return [nameOf(expectation), typeof input === 'function' ? input(owner) : input];
  }),
);
for (const { email } of [owner, partner]) await server.act((ctx) => grantMembership(ctx, email, 1));
const ids = uniq(JSON.stringify([...examples]).match(/[\da-f]{8}-[\da-f-]{27}/g)!);

const { paths } = JSON.parse(await server.nobody.call(serviceApi.openApi));
const operations = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    ...operation,
    name: `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
  })),
);

function requestsFor({ name, parameters = [], requestBody }) {
  const example = examples.get(name);
  const part = (place, known) =>
    fc.tuple(
      ...parameters
        .filter((parameter) => parameter.in === place)
        .map(({ name: key, schema, required }) =>
          fc.tuple(
            fc.constant(key),
            fc.option(valuesFor(schema, known?.[key], ids).map(String), {
              freq: required ? 1000 : 2,
            }),
          ),
        ),
    );
  const bodySchema = requestBody?.content['application/json'].schema;
  return fc.record({
    params: part('path', example?.params).map(Object.fromEntries),
    query: part('query', example?.query).map((pairs) => pairs.filter(([, value]) => value)),
    body: bodySchema ? valuesFor(bodySchema, example?.body, ids) : fc.constant(undefined),
  });
}

function callersOf(name) {
  if (name.includes('/operator/')) return [operator];
  return name.includes('/guardian') ? [child.guardian, child] : [owner, partner];
}

const statuses: number[] = [];

// What removes things goes last, so that the rest has something to work on.
test.each(
  sortBy(operations, [
    ({ name }) => name.includes('/operator/'),
    ({ name }) => /^DELETE|cancel|withdraw|revo|block/.test(name),
    ({ name }) => !name.startsWith('GET'),
  ]),
)('$name never fails on our side', async (operation) => {
  const [method, pattern] = operation.name.split(' ');
  const tokens = await server.act(async (ctx) => {
    await ctx.db.delete(throttles);
    const opened = [];
    for (const { id } of callersOf(operation.name)) opened.push(await openSession(ctx, id));
    return opened;
  });
  for (const [index, request] of fc.sample(requestsFor(operation), sampling).entries()) {
    const path = pattern.replace(/:(\w+)/g, (_, key) =>
      encodeURIComponent(String(request.params[key]).toWellFormed()),
    );
    const url = `${path}?${new URLSearchParams(request.query)}`;
    const body = JSON.stringify(request.body);
    const response = await fetch(server.url + url, {
      method,
      body,
      headers: {
        authorization: `Bearer ${tokens[index % tokens.length]}`,
        ...(body && { 'content-type': 'application/json' }),
      },
    });
    await response.arrayBuffer();
    statuses.push(response.status);
    expect(response.status, `${url} ${body}`.slice(0, 900)).toBeLessThan(500);
  }
});

test('both accepted and refused requests were common', () => {
  const shareOf = (status) => statuses.filter((seen) => seen === status).length / statuses.length;
  expect(shareOf(200)).toBeGreaterThan(0.3);
  expect(shareOf(400)).toBeGreaterThan(0.1);
});
