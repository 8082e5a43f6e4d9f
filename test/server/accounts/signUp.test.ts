import { accountsApi } from '@core/api/accounts';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { DEMO_PASSWORD } from '../../../dev/demo/logins';
import { CITIES } from '../../support/database';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const { call } = server.nobody;

const form = {
  name: 'Ana Silva',
  password: DEMO_PASSWORD,
  birthDate: '1990-05-17',
  cityId: CITIES.lisbon,
  sports: ['tennis'],
};
const start = (changes) => call(accountsApi.signUp, { body: { ...form, ...changes } });
const finish = ({ challengeId }, code) =>
  call(accountsApi.finishSignUp, { params: { id: challengeId }, body: { code } });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

test('an e-mail ignores case and outer spaces, and a code may be typed with a space', async () => {
  const challenge = await start({ address: '  Ana@Example.ORG ' });
  const code = await server.takeCode('ana@example.org');
  const { account } = await finish(challenge, `${code.slice(0, 3)} ${code.slice(3)}`);
  expect(account).toMatchObject({
    email: 'ana@example.org',
    standing: 'active',
    city: { name: 'Lisbon' },
  });
  await expect(finish(challenge, code)).rejects.toMatchObject({ field: 'code' });
});

test('a phone number may be typed any usual way', async () => {
  const challenge = await start({ address: '912 345 678' });
  const { account } = await finish(challenge, await server.takeCode('+351912345678'));
  for (const address of ['+351 912-345-678', '00351912345678', '(912) 345.678']) {
    const signedIn = await call(accountsApi.signIn, {
      body: { address, phoneCountry: 'PT', password: DEMO_PASSWORD },
    });
    expect(signedIn.account.id).toBe(account.id);
  }
});

test('a code allows five tries and ten minutes', async () => {
  const guessed = await start({ address: 'guessed@example.org' });
  const code = await server.takeCode('guessed@example.org');
  const guesses = await Promise.allSettled(
    Array.from({ length: 5 }, () => finish(guessed, otherThan(code))),
  );
  expect(guesses.map(({ reason }) => reason.code)).toEqual(Array(5).fill('invalid'));
  await expect(finish(guessed, code)).rejects.toMatchObject({ code: 'too_many' });

  const late = await start({ address: 'late@example.org' });
  const lateCode = await server.takeCode('late@example.org');
  server.clock.advance({ minutes: 10 });
  await expect(finish(late, lateCode)).rejects.toMatchObject({ field: 'code' });
});

test('only its owner learns that an address has an account', async () => {
  const { email } = await server.addUser();
  expect(await start({ address: email })).toEqual({ challengeId: expect.any(String) });
  const mail = await server.takeMail(email);
  expect(mail.subject).toBe('You already have a Letcord account');
  expect(mail.text).not.toMatch(/\d{6}/);
});

test('an address gets ten codes a day', async () => {
  const request = () => call(accountsApi.requestCode, { body: { address: 'many@example.org' } });
  await Promise.all(Array.from({ length: 10 }, request));
  await expect(request()).rejects.toMatchObject({ code: 'too_many' });
  server.clock.advance({ days: 1 });
  await expect(request()).resolves.toHaveProperty('challengeId');
});

test('no password, code or token is stored as it is', async () => {
  const stored = () =>
    server.act(async ({ db }) =>
      JSON.stringify(
        (
          await db.execute(
            sql`select to_json(c) from challenges c union all select to_json(s) from sessions s union all select to_json(u) from users u`,
          )
        ).rows,
      ),
    );
  const challenge = await start({ address: 'hashed@example.org' });
  const code = await server.takeCode('hashed@example.org');
  const before = await stored();
  const { token } = await finish(challenge, code);
  expect(before + (await stored())).not.toMatch(new RegExp(`"${code}"|${token}|${DEMO_PASSWORD}`));
  expect(before).toContain('$argon2id$');
});

test('a birthday falls in the city’s own time', async () => {
  server.clock.set('2030-03-09T20:00:00Z');
  const turning13 = {
    address: 'teen@example.org',
    birthDate: '2017-03-10',
    guardianEmail: 'mum@example.org',
  };
  await expect(start(turning13)).rejects.toMatchObject({ field: 'birthDate' });
  const challenge = await start({ ...turning13, cityId: CITIES.tokyo });
  const { account } = await finish(challenge, await server.takeCode('teen@example.org'));
  expect(account).toMatchObject({ ageBand: 'u14', standing: 'awaiting_guardian' });
});

test('a youth can’t be their own guardian through a plus-alias', async () => {
  server.clock.set('2030-03-09T20:00:00Z');
  const youth = {
    address: 'kid@example.org',
    birthDate: '2015-01-01',
    guardianEmail: 'KID+dad@example.org',
  };
  await expect(start(youth)).rejects.toMatchObject({ field: 'guardianEmail' });
});

test('what pasting brings along is dropped from a name, an address and a code', async () => {
  const challenge = await start({
    name: ' Ana\u00A0\n \u202ESilva',
    address: '\u202Apaste@example.org\u202C',
  });
  const { account } = await finish(
    challenge,
    `\u200E${await server.takeCode('paste@example.org')}`,
  );
  expect(account).toMatchObject({ name: 'Ana Silva', email: 'paste@example.org' });
});

test.each(['\u200B', '\u3164', '...', '🎾'])('%j is no name', async (name) => {
  await expect(start({ name, address: 'blank@example.org' })).rejects.toMatchObject({
    field: 'name',
  });
});
