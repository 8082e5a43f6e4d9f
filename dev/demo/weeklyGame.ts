/** A weekly padel game that the organiser hosts, and that is asking the member. */
import { dayIn, daysAfter, instantAt } from '@core/time';
import type { Context } from '@server/context';
import { courts, IS_PUBLISHED } from '@server/courts/tables';
import { answerInvite } from '@server/invites/answer';
import { addGuest } from '@server/invites/games/guests';
import { addRegular } from '@server/invites/games/regulars';
import { setWeekSkipped } from '@server/invites/games/skippedWeeks';
import { joinOpenMatch, postOpenMatch } from '@server/invites/openMatches';
import { subHours } from 'date-fns/subHours';
import type { Cast } from './cast';

export async function addDemoWeeklyGame(today: Context, cast: Cast): Promise<void> {
  const ctx = { ...today, now: subHours(today.now, 9) };
  const { player, member, organiser } = cast;
  const { timeZone } = organiser.city;
  const [newcomer, away, undecided, ...keen] = cast.adults
    .filter(({ sports }) => sports.includes('padel'))
    .slice(-7);
  const venues = await ctx.db.select().from(courts).where(IS_PUBLISHED).orderBy(courts.name);

  const day = daysAfter(dayIn(timeZone, today.now), 6);
  const id = await postOpenMatch(ctx, organiser, {
    sport: 'padel',
    discipline: 'doubles',
    startsAt: instantAt(timeZone, day, '21:00').toISOString(),
    courtId: venues.find(({ sports }) => sports.includes('padel'))?.id,
    minLevel: 2,
    maxLevel: 5,
    playersWanted: 7,
    isWeekly: true,
    note: 'Two courts booked.',
  });
  await setWeekSkipped(ctx, organiser, id, daysAfter(day, 21), true);
  for (const regular of [player, member, away, undecided, ...keen])
    await addRegular(ctx, organiser, id, regular.id);
  await addGuest(ctx, organiser, id, { name: 'Teresa Matos', isRegular: true });
  for (const regular of [player, ...keen])
    await answerInvite(ctx, regular, id, { answer: 'accepted', version: 1 });
  await answerInvite(ctx, away, id, { answer: 'declined', version: 1 });
  await joinOpenMatch(ctx, newcomer, id, 1);
}
