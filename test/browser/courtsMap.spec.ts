import { addCourt, plainPicture, rate } from '../server/courts/anyCourt';
import { choose, standingAt } from './courtEditor';
import { expect, openTab, press, shown, snap, test } from './fixtures';
import { loseSignalBriefly } from './signal';

async function addCourts(server) {
  const [manager, player] = [await server.addUser(), await server.addUser()];
  const west = await addCourt(manager, { name: 'West Clay', pin: { lat: 38.7, lng: -9.25 } });
  await addCourt(manager, {
    name: 'East Hall',
    pin: { lat: 38.77, lng: -9.1 },
    sports: ['padel'],
    isCovered: true,
  });
  await addCourt(manager, {
    name: 'East Yard',
    pin: { lat: 38.772, lng: -9.103 },
    sports: ['padel'],
  });
  await rate(player, west, 5);
  return player;
}

const mapOf = (page) => page.getByRole('group', { name: 'Map' });
const scaleOf = (page) => mapOf(page).getByRole('img', { name: /^Scale/ });

test('courts are sorted, filtered and shown on a map without tiles @courts', async ({
  server,
  open,
}) => {
  const page = await open(await addCourts(server), '/courts', {
    ...standingAt(38.769, -9.099),
    locale: 'en-IE',
  });
  const cards = page.getByRole('button', { name: /Rua do Ouro/ });
  await expect(cards).toHaveText([/West Clay/, /East/, /East/]);
  await press(page, 'Filters');
  await choose(page, 'radio', 'Nearest');
  await press(page, 'Show courts');
  await expect(cards).toHaveText([/East Hall.*141 m/, /East Yard/, /West Clay.*15.2 km/]);

  await openTab(page, 'Map');
  await expect(mapOf(page).getByText('West')).toBeVisible();
  await expect(mapOf(page).getByRole('img', { name: 'You are here' })).toBeVisible();
  await expect(scaleOf(page)).toHaveText('2 km');
  await press(page, /^2 courts around East/);
  await press(page, 'East Yard');
  await expect(cards).toHaveText([/East Yard/]);
  await snap(page, 'courts-map');

  await press(page, /^Filters/);
  await choose(page, 'radio', 'Padel');
  await choose(page, 'switch', 'Covered');
  await snap(page, 'courts-filters');
  await press(page, 'Show courts');
  await expect(mapOf(page).getByRole('button', { name: /East|West/ })).toHaveCount(1);
  await press(page, 'East Hall');
  await cards.click();
  await expect(shown(page, '141 m from you')).toBeVisible();
});

test('without permission the list says why, and stays in order of rating @courts', async ({
  server,
  open,
}) => {
  const page = await open(await addCourts(server), '/courts', { permissions: [] });
  await press(page, 'Filters');
  await choose(page, 'radio', 'Nearest');
  await expect(shown(page, 'Allow location for Letcord')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Best rated' })).toBeChecked();
});

test.describe('with a tile server', () => {
  const settings = {
    MAP_TILES_URL: 'https://tiles.letcord.test/{z}/{x}/{y}.png',
    MAP_TILES_CREDIT: '© Test tiles',
  };
  test.use({ serverOptions: { settings } });

  test('the map shows its tiles once the signal is back, and pins follow a drag @courts', async ({
    server,
    open,
  }) => {
    const page = await open(await addCourts(server), '/courts', { serviceWorkers: 'block' });
    const body = await plainPicture('wheat', 254, 254)
      .extend({ top: 2, left: 2, background: 'white' })
      .png()
      .toBuffer();
    await page.route('https://tiles.letcord.test/**', (route) => route.fulfill({ body }));
    await page.route(/TiledBaseMap-\w+\.js$/, (route) => route.abort(), { times: 1 });
    // After a script has failed, the app asks whether there is a new release.
    const asked = page.waitForResponse('/about');
    await openTab(page, 'Map');
    await (await asked).finished();
    await expect(scaleOf(page)).toBeVisible();
    await loseSignalBriefly(page);
    // The tile that holds central Lisbon.
    await expect(page.locator('img[src$="/11/972/784.png"]')).toBeVisible();
    await expect(shown(page, '© Test tiles')).toBeVisible();

    const pin = page.getByRole('button', { name: 'West Clay' });
    const before = await pin.boundingBox();
    await page.mouse.move(150, 650);
    await page.mouse.down();
    await page.mouse.move(210, 650, { steps: 6 });
    await expect.poll(async () => (await pin.boundingBox()).x - before.x).toBeGreaterThan(55);
    await page.mouse.up();
    await press(page, 'Zoom in');
    await expect(page.locator('img[src*="/12/"]').first()).toBeAttached();
    await snap(page, 'courts-tiles');

    await openTab(page, 'List');
    for (const step of ['List a court', 'Place the pin']) await press(page, step);
    await expect(shown(page, /^0 \S+ from the centre/)).toBeVisible();
    await expect(page.getByRole('dialog').locator('.leaflet-tile-loaded').first()).toBeVisible();
    await page.mouse.click(100, 400);
    await expect(shown(page, /^[1-9].* from the centre of Lisbon/)).toBeVisible();
    await press(page, 'Put the pin here');
    await expect(page.getByRole('button', { name: 'Move the pin' })).toBeVisible();
  });
});
