import { accountsApi } from '@core/api/accounts';
import { t } from '@core/language';
import { inLanguage } from '@server/language/inLanguage';
import { expect, test } from 'vitest';
import { openSocket } from '../../support/socket';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();

const ask = (language: string, path: string, body?: string) =>
  fetch(server.url + path, {
    method: body ? 'POST' : 'GET',
    headers: { 'accept-language': language, 'content-type': 'application/json' },
    body,
  });

function inSpanish(english: string) {
  const spanish = inLanguage('es', () => t(english));
  expect(spanish).not.toBe(english);
  return spanish;
}

test.each([
  ['an unknown route', '/api/nothing', undefined, 'We can’t find that route.'],
  ['a broken address', '/api/courts/%E0%A4%A', undefined, 'We couldn’t read this request.'],
  ['a broken body', accountsApi.signIn.path, '{', 'We couldn’t read this request.'],
  ['a bad value', '/api/cities/nearest?lat=x&lng=1', undefined, 'Enter a number.'],
])('%s is refused in the accepted language, or else in English', async (_, path, body, english) => {
  const reasonIn = async (language: string) =>
    (await (await ask(language, path, body)).json()).reason;
  expect(await reasonIn('de, es-MX;q=0.8, en;q=0.5')).toBe(inSpanish(english));
  expect(await reasonIn('de')).toBe(english);
});

test('a public page names its language, and tells caches that it varies', async () => {
  const page = await ask('pt-PT', '/c/nothing');
  expect(page.headers.get('vary')).toMatch(/accept-language/i);
  expect(await page.text()).toMatch(/<html lang="pt">.*uma quadra/s);
});

test('two sockets are each refused in their own language', async () => {
  const user = await server.addUser();
  const english = 'A frame is a JSON object with a ref.';
  const sockets = [
    await openSocket(server, user, { 'accept-language': 'es' }),
    await openSocket(server, user),
  ];
  for (const { raw } of sockets) raw.send('?');
  const answers = await Promise.all(sockets.map((socket) => socket.next('refused')));
  expect(answers.map(({ error }) => error.reason)).toEqual([inSpanish(english), english]);
});

test('a country is found and shown by its name in the reader’s language', async () => {
  const firstCity = async (language: string, name: string) =>
    (await (await ask(language, `/api/cities?name=${name}`)).json()).items[0];
  expect(await firstCity('pt', 'Madrid, Espanha')).toMatchObject({ countryName: 'Espanha' });
  expect(await firstCity('en', 'Madrid, Spain')).toMatchObject({ countryName: 'Spain' });
});
