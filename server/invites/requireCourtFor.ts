import { courtSportRefusal } from '@core/invites';
import type { Sport } from '@core/profile';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { requirePickableCourt } from '../courts/lookup';
import { courts } from '../courts/tables';

/** Passes for no court, a listed one that has the sport, and the one that the match already has. */
export async function requireCourtFor(
  ctx: Context,
  sport: Sport,
  courtId: string | null | undefined,
  currentId?: string | null,
): Promise<void> {
  if (!courtId || courtId === currentId) return;
  await requirePickableCourt(ctx, courtId);
  const [court] = await ctx.db
    .select({ sports: courts.sports })
    .from(courts)
    .where(eq(courts.id, courtId));
  const refusal = courtSportRefusal(court, sport);
  if (refusal) throw refusal;
}
