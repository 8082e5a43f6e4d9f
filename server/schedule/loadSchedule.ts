import type { Invite } from '@core/api/invites';
import { MATCH_HOURS } from '@core/schedule';
import { subHours } from 'date-fns/subHours';
import { sortBy } from 'es-toolkit';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { loadAgreed, type ScheduleRange } from '../invites/agreed';
import { loadBookedFixtures } from './bookedFixtures';

const LONGEST_SCHEDULE = 100;

/** A player's agreed matches and booked fixtures, soonest first: by default, those that aren't over. */
export async function loadSchedule(
  ctx: Context,
  player: Viewer,
  range: ScheduleRange = { since: subHours(ctx.now, MATCH_HOURS), limit: LONGEST_SCHEDULE },
): Promise<Invite[]> {
  const planned = await Promise.all([
    loadAgreed(ctx, player, range),
    loadBookedFixtures(ctx, player, range.since),
  ]);
  return sortBy(planned.flat(), ['startsAt', 'id']).slice(0, range.limit);
}
