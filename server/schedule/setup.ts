/** What helps someone fill in a new invite. */
import type { InviteSetup, InviteSetupQuery } from '@core/api/invites';
import { suggestTimes } from '@core/schedule';
import { and, eq, sql } from 'drizzle-orm';
import { compact, uniq } from 'es-toolkit';
import { users } from '../accounts/tables';
import type { Viewer } from '../accounts/viewer';
import { requireCity } from '../cities/lookup';
import type { Context } from '../context';
import { courtRefColumns } from '../courts/lookup';
import { courts, IS_PUBLISHED } from '../courts/tables';
import { preparedQuery, type Given } from '../db/prepared';
import { shownTo } from '../players/shownTo';
import { profiles } from '../players/tables';
import { personColumns, toPerson } from '../visibility/people';
import { reachable, VIEWER_PLACEHOLDER, type ViewerRef } from '../visibility/reach';
import { PLAYS } from '../invites/requirePlayers';
import { loadSchedule } from './loadSchedule';
import { meetingCities, whereaboutsIn } from './whereabouts';

export async function loadInviteSetup(
  ctx: Context,
  viewer: Viewer,
  { playerId, courtId, cityId, sport }: InviteSetupQuery,
): Promise<InviteSetup> {
  const [player] = playerId
    ? await ctx.db
        .select({ ...personColumns, sports: users.sports, cityId: users.cityId })
        .from(users)
        .where(and(eq(users.id, playerId), PLAYS, reachable(viewer, 'approach')))
    : [];
  const [court] = courtId
    ? await ctx.db
        .select({ ...courtRefColumns, sports: courts.sports, cityId: courts.cityId })
        .from(courts)
        .where(and(eq(courts.id, courtId), IS_PUBLISHED))
    : [];

  const everyonesSports = compact([court?.sports, player?.sports, viewer.sports]);
  return {
    player: player ? toPerson(viewer, player) : null,
    court: court ?? null,
    sport:
      sport ??
      viewer.sports.find((own) => everyonesSports.every((sports) => sports.includes(own))) ??
      everyonesSports[0][0],
    cities: await meetingCities(ctx, viewer, {
      givenId: cityId ?? court?.cityId,
      playersId: player?.cityId,
    }),
  };
}

const findAvailability = preparedQuery((db, given: Given<ViewerRef & { everyone: string[] }>) =>
  db
    .select({ availability: shownTo(VIEWER_PLACEHOLDER).availability })
    .from(profiles)
    .innerJoin(users, eq(users.id, profiles.userId))
    .where(
      and(sql`${users.id} = any(${given.everyone})`, reachable(VIEWER_PLACEHOLDER, 'approach')),
    ),
);

/** Only the viewer's own agreed matches are avoided: the others' are not theirs to know. */
export async function loadSuggestedTimes(
  ctx: Context,
  viewer: Viewer,
  playerIds: string[],
  cityId: number | undefined,
): Promise<Date[]> {
  const everyone = uniq([viewer.id, ...playerIds]);
  const city = cityId ? await requireCity(ctx, cityId) : viewer.city;
  const found = await findAvailability(ctx.db, { id: viewer.id, pool: viewer.pool, everyone });
  if (found.length < everyone.length) return [];
  const [first, ...rest] = found.map(({ availability }) => availability);
  const [planned, whereabouts] = await Promise.all([
    loadSchedule(ctx, viewer),
    whereaboutsIn(ctx, viewer, city.id, playerIds),
  ]);
  return suggestTimes([first, ...rest], planned, city.timeZone, ctx.now, whereabouts);
}
