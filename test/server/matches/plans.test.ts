/** A match and the plan that it came from. */
import { matchesApi } from '@core/api/matches';
import { loadPlanResults } from '@server/matches/ofPlan';
import { matches } from '@server/matches/tables';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { blocksApi } from '@core/api/blocks';
import { CITIES } from '../../support/database';
import { agree, anaAndMarta } from '../../support/invites';
import { confirm, dispute, historyOf, logWin, matchBody, matchOf } from '../../support/matches';
import { noticesOf } from '../../support/notices';
import { serverAt } from '../club/stoppedClock';
import { trips } from '@server/club/tables';

const server = await serverAt('2027-03-08T12:00:00Z');
const THAT_DAY = { playedOn: '2027-03-08', isSameMatch: undefined };

async function playedPlan() {
  const [ana, marta] = await anaAndMarta(server);
  const plan = await agree(ana, marta, { startsAt: '2027-03-08T18:00:00Z' });
  server.clock.set('2027-03-09T09:00:00Z');
  return { ana, marta, inviteId: plan.id };
}

test('a log of a plan’s day is its result, and a further score for it is asked about', async () => {
  const { ana, marta, inviteId } = await playedPlan();
  const id = await logWin(ana, marta, THAT_DAY);
  await confirm(marta, id);
  const again = (isSameMatch?: boolean) =>
    logWin(marta, ana, { inviteId, playedOn: '2027-03-09', score: '3-6 3-6', isSameMatch });
  await expect(again()).rejects.toMatchObject({
    field: 'isSameMatch',
    reason: expect.stringContaining('3-6 4-6'),
  });
  expect(await again(true)).toBe(id);
  const second = await again(false);
  const results = await server.act((ctx) => loadPlanResults(ctx, ana, inviteId));
  expect(results.map((match) => match.id).sort()).toEqual([id, second].sort());
});

test('nobody ties a match to a plan that isn’t theirs', async () => {
  const { ana, inviteId } = await playedPlan();
  const id = await logWin(await server.addUser(), ana, { ...THAT_DAY, inviteId });
  expect((await matchOf(ana, id)).inviteId).toBeNull();
});

test('a result crosses a block once for a plan agreed before it, without a notice', async () => {
  const { ana, marta, inviteId } = await playedPlan();
  await marta.call(blocksApi.block, { params: { id: ana.id } });
  const told = await noticesOf(marta);
  const id = await logWin(ana, marta, THAT_DAY);
  const edit = () =>
    ana.call(matchesApi.edit, {
      params: { id },
      body: matchBody(marta, { score: '6-0', version: 1 }),
    });
  await expect(edit()).rejects.toMatchObject({ code: 'not_found' });
  await dispute(marta, id);
  await edit();
  await ana.call(matchesApi.withdraw, { params: { id } });
  await expect(logWin(ana, marta, { inviteId })).rejects.toMatchObject({ code: 'not_found' });
  expect([await noticesOf(marta), await historyOf(marta)]).toEqual([told, []]);
});

test('a match that was played on a trip is in that city', async () => {
  const [ana, marta] = await anaAndMarta(server);
  const trip = {
    firstDay: '2027-03-07',
    lastDay: '2027-03-12',
    endsAt: new Date('2027-03-13'),
    note: '',
  };
  await server.act(({ db }) =>
    db.insert(trips).values({ ...trip, userId: ana.id, cityId: CITIES.tokyo }),
  );
  for (const playedOn of ['2027-03-06', '2027-03-07']) await logWin(ana, marta, { playedOn });
  const logged = await server.act(({ db }) =>
    db.select().from(matches).where(eq(matches.reporterId, ana.id)).orderBy(matches.playedOn),
  );
  expect(logged.map(({ cityId }) => cityId)).toEqual([CITIES.lisbon, CITIES.tokyo]);
});
