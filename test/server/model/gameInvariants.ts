/** What must hold of a weekly game after every action. */
import { daysAfter, wallTimeIn } from '@core/time';
import { difference, differenceBy, intersection, range } from 'es-toolkit';
import { expect } from 'vitest';
import { scheduleOf } from '../../support/invites';
import { whoIs, type GameTables, type GameWorld } from './gameWorld';

type Step = { before: GameTables; after: GameTables };

const userIdsOf = (rows: { userId: string }[]) => rows.map(({ userId }) => userId);
const told = ({ before, after }: Step, kind: string) =>
  differenceBy(after.notices, before.notices, ({ id }) => id).filter(
    (notice) => notice.kind === kind,
  );

/** The day of the skipped week that the game has gone back to, if it has. */
const restoredIn = ({ before, after }: Step) =>
  before.usual!.skippedDays.find(
    (day) => day === after.usual!.day && after.date.startsAt < before.date.startsAt,
  );

const isSameWeek = (step: Step) => step.before.date.id === step.after.date.id && !restoredIn(step);

export const servedIn = (step: Step) =>
  isSameWeek(step) ? intersection(whoIs(step.before, 'queued'), whoIs(step.after, 'accepted')) : [];

export const GAME_INVARIANTS: Record<string, (world: GameWorld, step: Step) => unknown> = {
  'one date is to come'({ server }, { after: { dates, date } }) {
    const coming = dates.filter(
      ({ isCancelled, startsAt }) => !isCancelled && startsAt > server.clock.now(),
    );
    expect(coming).toEqual([date]);
  },

  'each place is free or has one holder'(_, { after }) {
    const taken = whoIs(after, 'accepted', 'waiting').length + after.guests.length;
    expect(taken).toBeLessThanOrEqual(after.usual!.places);
    expect(taken + after.date.placesLeft!).toBe(after.usual!.places);
  },

  'nobody waits while a place is free'(_, { after }) {
    if (after.date.placesLeft) expect(whoIs(after, 'queued')).toEqual([]);
  },

  'the waiting list keeps its order, and whoever leaves it for a place is told at once'(_, step) {
    const [was, is] = [whoIs(step.before, 'queued'), whoIs(step.after, 'queued')];
    const served = servedIn(step);
    const now = [...served, ...is];
    expect(now).toEqual([...intersection(was, now), ...difference(now, was)]);
    const mailed = told(step, 'waitingListServed').filter(({ isMailSettled }) => isMailSettled);
    expect(userIdsOf(mailed).sort()).toEqual(served.sort());
  },

  'its host is a regular, and every regular has a say in the coming date'(_, { after }) {
    expect(userIdsOf(after.regulars)).toContain(after.date.hostId);
    expect(difference(userIdsOf(after.regulars), userIdsOf(after.seats))).toEqual([]);
    expect(intersection(userIdsOf(after.regulars), whoIs(after, 'requested'))).toEqual([]);
  },

  'a new date is at the usual time of the next week that isn’t skipped, and asks each regular'(
    _,
    step,
  ) {
    const { date, regulars } = step.after;
    if (isSameWeek(step)) return;
    const { day, time, skippedDays } = step.before.usual!;
    const later = range(1, skippedDays.length + 2).map((week) => daysAfter(day, 7 * week));
    const next = restoredIn(step) ?? difference(later, skippedDays)[0];
    expect(wallTimeIn('Europe/Lisbon', date.startsAt)).toEqual({ day: next, time });
    const others = difference(userIdsOf(regulars), [date.hostId]).sort();
    expect(whoIs(step.after, 'asked').sort()).toEqual(others);
    const asking = restoredIn(step) ? 'regularAskedAfterAll' : 'regularAsked';
    expect(userIdsOf(told(step, asking)).sort()).toEqual(others);
  },

  'two with a block between them are never both regulars, nor both want to play'(_, { after }) {
    const keen = whoIs(after, 'accepted', 'waiting', 'queued', 'requested');
    for (const { blockerId, blockedId } of after.blocks)
      for (const ids of [keen, userIdsOf(after.regulars)])
        expect(intersection(ids, [blockerId, blockedId]).length).toBeLessThan(2);
  },

  async 'a schedule holds the date just when its player is In with someone'(
    { chance, players },
    { after },
  ) {
    const player = chance.choice(players)!;
    const inIds = whoIs(after, 'accepted');
    const isOn = inIds.includes(player.id) && inIds.length + after.guests.length > 1;
    expect((await scheduleOf(player)).includes(after.date.id)).toBe(isOn);
  },
};
