/** Five months of results, and one match in each state for the player's login. */
import { matchForm } from '@core/api/matchShapes';
import type { Sport } from '@core/profile';
import { writeScore } from '@core/scoring';
import { dayIn } from '@core/time';
import type { Viewer } from '@server/accounts/viewer';
import type { Context } from '@server/context';
import { courts, IS_PUBLISHED } from '@server/courts/tables';
import { confirmMatch, disputeMatch } from '@server/matches/answers';
import { logMatch } from '@server/matchLog/log';
import { notices } from '@server/notices/tables';
import { listings } from '@server/players/tables';
import { subHours } from 'date-fns/subHours';
import { lt } from 'drizzle-orm';
import { meanBy, orderBy, range, sortBy } from 'es-toolkit';
import type { z } from 'zod';
import type { Cast } from './cast';
import { chance } from './chance';
import { playOut } from './playOut';

interface DemoMatch extends Partial<z.input<typeof matchForm>> {
  daysAgo: number;
  /** The reporter and an opponent; in doubles, then the partner and the other opponent. */
  players: Viewer[];
  answer?: 'confirm' | 'dispute' | 'none';
}

const SEASON_DAYS = 150;

/** Those early in the list play most. */
function season(people: Viewer[], count: number, sport: Sport, onCourt: number): DemoMatch[] {
  const regulars = people.filter(({ sports }) => sports.includes(sport));
  return range(count).map(() => {
    const drawn = regulars.map((player, index) => ({ player, wait: chance.float() * (index + 9) }));
    const chosen = sortBy(drawn, ['wait']).slice(0, onCourt);
    return {
      sport,
      daysAgo: chance.int(2, SEASON_DAYS),
      players: chosen.map(({ player }) => player),
    };
  });
}

function storiesOf({ player, member, organiser, adults, youth, youths }: Cast): DemoMatch[] {
  const note = 'Deep returns to the backhand worked. Keep the toss in front.';
  return [
    { daysAgo: 30, players: [player, member], score: '7-6 4-6 10-7', note },
    { daysAgo: 21, players: [player, adults[5]], score: '6-2 3-1 ret.' },
    { daysAgo: 18, players: [player, adults[6]], score: '6-4 5-5 unfinished' },
    { daysAgo: 16, players: [member, player], score: '6-4 7-5' },
    {
      daysAgo: 12,
      players: [player],
      opponents: [{ guest: 'Uncle Zé' }],
      score: '4-2 4-3',
      format: 'short',
    },
    { daysAgo: 9, players: [player, member], score: '6-4', isFriendly: true },
    { daysAgo: 4, players: [player, organiser], score: '6-3 6-4' },
    { daysAgo: 2, players: [player, adults[4]], score: '4-6 5-7', answer: 'none' },
    { daysAgo: 2, players: [organiser, adults[6]], score: '6-1 6-2', answer: 'dispute' },
    { daysAgo: 1, players: [adults[3], player], score: '2-6 6-4 8-10', answer: 'none' },
    { daysAgo: 1, players: [youths[1], youth], score: '3-6 4-6', answer: 'none' },
  ];
}

export async function addDemoMatches(today: Context, cast: Cast): Promise<void> {
  const { db } = today;
  const venues = await db.select().from(courts).where(IS_PUBLISHED).orderBy(courts.name);
  const selfRated = await db.select().from(listings);
  const levelOf = ({ id }: Viewer): number =>
    selfRated.find(({ userId }) => userId === id)!.level + (id === cast.player.id ? 0.6 : 0);

  async function play({
    daysAgo,
    players,
    answer = 'confirm',
    ...details
  }: DemoMatch): Promise<void> {
    const ctx = { ...today, now: subHours(today.now, daysAgo * 24) };
    const { sport = 'tennis' } = details;
    const [own, theirs] = [0, 1].map((side) => players.filter((_, seat) => seat % 2 === side));
    const open = venues.filter(
      (court) => court.cityId === own[0].city.id && court.sports.includes(sport),
    );
    // Halved, since people mostly pick opponents whom they can give a game.
    const lead = (): number => (meanBy(own, levelOf) - meanBy(theirs, levelOf)) / 2;
    const form = matchForm.parse({
      sport,
      playedOn: dayIn(own[0].city.timeZone, ctx.now),
      courtId: chance.choice(open)?.id,
      partner: own[1] && { userId: own[1].id },
      opponents: theirs.map(({ id }) => ({ userId: id })),
      score: details.score ?? writeScore(playOut(chance, lead())),
      isSameMatch: false,
      isFixture: false,
      ...details,
    });
    const { id } = await logMatch(ctx, own[0], form);
    if (theirs.length === 0 || answer === 'none') return;
    if (answer === 'confirm') await confirmMatch(ctx, theirs[0], id, 1);
    else await disputeMatch(ctx, theirs[0], id, { version: 1, reason: 'score' });
  }

  const keenestFirst = [
    ...cast.adults.slice(3, 8),
    ...cast.adults.slice(0, 3),
    ...cast.adults.slice(8),
  ];
  const plans = [
    ...season(keenestFirst, 190, 'tennis', 2),
    ...season(cast.adults, 30, 'padel', 4),
    ...season(cast.adults, 6, 'beach-tennis', 4),
    ...season(cast.adults, 6, 'tennis', 4),
    ...season(cast.youths, 24, 'tennis', 2),
    ...storiesOf(cast),
  ];
  for (const plan of orderBy(plans, ['daysAgo'], ['desc'])) await play(plan);
  await db
    .update(notices)
    .set({ seenAt: today.now })
    .where(lt(notices.createdAt, subHours(today.now, 30)));
}
