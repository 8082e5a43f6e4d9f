/** What becomes of someone's events when their account goes, or crosses the youth line. */
import { NO_CONTACT } from '@core/api/contactDetails';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { announce, followersOf, saveEvent } from './announce';
import { callOffPlans } from './draws/callOffPlans';
import { dropEntry } from './entries/answer';
import { changeWithdrawal } from './entries/withdraw';
import { removeCategory } from './lifecycle';
import { lockEvent } from './lock';
import { accountIdsOf, stateOf } from './stored';
import { entryPlayers, tournaments } from './tables';

/** Entries that aren't in a draw go, and running ones are withdrawn. What was played stays. */
export async function leaveEvents(ctx: Context, userId: string): Promise<void> {
  const entered = await ctx.db
    .select({ tournamentId: entryPlayers.tournamentId })
    .from(entryPlayers)
    .where(eq(entryPlayers.userId, userId))
    .orderBy(entryPlayers.tournamentId);
  for (const { tournamentId } of entered) {
    const event = await lockEvent(ctx, tournamentId);
    const entry = event.entries.find((listed) => accountIdsOf([listed]).includes(userId));
    if (!entry) continue;
    if (!event.plan?.entrants.includes(entry.id)) {
      await dropEntry(ctx, { id: userId }, event, entry);
    } else if (event.status === 'running' && stateOf(entry) === 'in') {
      await changeWithdrawal(ctx, { id: userId }, event, entry, true);
    }
  }
}

/** Categories without a result are called off. The others stay as a record, without contact or link. */
export async function closeOrganisedEvents(ctx: Context, organiserId: string): Promise<void> {
  const organised = await ctx.db
    .select({ id: tournaments.id })
    .from(tournaments)
    .where(eq(tournaments.organiserId, organiserId))
    .orderBy(tournaments.id);
  for (const { id } of organised) {
    const event = await lockEvent(ctx, id);
    if (!event.fixtures.some(({ result }) => result)) {
      await removeCategory(ctx, event);
      continue;
    }
    await saveEvent(ctx, event, { contact: NO_CONTACT, about: '', publicSlug: null });
    if (event.status === 'finished') continue;
    await callOffPlans(ctx, id);
    await saveEvent(ctx, event, { status: 'finished', isCutShort: true });
    await announce(ctx, event, {
      to: followersOf(event.entries),
      kind: 'eventLostOrganiser',
      by: { id: organiserId },
    });
  }
}
