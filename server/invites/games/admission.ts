/** What keeps a player out of a match, however they come to it. */
import { Refusal } from '@core/api/errors';
import { genderRefusal, type GenderRule } from '@core/invites';
import { t } from '@core/language';
import type { Gender } from '@core/profile';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { profiles } from '../../players/tables';
import { blockedWith } from '../../visibility/reach';
import { idsOf } from '../news';
import type { InviteRow, PlayerRow } from '../read';
import { GAME_ID, turnedAway } from '../tables';

/** Returns the player's gender, if the match has a rule about it. */
export async function requireGender(
  { db }: Context,
  opening: { genderRule: GenderRule } | null,
  userId: string,
): Promise<Gender | null> {
  if (!opening || opening.genderRule === 'any') return null;
  const [{ gender }] = await db
    .select({ gender: profiles.gender })
    .from(profiles)
    .where(eq(profiles.userId, userId));
  const refusal = genderRefusal(opening.genderRule, gender);
  if (refusal) throw refusal;
  return gender;
}

export async function hasBlockWith(
  ctx: Context,
  userId: string,
  players: PlayerRow[],
): Promise<boolean> {
  return (await blockedWith(ctx, [userId], idsOf(players))).length > 0;
}

/** A block is silent, so the host learns neither whose it is nor that it is one. */
export function cannotPlayTogether(): Refusal {
  return new Refusal('conflict', t('We can’t invite these players together. Choose someone else.'));
}

/** A condition on `invites`. */
export function isTurnedAway(userId: string): SQL {
  return sql`exists (select from ${turnedAway} where turned_away.user_id = ${userId}
    and turned_away.game_id = ${GAME_ID} and coalesce(turned_away.invite_id, invites.id) = invites.id)`;
}

export async function turnAway(
  { db }: Context,
  row: InviteRow,
  userId: string,
  from: 'date' | 'game',
): Promise<void> {
  const inviteId = from === 'date' ? row.id : null;
  await db
    .insert(turnedAway)
    .values({ userId, gameId: row.opening!.gameId, inviteId })
    .onConflictDoUpdate({ target: [turnedAway.userId, turnedAway.gameId], set: { inviteId } });
}

export async function readmit(
  { db }: Context,
  { opening }: InviteRow,
  userId: string,
): Promise<void> {
  if (!opening) return;
  await db
    .delete(turnedAway)
    .where(and(eq(turnedAway.userId, userId), eq(turnedAway.gameId, opening.gameId)));
}
