/** The people of the model test, and the truth about what they played and wrote. */
import { healthApi } from '@core/api/club/health';
import { dayIn, daysAfter, type Day } from '@core/time';
import { matches } from '@server/matches/tables';
import { notices } from '@server/notices/tables';
import { ledger } from '@server/ranking/tables';
import { range } from 'es-toolkit';
import { Random } from 'random';
import { addMember } from '../../support/members';
import { addOperator } from '../../support/operators';
import type { TestUser } from '../../support/server';
import { drawnEvent, guestNames, openEvent } from '../../support/tournaments';
import type { serverAt } from '../club/stoppedClock';
import { sendingAtTimesTwice } from './runChecked';

/** A match that really took place. No two have the same first sets, so any report can be traced. */
export interface Played {
  winner: TestUser;
  loser: TestUser;
  firstSets: string;
  day: Day;
  inviteId?: string;
  fixtureNo?: number;
}

const WON_SETS = ['6-0', '6-1', '6-2', '6-3', '6-4', '7-5', '7-6'];
export const reversed = (sets: string) => sets.replace(/(\d+)-(\d+)/g, '$2-$1');

export async function openWorld(server: Awaited<ReturnType<typeof serverAt>>, seed: number) {
  const chance = new Random(seed);
  const today = () => dayIn('Europe/Lisbon', server.clock.now());
  const players = await Promise.all(
    range(4).map((n) => addMember(server, { name: `Player ${n}` })),
  );
  const consents = await Promise.all(
    players.map((player) => player.call(healthApi.connect, { body: { storeName: 'Watch' } })),
  );
  const organiser = await server.addUser();
  const league = await openEvent(organiser, {
    format: 'league',
    playersEnterResults: seed % 2 === 0,
    startDay: daysAfter(today(), -3),
    endDay: daysAfter(today(), 60),
  });
  await league.admit(...players);
  await league.draw();
  const ofGuests = (rules: object) =>
    drawnEvent(organiser, guestNames(7), { ...rules, startDay: today(), endDay: today() });
  const boxes = await ofGuests({ format: 'boxes' });
  const cup = await ofGuests({ format: 'knockout', hasConsolation: true });

  return {
    server,
    chance,
    today,
    players,
    organiser,
    league,
    boxes,
    cup,
    operator: await addOperator(server),
    played: [] as Played[],
    unusedSets: WON_SETS.flatMap((first) =>
      WON_SETS.map((second) => `${first} ${reversed(second)}`),
    ),
    /** Each text that a player has written in a note and not removed. */
    notes: new Map<string, TestUser>(),

    /** Gives the day a row in a player's Health. */
    wearWatch(player: TestUser, day: Day) {
      const { consentId } = consents[players.indexOf(player)];
      const days = [{ day, steps: 9000, sleepMinutes: 400, workouts: [] }];
      return player.call(healthApi.sync, { body: { consentId, days } });
    },

    send: sendingAtTimesTwice(chance),

    readTables: () =>
      server.act(async ({ db }) => {
        const ids = [organiser, ...players].map(({ id }) => id);
        const all = await db.select().from(matches).orderBy(matches.createdAt);
        return {
          matches: all.filter(({ reporterId }) => ids.includes(reporterId)),
          ledger: await db.select().from(ledger),
          notices: await db.select().from(notices),
          boxes: await boxes.get(),
          cup: await cup.get(),
        };
      }),
  };
}

export type World = Awaited<ReturnType<typeof openWorld>>;
export type Tables = Awaited<ReturnType<World['readTables']>>;
