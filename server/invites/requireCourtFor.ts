import { courtSportRefusal } from '@core/invites';
import type { Sport } from '@core/profile';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { requirePickableCourt } from '../courts/lookup';
import { courts } from '../courts/tables';

/** Passes for no court, a listed one that has the sport, an unlisted place, and the match's own. */
export async function requireCourtFor(
  ctx: Context,
  sport: Sport,
  courtId: string | null | undefined,
  currentId?: string | null,
): Promise<void> {
  if (!courtId || courtId === currentId) return;
  const [court] = await ctx.db
    .select({ sports: courts.sports, status: courts.status })
    .from(courts)
    .where(eq(courts.id, courtId));
  if (court?.status === 'unlisted') return;
  await requirePickableCourt(ctx, courtId);
  const refusal = courtSportRefusal(court, sport);
  if (refusal) throw refusal;
}
