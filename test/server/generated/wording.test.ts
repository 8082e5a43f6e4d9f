/** Breaks the rules of every contract, and reads what a person would be told. */
import { liveCall } from '@core/api/live';
import { tournamentsApi } from '@core/api/tournaments';
import { tournamentForm } from '@core/api/tournamentShapes';
import { zodResolver } from '@hookform/resolvers/zod';
import { uniq } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { eventForm } from '../../support/tournaments';
import { serverForFile } from '../serverForFile';
import { valuesFor } from './values';

const modules = import.meta.glob(['../../../core/api/**/*.ts', '!**/*.test.ts'], { eager: true });
const inputs = Object.values(modules)
  .flatMap((module) => Object.values(module))
  .flatMap((exported) => Object.values(exported))
  .filter((contract) => contract?.method && contract.path)
  .flatMap(({ params, query, body }) => [params, query, body])
  .filter(Boolean);

/** Values just past each limit of a JSON Schema, at any depth. */
function pastLimits(schema) {
  const { minimum = 0, maximum = 0, maxLength = 0, maxItems = 0, items, properties = {} } = schema;
  return [
    ...[undefined, '', [], minimum - 1, minimum + 0.3, maximum + 1, 'x'.repeat(maxLength + 1)],
    new Array(maxItems + 1).fill(null),
    ...(schema.anyOf ?? schema.oneOf ?? []).flatMap(pastLimits),
    ...(items ? pastLimits(items).map((item) => [item]) : []),
    ...Object.entries(properties).flatMap(([name, field]) =>
      pastLimits(field).map((value) => ({ [name]: value })),
    ),
  ];
}

test('no contract answers in the validator’s own words', () => {
  const messages = [...inputs, liveCall].flatMap((input) => {
    const schema = z.toJSONSchema(input, { io: 'input', unrepresentable: 'any' });
    const generated = fc.sample(valuesFor(schema, undefined, [crypto.randomUUID()]), {
      numRuns: 10,
      seed: 6,
    });
    return [...pastLimits(schema), ...generated].flatMap((value) =>
      uniq(input.safeParse(value).error?.issues.map(({ message }) => message) ?? []),
    );
  });
  expect(inputs.length).toBeGreaterThan(150);
  expect(messages).toEqual(
    expect.arrayContaining(['Enter 32 or less.', 'That’s too many. There is room for 256.']),
  );
  expect(
    uniq(messages).filter((text) =>
      /Invalid|expected|Too (big|small)|[<>]=|undefined|\d{7}|[^.?]$/.test(text),
    ),
  ).toEqual([]);
});

const server = await serverForFile();

test('a form and the server say the same of one mistake', async () => {
  const body = eventForm({ groupSize: 33 });
  const { errors } = await zodResolver(tournamentForm)(body, null, {
    fields: {},
    shouldUseNativeValidation: false,
  });
  expect(errors.groupSize.message).toBe('Enter 32 or less.');
  await expect(
    (await server.addUser()).call(tournamentsApi.create, { body }),
  ).rejects.toMatchObject({
    field: 'groupSize',
    reason: 'Enter 32 or less.',
  });
});
