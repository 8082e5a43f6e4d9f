import { profileApi } from '@core/api/profile';
import { invite } from '../support/invites';
import { expect, press, shown, snap, test } from './fixtures';

test('a hidden player who sends an invite can be blocked @contacts', async ({ server, open }) => {
  const [ana, hidden] = [await server.addUser(), await server.addUser({ name: 'Hugo Hidden' })];
  await hidden.call(profileApi.updatePreferences, { body: { isHidden: true } });
  const page = await open(ana, `/invites/${(await invite(hidden, ana)).id}`);

  await press(page, /^Hugo Hidden/);
  await expect(shown(page, 'Their profile may be private.')).toBeVisible();
  await snap(page, 'hidden-profile');
  for (const step of ['More options', 'Block this player', 'Block']) await press(page, step);
  await expect(shown(page, 'You blocked this player.')).toBeVisible();
  await expect(invite(hidden, ana)).rejects.toMatchObject({ code: 'not_found' });
});
