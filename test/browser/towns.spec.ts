import { TOWNS } from '../support/database';
import { playMatch } from '../support/matches';
import { expect, fill, press, shown, snap, test } from './fixtures';
import { moveTo } from './moveTo';
import { filterBy } from './tabs';

test(
  'a suburb sees its whole area, and the next one by name',
  { tag: '@nearby' },
  async ({ server, open }) => {
    const [ana, marta, rui] = await Promise.all(
      [
        { name: 'Ana Silva', cityId: TOWNS.amadora },
        { name: 'Marta Reis' },
        { name: 'Rui Neves', cityId: TOWNS.odivelas },
        { name: 'Sara Reis', cityId: TOWNS.setubal },
      ].map(server.addUser),
    );
    await playMatch(marta, rui);

    const page = await open(ana, '/players?view=radar');
    const row = (name: RegExp) => page.getByRole('button', { name });
    await expect(row(/Marta Reis.*Lisbon/)).toBeVisible();
    await snap(page, 'towns-radar');
    await filterBy(page, 'Only my town');
    await expect(shown(page, 'Nothing to show in Amadora itself')).toBeVisible();
    await snap(page, 'towns-empty');
    await press(page, 'Show the whole area');
    await expect(row(/Rui Neves.*Odivelas/)).toBeVisible();

    await moveTo(page, '/ranking');
    await expect(row(/2 Rui Neves.*Odivelas/)).toBeVisible();
    await snap(page, 'towns-ranking');

    await moveTo(page, '/log');
    await press(page, /opponent/i);
    await fill(page, 'Search by name', 'reis');
    await expect(row(/Sara Reis.*Setúbal/)).toBeVisible();
    await snap(page, 'towns-picker');
  },
);
