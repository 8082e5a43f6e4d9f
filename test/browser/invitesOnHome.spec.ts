import { historyApi } from '@core/api/matchHistory';
import { addCourt } from '../server/courts/anyCourt';
import { agree, anaAndMarta } from '../support/invites';
import { expect, press, shown, snap, test } from './fixtures';
import { button, TUESDAY } from './planning';
import { keyIn } from './scoring';
import { openPending } from './tabs';

async function agreeForSix(server) {
  server.clock.set(TUESDAY);
  const [ana, marta] = await anaAndMarta(server);
  const court = await addCourt(marta, { name: 'Jamor Courts' });
  await agree(marta, ana, { startsAt: '2031-03-04T18:00:00Z', courtId: court.id });
  return [ana, marta];
}

test('Home shows an 18:00 match at 19:59, and not at 20:01 @contacts @mirror @acceptance', async ({
  server,
  open,
}) => {
  const [ana] = await agreeForSix(server);
  const page = await open(ana);
  const nextMatch = button(page, /^Today 18:00 · Marta Reis/);
  await expect(nextMatch).toContainText('Jamor Courts');
  await snap(page, 'home-next-match');

  async function turnClocksTo(instant) {
    server.clock.set(instant);
    await page.clock.setFixedTime(instant);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }
  await turnClocksTo('2031-03-04T19:59:00Z');
  await expect(shown(page, 'How did it go?')).toBeVisible();
  await expect(nextMatch).toBeVisible();
  await turnClocksTo('2031-03-04T20:01:00Z');
  await expect(nextMatch).toBeHidden();

  await openPending(page);
  await press(page, 'Skip');
  await expect(shown(page, 'How did it go?')).toBeHidden();
});

test('from Home, a two-set result is sent in 7 taps or fewer @contacts', async ({
  server,
  open,
}) => {
  const [ana, marta] = await agreeForSix(server);
  server.clock.set('2031-03-05T08:00:00Z');
  const page = await open(ana);
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, true);
  });
  await expect(shown(page, 'Yesterday 18:00 · Marta Reis')).toBeVisible();
  await snap(page, 'home-asks-score');

  await press(page, /^How did it go/);
  await keyIn(page, '6364');
  await press(page, 'Send to Marta');
  await expect
    .poll(async () => (await marta.call(historyApi.list, { query: {} })).items)
    .toMatchObject([
      { playedOn: '2031-03-04', court: { name: 'Jamor Courts' }, opponents: [{ id: ana.id }] },
    ]);
  expect(await page.evaluate(() => window.taps)).toBe(6);

  await press(page, 'Back');
  await expect(button(page, 'Notices')).toBeVisible();
  await expect(shown(page, 'How did it go?')).toBeHidden();
});

test('without a signal Home asks for the score too, and stops once it waits to be sent @contacts', async ({
  server,
  open,
}) => {
  const [ana] = await agreeForSix(server);
  const page = await open(ana);
  await expect(shown(page, 'Jamor Courts')).toBeVisible();
  await page.context().setOffline(true);
  await page.clock.fastForward('12:00:00');

  await press(page, /^How did it go/);
  await keyIn(page, '6364');
  await press(page, 'Send to Marta');
  await press(page, 'Back');
  await expect(button(page, 'Notices')).toBeVisible();
  await expect(shown(page, 'How did it go?')).toBeHidden();
});
