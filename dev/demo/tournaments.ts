import { dayIn, daysAfter } from '@core/time';
import { LARGEST_GROUP } from '@core/tournament';
import type { Viewer } from '@server/accounts/viewer';
import type { Context } from '@server/context';
import { confirmMatch } from '@server/matches/answers';
import { matches } from '@server/matches/tables';
import { notices } from '@server/notices/tables';
import { requireDraw } from '@server/tournaments/phases';
import { drawTournament } from '@server/tournaments/draws/make';
import { bookFixture } from '@server/tournaments/draws/schedule';
import { askToJoin } from '@server/tournaments/entries/join';
import { loadEvent } from '@server/tournaments/load';
import { confirmerIds } from '@core/matches';
import { subDays } from 'date-fns/subDays';
import { and, eq, isNotNull, isNull, notInArray } from 'drizzle-orm';
import type { Cast } from './cast';
import { addClubWeekend } from './clubWeekend';
import { openDemoEvent, playDemoFixtures } from './eventDesk';

const euros = (amount: number) => ({ amount: amount * 100, currency: 'EUR' });
const singly = (players: Viewer[]): Viewer[][] => players.map((player) => [player]);

async function addFinishedCup(today: Context, { organiser, member, adults }: Cast): Promise<void> {
  const ctx = { ...today, now: subDays(today.now, 40) };
  const id = await openDemoEvent(ctx, organiser, {
    name: 'Belém Cup',
    days: [-1, 0],
    format: 'knockout',
    hasThirdPlace: true,
    places: 16,
    fee: euros(12),
    sides: singly([member, ...adults.slice(3, 9)]),
    guests: ['Jorge Valente', 'Kate Whitlow', 'Manuel Brito', 'Sara Quintas'],
  });
  await drawTournament(ctx, organiser, id);
  await playDemoFixtures(today, organiser, id, () => true);
}

async function addLeague(ctx: Context, { organiser, player, adults }: Cast): Promise<void> {
  const id = await openDemoEvent(ctx, organiser, {
    name: 'After Work League',
    about: 'One match a week. Agree a time with your opponent and enter the score yourselves.',
    days: [-19, -19],
    format: 'league',
    groupSize: LARGEST_GROUP,
    isTwiceRound: true,
    playersEnterResults: true,
    places: 6,
    minLevel: 3,
    maxLevel: 4,
    sides: singly([...adults.slice(10, 15), player]),
  });
  await drawTournament(ctx, organiser, id);
  await playDemoFixtures(ctx, organiser, id, ({ round }) => round < 3);
}

async function addWeekendOpen(ctx: Context, { organiser, member, adults }: Cast): Promise<void> {
  const id = await openDemoEvent(ctx, organiser, {
    name: 'Tagus Open',
    about:
      'Groups on the first day, knockout on the second. A super tie-break decides at one set all.',
    days: [0, 1],
    startTime: '09:00',
    places: 24,
    fee: euros(15),
    sides: singly([member, ...adults.slice(15, 27)]),
    guests:
      'Luís Amaral, Emma Keller, Paulo Seixas, Vera Dias, Noah Berg, Raquel Sá, Ivo Mendes, Chiara Conti, Gil Prata, Lia Torres'.split(
        ', ',
      ),
  });
  await drawTournament(ctx, organiser, id);
  await playDemoFixtures(
    ctx,
    organiser,
    id,
    ({ group, round }) => group !== null && (round < 2 || group < 4),
  );
  const day = daysAfter(dayIn(organiser.city.timeZone, ctx.now), 1);
  const times = ['09:00', '11:30', '14:30', '17:00'];
  const courtsTaken = times.map(() => 0);
  for (const [no, { stage, round, a, b }] of requireDraw(
    await loadEvent(ctx, id),
  ).fixtures.entries()) {
    if (stage !== 'knockout' || a.kind === 'bye' || b.kind === 'bye') continue;
    const booking = { court: `Court ${++courtsTaken[round]}`, start: { day, time: times[round] } };
    await bookFixture(ctx, organiser, { id, no }, booking);
  }
}

async function addOpenEvents(ctx: Context, { organiser, adults }: Cast): Promise<string> {
  await openDemoEvent(ctx, organiser, {
    name: 'Sunset Padel Night',
    days: [12, 12],
    sport: 'padel',
    startTime: '17:30',
    endTime: '22:30',
    setFormat: 'pro',
    places: 12,
    fee: euros(24),
    isPartner: true,
    guests: ['Nina Roque / Alex Ferro', 'Tó Lemos / Zé Maria Paz', 'Eva Lind / Mia Holm'],
  });
  await openDemoEvent(ctx, organiser, {
    name: 'Seven Hills Masters',
    days: [30, 31],
    minLevel: 4,
    places: 16,
    fee: euros(30),
    isPartner: true,
    hasEarlyAccess: true,
    guests: ['Manuel Brito'],
  });
  await openDemoEvent(ctx, organiser, {
    name: 'Junior Match Day',
    about: 'Every child plays at least three matches. Lunch is included.',
    days: [16, 16],
    ageBand: 'u16',
    setFormat: 'short',
    places: 12,
    guests: ['Martim Sousa', 'Alice Rocha', 'Davi Leal', 'Luna Esteves'],
  });
  return openDemoEvent(ctx, organiser, {
    name: 'Alfama Amateur Open',
    about: 'Three group matches for everyone, then a knockout. Balls and water are on us.',
    days: [9, 10],
    startTime: '09:30',
    minLevel: 2.5,
    maxLevel: 4,
    places: 16,
    fee: euros(18),
    isPartner: true,
    sides: singly(adults.slice(30, 39)),
    guests: ['Kate Whitlow', 'Noah Berg'],
  });
}

async function confirmResults(ctx: Context, { adults }: Cast): Promise<void> {
  const pending = await ctx.db
    .select()
    .from(matches)
    .where(and(isNotNull(matches.fixtureId), eq(matches.status, 'pending')));
  for (const match of pending) {
    const confirmer = adults.find(({ id }) => confirmerIds(match).includes(id));
    if (confirmer) await confirmMatch(ctx, confirmer, match.id, match.version);
  }
}

export async function addDemoTournaments(ctx: Context, cast: Cast): Promise<void> {
  const unseen = await ctx.db
    .select({ id: notices.id })
    .from(notices)
    .where(isNull(notices.seenAt));
  await addFinishedCup(ctx, cast);
  await addLeague(ctx, cast);
  await addWeekendOpen(ctx, cast);
  await addClubWeekend(ctx, cast);
  const openId = await addOpenEvents(ctx, cast);
  await confirmResults(ctx, cast);
  // Weeks of notices about the demo's past would bury the few that are news.
  const isFromThisPast = and(
    isNull(notices.seenAt),
    notInArray(
      notices.id,
      unseen.map(({ id }) => id),
    ),
  );
  await ctx.db.delete(notices).where(isFromThisPast);
  for (const asker of cast.adults.slice(40, 42)) await askToJoin(ctx, asker, openId, {});
}
