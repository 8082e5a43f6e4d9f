import { pulseApi } from '@core/api/club/pulse';
import { expect, test } from 'vitest';
import { CITIES } from '../../support/database';
import { postOpen } from '../../support/invites';
import { logWin, playMatch } from '../../support/matches';
import { addMember } from '../../support/members';
import { addCourt } from '../courts/anyCourt';
import { serverAt } from './stoppedClock';

// Half past midnight on the 15th, in Lisbon.
const server = await serverAt('2027-07-14T23:30:00Z');

test('the pulse totals the city’s confirmed adult matches of seven days', async () => {
  const sports = ['tennis', 'padel'];
  const [member, ana, rui] = [
    await addMember(server),
    await server.addUser({ sports }),
    await server.addUser({ sports }),
  ];
  const { id: courtId } = await addCourt(rui, { name: 'Jamor' });
  await playMatch(ana, rui, { playedOn: '2027-07-15', courtId });
  await playMatch(ana, member, { playedOn: '2027-07-15', courtId });
  await playMatch(rui, ana, { playedOn: '2027-07-09', sport: 'padel' });
  await playMatch(rui, ana, { playedOn: '2027-07-08' });
  await postOpen(ana, { startsAt: '2027-07-16T18:00:00Z' });

  const uncounted = { playedOn: '2027-07-12' };
  await logWin(ana, rui, uncounted);
  await playMatch(await server.addYouth(), await server.addYouth(), { ...uncounted, courtId });
  await playMatch(await server.addUser({ cityId: CITIES.porto }), ana, uncounted);

  const { days, ...totals } = await member.call(pulseApi.get);
  expect(days.map(({ matches }) => matches)).toEqual([1, 0, 0, 0, 0, 0, 2]);
  expect(totals).toEqual({
    matchesTheWeekBefore: 1,
    players: 3,
    openMatches: 1,
    sports: [
      { sport: 'tennis', matches: 2 },
      { sport: 'padel', matches: 1 },
    ],
    courts: [{ id: courtId, name: 'Jamor', matches: 2 }],
  });
});
