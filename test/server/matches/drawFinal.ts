import { drawsApi } from '@core/api/tournamentDraws';
import { confirm, historyOf, logWin, pointsOf } from '../../support/matches';
import type { TestServer } from '../../support/server';
import { openEvent } from '../../support/tournaments';

export const NOW = '2027-03-09T12:00:00Z';
export const DATES = { startDay: '2027-03-06', endDay: '2027-03-20' };
export const ASKED = { isSameMatch: undefined, isFixture: undefined };
export const ON_THE_8TH = { playedOn: '2027-03-08', score: '6-2 7-5' };

/** A final between Ana and Rui. */
export async function drawFinal(
  server: Pick<TestServer, 'addUser'>,
  settings = {},
  addPlayer = server.addUser,
) {
  const organiser = await server.addUser({ name: 'Olga Organiser' });
  const [ana, rui] = [await addPlayer({ name: 'Ana' }), await addPlayer({ name: 'Rui' })];
  const event = await openEvent(organiser, { format: 'knockout', ...DATES, ...settings });
  await event.admit(ana, rui);
  await event.draw();
  async function enter(score: string | null, more = {}) {
    const { params, body } = await event.resultInput(0, score);
    await organiser.call(drawsApi.setResult, {
      params,
      body: { ...body, canAnswer: true, ...more },
    });
    return (await historyOf(ana))[0]?.id;
  }
  async function logAndConfirm(details = {}) {
    const id = await logWin(ana, rui, { ...ON_THE_8TH, ...details });
    await confirm(rui, id);
    return id;
  }
  return { organiser, ana, rui, event, enter, logAndConfirm, points: () => pointsOf([ana, rui]) };
}
