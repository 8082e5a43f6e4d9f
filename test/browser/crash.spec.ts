import { version } from '../../package.json';
import { expect, press, shown, test } from './fixtures';

test.use({ expectedNotes: /TypeError/ });

async function collectReports(page) {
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
  return reports;
}

test('a broken screen offers a way back, and its report names only the version and user id', async ({
  server,
  open,
}) => {
  const ana = await server.addUser({ name: 'Ana Silva' });
  const page = await open(ana, '/api/health');
  const reports = await collectReports(page);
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

test('errors from before the first screen, and before Bugsnag has come, are reported once', async ({
  open,
}) => {
  const page = await open(null, '/api/health');
  const reports = await collectReports(page);
  await page.addInitScript(() =>
    addEventListener('DOMContentLoaded', () => {
      const [error, reason] = [new TypeError('Thrown'), new TypeError('Rejected')];
      const promise = Promise.resolve();
      dispatchEvent(new ErrorEvent('error', { error }));
      dispatchEvent(new PromiseRejectionEvent('unhandledrejection', { promise, reason }));
    }),
  );

  await page.goto('/');
  const sent = () =>
    reports
      .flatMap((report) => JSON.parse(report).events)
      .map(({ exceptions, unhandled }) => [exceptions[0].message, unhandled])
      .sort();
  await expect.poll(sent).toEqual([
    ['Rejected', true],
    ['Thrown', true],
  ]);
});
