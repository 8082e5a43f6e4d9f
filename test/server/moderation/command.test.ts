import { moderationApi } from '@core/api/moderation';
import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { afterAll, expect, test } from 'vitest';
import { serverForFile } from '../serverForFile';

const run = promisify(execFile);
const server = await serverForFile();
const built = `.cache/operator-command-${process.pid}`;
await run('npm', ['run', 'build:server', '--', `--outdir=${built}`]);
afterAll(() => rm(built, { recursive: true }));

const command = (...words) =>
  run(process.execPath, [`${built}/operator.js`, ...words], {
    env: { ...process.env, DATABASE_URL: server.databaseUrl },
  });

test('the built command gives and takes the role, and the log says so', async () => {
  const user = await server.addUser({ name: 'Olga Freitas' });
  expect((await command('grant', user.email.toUpperCase())).stdout).toBe(
    '"Olga Freitas" is an operator.\n',
  );
  expect((await user.call(moderationApi.log)).items).toMatchObject([
    { text: 'Made Olga Freitas an operator', operatorName: null },
  ]);
  await command('revoke', user.email);
  await expect(user.call(moderationApi.log)).rejects.toMatchObject({ code: 'not_found' });
});

test.each([
  ['a youth', ['grant', (await server.addYouth()).email], /Only an adult/],
  ['an unknown address', ['grant', 'nobody@example.org'], /can’t find that account/],
  ['a wrong verb', ['promote', 'nobody@example.org'], /^Usage/],
])('it refuses %s', async (_, words, message) => {
  await expect(command(...words)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(message),
  });
});
