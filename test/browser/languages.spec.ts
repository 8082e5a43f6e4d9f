import { DEMO_PASSWORD } from '../../dev/demo/logins';
import { translationsIn } from '../support/translations';
import { expect, fill, openTab, press, shown, snap, test } from './fixtures';
import { keyIn } from './scoring';

const PORTUGUESE = {
  locale: 'pt-BR',
  codeMail: 'Seu código do Letcord',
  send: 'Enviar para Marta',
  resultMail: /^Ana Silva .*para você confirmar/,
  points: 'pontos',
};
const SPANISH = {
  locale: 'es-ES',
  codeMail: 'Tu código de Letcord',
  send: 'Enviar a Marta',
  resultMail: /^Ana Silva .*para que lo confirmes/,
  points: 'puntos',
};

for (const [anas, martas] of [
  [PORTUGUESE, SPANISH],
  [SPANISH, PORTUGUESE],
]) {
  test(`a match is logged in ${anas.locale} and confirmed in ${martas.locale} @languages`, async ({
    server,
    open,
  }) => {
    async function join(name: string, email: string, { locale, codeMail }) {
      const { say } = translationsIn(locale);
      const page = await open(null, '/', { locale });
      await press(page, say('Create account'));
      await fill(page, say('Full name'), name);
      await fill(page, say('E-mail or phone'), email);
      await fill(page, say('Password'), DEMO_PASSWORD);
      await fill(page, say('Date of birth'), '1990-05-17');
      await press(page, say('City'));
      await fill(page, say('Search cities'), 'Lisboa');
      await press(page, /Lisbon.*Portugal/);
      await press(page, say('Continue'));
      const mail = await server.takeMail(email);
      expect(mail.subject).toBe(codeMail);
      await fill(page, say('Six-digit code'), mail.text.match(/\d{6}/)![0]);
      await press(page, say('Create account'));
      await press(page, say('Start playing'));
      await expect(page.getByRole('tab', { name: say('Ranking') })).toBeVisible();
      return { page, say };
    }
    const marta = await join('Marta Reis', 'marta@example.org', martas);
    const ana = await join('Ana Silva', 'ana@example.org', anas);

    await press(ana.page, /Marta Reis/);
    await press(ana.page, ana.say('Log a match'));
    await keyIn(ana.page, '6364');
    await snap(ana.page, `log-${anas.locale}`);
    await press(ana.page, anas.send);
    await expect(shown(marta.page, marta.say('Confirm a result'))).toBeVisible();

    server.clock.advance({ minutes: 16 });
    await server.sweep();
    expect((await server.takeMail('marta@example.org')).subject).toMatch(martas.resultMail);

    await press(marta.page, new RegExp(marta.say('Confirm a result')));
    await press(marta.page, marta.say('Confirm'));
    await expect(shown(marta.page, `+5 ${martas.points}`)).toBeVisible();
    await expect(shown(ana.page, `+30 ${anas.points}`)).toBeVisible();
    await snap(marta.page, `confirmed-${martas.locale}`);
    await ana.page.goto('/');
    await openTab(ana.page, ana.say('Ranking'));
    await expect(ana.page.getByRole('button', { name: /^2 Marta Reis .* 5$/ })).toBeVisible();
  });
}
