import { version } from '../../package.json';
import { expect, press, shown, test } from './fixtures';

test.use({ expectedNotes: /TypeError/ });

test('a broken screen offers a way back, and its report names only the version and user id', async ({
  server,
  open,
}) => {
  const ana = await server.addUser({ name: 'Ana Silva' });
  const page = await open(ana, '/api/health');
  // As if the app had been built with a key.
  await page.route('**/_expo/**/index-*.js', async (route) => {
    const script = await (await route.fetch()).text();
    const body = script.replace('\\"extra\\":{', `$&\\"bugsnagKey\\":\\"${'a'.repeat(32)}\\",`);
    await route.fulfill({ body, contentType: 'text/javascript' });
  });
  const reports: string[] = [];
  await page.route(/bugsnag\.com/, (route) => {
    reports.push(route.request().postData()!);
    return route.fulfill({ headers: { 'access-control-allow-origin': '*' } });
  });
  await page.route('**/api/blocks', (route) => route.fulfill({ json: { items: [null] } }));

  await page.goto('/blocked');
  await expect(shown(page, 'That one went into the net')).toBeVisible();
  await expect.poll(() => reports.length).toBe(1);
  const [{ app, user, device, breadcrumbs }] = JSON.parse(reports[0]).events;
  expect({ app, user, device, breadcrumbs }).toEqual({
    app: { version },
    user: { id: ana.id },
    device: {},
    breadcrumbs: [],
  });
  expect(reports[0]).not.toMatch(/Ana Silva|letcord\.test|\/blocked/);

  await press(page, 'Back to Home');
  await expect(page.getByRole('tab', { name: 'Ranking' })).toBeVisible();
});
