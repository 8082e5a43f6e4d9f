/** Codes, texts and account mail are in their reader's language. */
import { accountsApi } from '@core/api/accounts';
import { profileApi } from '@core/api/profile';
import { LANGUAGES } from '@core/language';
import { accountMailJob, MAILS } from '@server/accounts/accountMail';
import { startChallenge } from '@server/accounts/challenges';
import { formerAddresses, users } from '@server/accounts/tables';
import { offerUndoJob } from '@server/privacy/undoAddressChange';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { clientFor } from '../../support/client';
import { serverForFile } from '../serverForFile';

/** 160 characters of GSM 03.38's basic table. */
const ONE_SEGMENT = /^[ -Z_a-zàéÉñÑüÜÇ¡¿]{1,160}$/;
const LONGEST_PUBLIC_URL = 'https://letcord.example.com.br';

const texts = [];
const server = await serverForFile({
  settings: { PUBLIC_URL: LONGEST_PUBLIC_URL },
  parts: { sms: { send: async (sms) => void texts.push(sms) } },
});

const visitorIn = (language) => clientFor(server.url, undefined, language);
const choose = (user, language) => user.call(profileApi.updatePreferences, { body: { language } });
const subjectTo = async (address) => (await server.takeMail(address)).subject;

async function signUpYouth(language, address, guardianEmail) {
  const { city } = await server.addUser();
  const birthDate = `${new Date().getFullYear() - 15}-01-01`;
  const { challengeId } = await visitorIn(language).call(accountsApi.signUp, {
    body: {
      name: 'Bia Lima',
      address,
      guardianEmail,
      birthDate,
      password: 'a long password',
      cityId: city.id,
      sports: ['padel'],
    },
  });
  const { subject, text } = await server.takeMail(address);
  const { account } = await visitorIn(language).call(accountsApi.finishSignUp, {
    params: { id: challengeId },
    body: { code: text.match(/\d{6}/)[0] },
  });
  return { subject, language: account.language };
}

test('a sign-up sets the language, also for a guardian without an account', async () => {
  expect(await signUpYouth('pt-BR', 'bia@example.org', 'mae@example.org')).toEqual({
    subject: 'Seu código do Letcord',
    language: 'pt',
  });
  expect(await subjectTo('mae@example.org')).toBe('Precisamos da sua aprovação no Letcord');
});

test('a guardian with an account is asked in their own language', async () => {
  const guardian = await server.addUser();
  await choose(guardian, 'es');
  await signUpYouth('pt', 'leo@example.org', guardian.email);
  expect(await subjectTo(guardian.email)).toBe('Necesitamos tu aprobación en Letcord');
});

test('a code follows the request only while the account has no language', async () => {
  const ana = await server.addUser();
  await server.act(({ db }) =>
    db.update(users).set({ language: null }).where(eq(users.id, ana.id)),
  );
  const askInSpanish = async () => {
    await visitorIn('es').call(accountsApi.requestCode, { body: { address: ana.email } });
    return subjectTo(ana.email);
  };
  expect(await askInSpanish()).toBe('Tu código de Letcord');
  expect((await clientFor(server.url, ana.token, 'es').call(accountsApi.me)).language).toBeNull();
  await choose(ana, 'pt');
  expect(await askInSpanish()).toBe('Seu código do Letcord');
});

test('every text differs in each language, and fits one segment', async () => {
  const topics = Object.keys(MAILS);
  for (const [at, language] of LANGUAGES.entries()) {
    const { id: userId } = await server.addUser();
    const address = `+35191234568${at}`;
    await server.act(async (ctx) => {
      await ctx.db
        .update(users)
        .set({ language, email: null, phone: address })
        .where(eq(users.id, userId));
      for (const about of topics) await accountMailJob.run(ctx, { userId, about });
      const [former] = await ctx.db
        .insert(formerAddresses)
        .values({ userId, address, leftAt: ctx.now })
        .returning();
      await offerUndoJob.run(ctx, { formerAddressId: former.id });
      for (const purpose of ['sign_in', 'sign_up']) await startChallenge(ctx, { purpose, address });
    });
  }
  await expect
    .poll(() => new Set(texts.map(({ text }) => text.replace(/\d{6}|token=.*/, ''))).size)
    .toBe(LANGUAGES.length * (topics.length + 3));
  for (const { text } of texts) expect(text).toMatch(ONE_SEGMENT);
});
