/** The web app opens in steps: the page's shell, the first screen, and then the rest. */
import { LATER_SCRIPTS, wholeAppLoaded } from '../support/webLoad';
import { expect, openTab, press, shown, snap, test } from './fixtures';
import { loseSignalBriefly } from './signal';

const FIRST_SCRIPT = /\/index-\w+\.js$/;

/** Opens the app, and keeps its script back until the returned function is called. */
async function openShell(page, path) {
  let letIn;
  const isLetIn = new Promise((resolve) => (letIn = resolve));
  await page.route(FIRST_SCRIPT, (route) => isLetIn.then(() => route.continue()));
  await page.goto(path, { waitUntil: 'commit' });
  await expect(page.locator('#shell')).toBeVisible();
  return async () => {
    letIn();
    await expect(page.locator('#shell')).toHaveCount(0);
  };
}

const colourOf = (locator) => locator.evaluate((box) => getComputedStyle(box).backgroundColor);

test('a first visit paints the logo where Welcome then has it', async ({ open }) => {
  const page = await open(null, '/api/health');
  const letAppIn = await openShell(page, '/');
  const logo = await page.locator('#shell .welcome svg').boundingBox();
  await letAppIn();
  await expect.poll(() => page.locator('img').boundingBox()).toEqual(logo);
});

test('a signed-in visit paints the header and the net, in the chosen colours', async ({
  server,
  open,
}) => {
  const page = await open(await server.addUser(), '/settings');
  await openTab(page, 'Dark');
  const letAppIn = await openShell(page, '/players');
  expect(await colourOf(page.locator('#shell .tab'))).toBe('rgb(13, 21, 17)');
  const header = await page.locator('#shell .header').boundingBox();
  const net = await page.locator('#shell .net').boundingBox();

  await letAppIn();
  expect(await page.getByRole('tablist', { name: 'Main' }).boundingBox()).toEqual(net);
  expect(await page.locator('[style*=linear-gradient]').first().boundingBox()).toEqual(header);
});

test('the shell says so when the app’s script doesn’t come', async ({ open }) => {
  const page = await open(null, '/api/health', { locale: 'es-MX' });
  await page.route(FIRST_SCRIPT, (route) => route.abort(), { times: 1 });
  await page.goto('/');
  await expect(page.getByRole('alert')).toHaveAttribute('lang', 'es');
  await snap(page, 'opening-no-script');
  await page.getByRole('link').click();
  await expect(page.getByRole('heading', { name: 'Letcord' })).toBeVisible();
});

test('the first list and its filters need no later script, and another screen can try again', async ({
  server,
  open,
}) => {
  await server.addUser({ name: 'Rui Neves' });
  const page = await open(await server.addUser(), '/api/health', { locale: 'pt-BR' });
  await page.route(LATER_SCRIPTS, (route) => route.abort());
  await page.goto('/players');
  await expect(shown(page, 'Rui Neves')).toBeVisible();
  await press(page, 'Filtros');
  await snap(page, 'opening-still-sheet');
  await press(page, 'Fechar');

  await openTab(page, 'Perfil');
  await expect(shown(page, 'Não foi possível carregar esta tela')).toBeVisible();
  await snap(page, 'opening-no-screen');
  await page.unroute(LATER_SCRIPTS);
  await press(page, /^Tent/);
  await expect(page.getByRole('button', { name: /^Configurações/ })).toBeVisible();
});

test('scripts that a dropped signal kept away are fetched when it is back', async ({
  server,
  open,
}) => {
  const page = await open(await server.addUser(), '/api/health');
  await page.route(LATER_SCRIPTS, (route) => route.abort());
  await page.goto('/players');
  await wholeAppLoaded(page);
  await page.unroute(LATER_SCRIPTS);
  const [screens] = await Promise.all([
    page.waitForResponse(/laterScreens/),
    loseSignalBriefly(page),
  ]);
  expect(screens.ok()).toBe(true);
});

test('a screen whose script went with its release opens in the new one', async ({
  server,
  open,
}) => {
  const page = await open(await server.addUser(), '/api/health');
  await page.route(LATER_SCRIPTS, (route) => route.fulfill({ status: 404 }));
  await page.route('**/about', (route) => route.fulfill({ body: '<script src="/new.js">' }));
  await page.goto('/settings');
  await expect(shown(page, 'Letcord has a new version.')).toBeVisible();

  await page.unrouteAll({ behavior: 'wait' });
  await Promise.all([page.waitForEvent('load'), press(page, 'Try again')]);
  await expect(page.getByRole('tab', { name: 'Dark' })).toBeVisible();
});

test('once installed, it opens offline on screens that were never visited', async ({
  server,
  open,
}) => {
  const page = await open(await server.addUser(), '/players', { serviceWorkers: 'allow' });
  await page.evaluate(() => navigator.serviceWorker.ready);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.clearBrowserCache');

  await server.restart(async () => {
    await page.goto('/settings');
    await expect(page.getByRole('tab', { name: 'Dark' })).toBeVisible();
  });
});

test('the whole typeface is fetched only for a name that needs it', async ({ server, open }) => {
  await server.addUser({ name: 'João Nuñez' });
  const page = await open(await server.addUser(), '/players');
  const wholeFonts = () =>
    page.evaluate(
      () => performance.getEntries().filter(({ name }) => name.endsWith('.ttf')).length,
    );
  await expect(shown(page, 'João Nuñez')).toBeVisible();
  expect(await wholeFonts()).toBe(0);

  await server.addUser({ name: 'Łucja Dvořák' });
  await page.reload();
  await expect.poll(wholeFonts).toBeGreaterThan(0);
});
