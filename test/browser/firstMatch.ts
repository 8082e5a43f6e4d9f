import { expect, fill, press, shown, snap } from './fixtures';
import { keyIn } from './scoring';
import { fillSignUp, finishSignUp } from './signUp';

/** The main job, from two sign-ups to a ranking that outlasts a restart. */
export async function playFirstMatch(server, open) {
  async function join(name: string, email: string) {
    const page = await open(null);
    await fillSignUp(page, { name, email });
    await finishSignUp(page, server, email);
    await press(page, 'Start playing');
    await expect(page.getByRole('tab', { name: 'Ranking' })).toBeVisible();
    return page;
  }
  const marta = await join('Marta Reis', 'marta@example.org');
  const ana = await join('Ana Silva', 'ana@example.org');

  await fill(ana, 'Tennis players', 'mar');
  await press(ana, /Marta Reis/);
  await press(ana, 'Log a match');
  await keyIn(ana, '6364');
  await expect(shown(ana, 'Marta has 7 days to confirm. You gain 30 points.')).toBeVisible();
  await press(ana, 'Send to Marta');
  await expect(shown(ana, 'Waiting for Marta to confirm.')).toBeVisible();
  await snap(ana, 'match-sent');

  await press(marta, /Confirm a result.*Ana Silva · Lost 3-6 4-6/);
  await snap(marta, 'match-to-confirm');
  await press(marta, 'Confirm');
  await expect(shown(marta, '+5 points')).toBeVisible();
  await expect(shown(ana, '+30 points')).toBeVisible();

  await server.restart();
  for (const [page, rows] of [
    [ana, [/^1 You .* 30$/, /^2 Marta Reis .* 5$/]],
    [marta, [/^1 Ana Silva .* 30$/, /^2 You .* 5$/]],
  ] as const) {
    await page.goto('/ranking');
    for (const name of rows) await expect(page.getByRole('button', { name })).toBeVisible();
  }
}
