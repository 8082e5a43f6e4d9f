import { accountsApi } from '@core/api/accounts';
import { choose, expect, press, shown, snap, test } from './fixtures';

const keptCatalogues = (page) =>
  page.evaluate(async () => {
    const saved = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return saved.flat().flatMap(({ url }) => url.match(/\/(pt|es)-\w+\.js$/)?.[1] ?? []);
  });

test('the app follows the device, then a choice, and opens offline in it @languages', async ({
  server,
  open,
}) => {
  const page = await open(null, '/', {
    locale: 'es-MX',
    serviceWorkers: 'allow',
    viewport: { width: 320, height: 640 },
  });
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
  await expect.poll(() => keptCatalogues(page)).toEqual(['es']);
  await snap(page, 'language-welcome');
  await press(page, 'Idioma: Español');
  await snap(page, 'language-sheet');
  await choose(page, 'Português');
  await expect.poll(() => keptCatalogues(page)).toEqual(['pt']);

  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.clearBrowserCache');
  await server.restart(async () => {
    await page.reload();
    await press(page, 'Idioma: Português');
    await choose(page, 'Español');
    await expect(shown(page, 'Não foi possível carregar este idioma.')).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'pt');
  });
  await choose(page, 'Español');
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
});

test('a choice in Settings keeps the screen, and reaches the server and the next mail @languages', async ({
  server,
  open,
}) => {
  const ana = await server.addUser();
  const page = await open(ana, '/profile');
  await press(page, /^Settings/);
  await Promise.all([
    page.waitForEvent('websocket', (socket) => socket.url().endsWith('language=es')),
    page.waitForRequest(
      (request) => request.method() === 'GET' && request.headers()['accept-language'] === 'es',
    ),
    choose(page, 'Español'),
  ]);
  await expect(page.getByRole('radiogroup', { name: 'Idioma' })).toBeVisible();
  await expect(page).toHaveURL('/settings');
  await snap(page, 'language-settings');

  await expect.poll(async () => (await ana.call(accountsApi.me, {})).language).toBe('es');
  await server.nobody.call(accountsApi.requestCode, { body: { address: ana.email } });
  expect((await server.takeMail(ana.email)).subject).toBe('Tu código de Letcord');

  await press(page, 'Atrás');
  await expect(page.getByRole('tab', { name: 'Perfil', selected: true })).toBeVisible();
  await expect(page).toHaveURL('/profile');
});
