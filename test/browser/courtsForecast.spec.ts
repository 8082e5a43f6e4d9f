import { addCourt } from '../server/courts/anyCourt';
import { startForecastServer } from '../support/forecastServer';
import { test as base, expect, shown, snap } from './fixtures';
import { moveTo } from './moveTo';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async source({}, provide) {
    const source = await startForecastServer();
    await provide(source);
    source.stop();
  },
  serverOptions: ({ source }, provide) => provide({ settings: { FORECAST_URL: source.url } }),
});

test('without a network for weather, a court loads with “Forecast unavailable” @courts @acceptance', async ({
  server,
  open,
  source,
}) => {
  const manager = await server.addUser();
  const served = await addCourt(manager);
  const cutOff = await addCourt(manager, { name: 'Jamor Courts', pin: { lat: 38.7, lng: -9.25 } });
  server.clock.set('2026-02-06T12:00Z');
  source.now = server.clock.now;

  const page = await open(await server.addUser(), `/courts/${served.id}`);
  await expect(
    page.getByRole('img', {
      name: 'Tomorrow · Snow · High -5° · Low -18° · Rain 40% · Wind 12 mph',
    }),
  ).toBeVisible();
  await snap(page, 'court-forecast');

  source.behave = (response) => response.destroy();
  await moveTo(page, `/courts/${cutOff.id}`);
  await expect(page.getByRole('heading', { name: 'Jamor Courts' })).toBeVisible();
  await expect(shown(page, 'Forecast unavailable')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Forecast' })).toHaveCount(0);
  await snap(page, 'court-no-forecast');
});
