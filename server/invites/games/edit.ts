/** A host's changes to an open match. They hold for this date and every later one. */
import { Refusal } from '@core/api/errors';
import type { GameChanges } from '@core/api/games';
import {
  changedRefusal,
  fitsGenderRule,
  isGroupGame,
  timeRefusal,
  type Weekly,
} from '@core/invites';
import { t } from '@core/language';
import { wallTimeIn, weekdayOf } from '@core/time';
import { eq } from 'drizzle-orm';
import { spendAllowance } from '../../accounts/throttle';
import type { Context } from '../../context';
import type { ViewerRef } from '../../visibility/reach';
import { INVITE_ALLOWANCE } from '../createPlan';
import { serveWaitingList } from '../places';
import { closeProposal, moveMatch, proposeAnotherTime } from '../proposals';
import { loadInviteRow } from '../load';
import { requireCourtFor } from '../requireCourtFor';
import { invites, weeklyGames } from '../tables';
import { placesKeptWeekly } from './guests';
import { lockHosted, type GameRow } from './lockHosted';
import { endSeries, startSeries } from './series';

function changesRefusal(row: GameRow, changes: GameChanges): Refusal | null {
  const { minLevel, maxLevel, places } = { ...row.opening, ...changes };
  if (minLevel > maxLevel)
    return new Refusal('invalid', t('The lowest level can’t be above the highest.'), 'maxLevel');
  const taken = Math.max(row.opening.places - row.opening.placesLeft, placesKeptWeekly(row));
  if (places < taken) {
    const reason = t('{taken} places are taken. Take someone out first.', { taken });
    return new Refusal('conflict', reason, 'places');
  }
  return changedRefusal(row, changes.version ?? row.version);
}

/** A match that isn't a group's moves only as its players agree. */
async function changeTimeAndCourt(
  ctx: Context,
  host: ViewerRef,
  row: GameRow,
  changes: GameChanges & { isGroup: boolean },
): Promise<void> {
  const currentCourtId = row.court?.id ?? null;
  const { courtId = currentCourtId } = changes;
  const startsAt = new Date(changes.startsAt ?? row.startsAt);
  if (+startsAt === +row.startsAt && courtId === currentCourtId) return;
  if (!changes.isGroup)
    return proposeAnotherTime(ctx, host, row.id, { startsAt: startsAt.toISOString(), courtId });
  const refusal = timeRefusal(startsAt, ctx.now);
  if (refusal) throw refusal;
  await requireCourtFor(ctx, row.sport, courtId, currentCourtId);
  await moveMatch(ctx, row, host.id, { startsAt, courtId });
}

/** The rule is stored first, since players' genders are read only for a match that has one. */
async function changePlacesAndRule(
  ctx: Context,
  row: GameRow,
  changes: GameChanges,
): Promise<void> {
  const { opening } = row;
  const { places = opening.places, genderRule = opening.genderRule } = changes;
  if (places === opening.places && genderRule === opening.genderRule) return;
  await ctx.db
    .update(invites)
    .set({ genderRule, placesLeft: opening.placesLeft + places - opening.places })
    .where(eq(invites.id, row.id));
  const changed = await loadInviteRow(ctx, row.id);
  const isOnlyLarger = places > opening.places && genderRule === opening.genderRule;
  if (!isOnlyLarger && !fitsGenderRule(changed.opening!, changed.players)) {
    const reason = t(
      'With this change, the players’ profiles wouldn’t fit the game’s gender rule.',
    );
    throw new Refusal('conflict', reason);
  }
  await serveWaitingList(ctx, row.id);
}

/** Weeks off are dates, so they lapse when the game moves to another weekday. */
function usualTimeFrom({ opening, city }: GameRow, startsAt: string): Omit<Weekly, 'comingId'> {
  const usual = wallTimeIn(city.timeZone, startsAt);
  const skippedDays = opening.weekly!.skippedDays.filter(
    (day) => day !== usual.day && weekdayOf(day) === weekdayOf(usual.day),
  );
  return { ...usual, skippedDays };
}

export async function editGame(
  ctx: Context,
  host: ViewerRef,
  inviteId: string,
  changes: GameChanges,
): Promise<void> {
  await spendAllowance(ctx, INVITE_ALLOWANCE, host.id);
  const row = await lockHosted(ctx, host, inviteId);
  const refusal = changesRefusal(row, changes);
  if (refusal) throw refusal;
  const { opening, discipline } = row;
  const { minLevel, maxLevel, admission, startsAt, courtId, note = row.note } = changes;
  const { places = opening.places, isWeekly = opening.weekly !== null } = changes;
  const isGroup =
    opening.isGroup || isGroupGame({ discipline, playersWanted: places - 1, isWeekly });

  await ctx.db
    .update(invites)
    .set({
      minLevel,
      maxLevel,
      admission,
      isGroup,
      ...(note !== row.note && { note, noteById: null }),
    })
    .where(eq(invites.id, inviteId));
  if (isGroup && row.proposal) await closeProposal(ctx, row);
  await changeTimeAndCourt(ctx, host, row, { ...changes, isGroup });
  await changePlacesAndRule(ctx, row, changes);

  if (!isWeekly) return endSeries(ctx, await loadInviteRow(ctx, inviteId));
  if (!opening.weekly) return startSeries(ctx, await loadInviteRow(ctx, inviteId));
  await ctx.db
    .update(weeklyGames)
    .set({ places, courtId, ...(startsAt && usualTimeFrom(row, startsAt)) })
    .where(eq(weeklyGames.id, opening.gameId));
}
