/** Sends every writing route twice with one request id. Each file in areas/ uses its routes. */
import { accountsApi } from '@core/api/accounts';
import { AREAS } from '@server/areas';
import { expect, test } from 'vitest';
import { serverForFile } from '../serverForFile';
import { ALL_WRITES } from './allWrites';
import { nameOf, startRepeater } from './repeater';

/** These take no request id, and give a new code or sign-in each time: see signingIn.test.ts. */
const GIVE_ANOTHER = [accountsApi.signUp, accountsApi.signIn, accountsApi.requestCode];

const server = await serverForFile();
const repeater = await startRepeater(server);

test.each(ALL_WRITES)('%s: each write, sent twice, has one effect and one answer', (_, writes) =>
  expect(writes(repeater)).resolves.toBeUndefined(),
);

test('that was every writing route', () => {
  const reads = AREAS.flatMap(({ routes }) => routes.map(({ contract }) => contract)).filter(
    ({ method, changesNothing }) => method !== 'GET' && changesNothing,
  );
  const covered = [...repeater.tried, ...[...reads, ...GIVE_ANOTHER].map(nameOf)];
  const writing = server.routes.filter((route) => !/^(GET|HEAD|OPTIONS) /.test(route));
  expect(covered.toSorted()).toEqual(writing.toSorted());
});
