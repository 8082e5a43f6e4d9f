import { connect } from '../support/contacts';
import { expect, press, shown, snap, test } from './fixtures';

const availability = [{ weekday: 1, startHour: 18, endHour: 21 }];

test(
  'a player states a gender and keeps her hours for connections',
  { tag: '@weekly' },
  async ({ server, open }) => {
    const [ana, rui] = await Promise.all(
      ['Ana Silva', 'Rui Neves', 'Alex Costa'].map((name) =>
        server.addUser({ name, availability }),
      ),
    );
    const hers = await open(ana, '/profile');
    await press(hers, 'Edit profile');
    await hers.getByRole('radio', { name: 'Woman' }).click();
    await snap(hers, 'profile-gender');
    await hers.getByRole('switch', { name: /Only connections see my times/ }).click();
    await snap(hers, 'profile-hours');
    await press(hers, 'Save');
    await expect(shown(hers, 'Profile saved.')).toBeVisible();

    const his = await open(rui, '/players?view=search');
    await expect(shown(his, 'Alex Costa')).toBeVisible();
    await press(his, /^Filters/);
    await his.getByRole('radio', { name: 'Woman' }).click();
    await snap(his, 'search-gender');
    await press(his, 'Show players');
    await expect(shown(his, 'Alex Costa')).toBeHidden();
    await press(his, /^Ana Silva/);
    await expect(shown(his, 'Woman · Lisbon')).toBeVisible();
    await snap(his, 'player-gender');
    await shown(his, 'Only their connections see their times.').scrollIntoViewIfNeeded();
    await expect(shown(his, /shared slot/)).toBeHidden();
    await snap(his, 'player-hidden-hours');

    await connect(rui, ana);
    await expect(shown(his, '1 shared slot')).toBeVisible();
  },
);
