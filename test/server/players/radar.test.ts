import { playersApi } from '@core/api/players';
import { profileApi } from '@core/api/profile';
import { LEVELS, PACES, STYLES } from '@core/profile';
import { compatibility } from '@core/radar';
import { updateProfile } from '@server/players/profile';
import { sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serverForFile } from '../serverForFile';

const CITY_SIZE = 70;
const server = await serverForFile();
const me = await server.addUser();
const others = await Promise.all(Array.from({ length: CITY_SIZE }, () => server.addUser()));

const anySlot = fc
  .tuple(fc.nat(6), fc.integer({ min: 14, max: 21 }), fc.integer({ min: 1, max: 3 }))
  .map(([weekday, startHour, hours]) => ({ weekday, startHour, endHour: startHour + hours }));
const anyPlayer = (levels, traits = {}) =>
  fc.record({
    level: fc.constantFrom(...levels),
    style: fc.constantFrom(null, ...STYLES),
    pace: fc.constantFrom(null, ...PACES),
    availability: fc.array(anySlot, { maxLength: 9 }),
    ...traits,
  });
const asProfile = ({ level, ...rest }) => ({ ...rest, levels: [{ sport: 'tennis', level }] });

test.each([
  ['of every level', LEVELS],
  ['of close levels, full of ties', [3, 3.5]],
  ['of beginners and professionals', [1, 7]],
  ['told apart by schedule alone', [4], { style: fc.constant('net'), pace: fc.constant('fast') }],
])('the radar equals brute force in a random city %s', async (_, levels, traits?) => {
  const city = fc.sample(anyPlayer(levels, traits), { seed: 7, numRuns: CITY_SIZE });
  await server.act(async (ctx) => {
    for (const [index, player] of city.entries())
      await updateProfile(ctx, others[index], asProfile(player));
  });

  await fc.assert(
    fc.asyncProperty(fc.oneof(anyPlayer(LEVELS), anyPlayer(levels, traits)), async (mine) => {
      await me.call(profileApi.update, { body: asProfile(mine) });
      const scored = city.map((player, index) => ({
        id: others[index].id,
        score: compatibility(mine, player).score,
      }));
      const { items } = await me.call(playersApi.radar, { query: { sport: 'tennis' } });
      expect(items).toMatchObject(sortBy(scored, [({ score }) => -score, 'id']).slice(0, 20));
    }),
    { seed: 11, numRuns: 25 },
  );
});
