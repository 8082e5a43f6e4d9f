import type { Invite } from '@core/api/invites';
import { MATCH_HOURS } from '@core/schedule';
import { subHours } from 'date-fns/subHours';
import { sortBy } from 'es-toolkit';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { loadAgreed, type ScheduleRange } from '../invites/agreed';
import { loadBookedFixtures } from './bookedFixtures';

const LONGEST_SCHEDULE = 100;

/** Agreed matches with the player's booked fixtures among them, soonest first. */
export async function withBookedFixtures<Match extends Pick<Invite, 'id' | 'startsAt'>>(
  ctx: Context,
  player: Viewer,
  range: ScheduleRange,
  agreed: Promise<Match[]>,
): Promise<(Match | Invite)[]> {
  const [own, booked] = await Promise.all([agreed, loadBookedFixtures(ctx, player, range.since)]);
  return sortBy([...own, ...booked], ['startsAt', 'id']).slice(0, range.limit);
}

/** A player's agreed matches and booked fixtures, soonest first: by default, those that aren't over. */
export function loadSchedule(
  ctx: Context,
  player: Viewer,
  range: ScheduleRange = { since: subHours(ctx.now, MATCH_HOURS), limit: LONGEST_SCHEDULE },
): Promise<Invite[]> {
  return withBookedFixtures(ctx, player, range, loadAgreed(ctx, player, range));
}
