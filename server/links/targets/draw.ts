import { notFound } from '@core/api/errors';
import { eq } from 'drizzle-orm';
import { requireEntry } from '../../tournaments/access';
import { accountIdsOf } from '../../tournaments/stored';
import { entries } from '../../tournaments/tables';
import { claimEntry } from '../claimEntry';
import { loadShareable, showEvent } from './event';
import type { LoadTarget } from './target';

/** Sent by the organiser, or by the guest's partner. */
export const drawTarget: LoadTarget = async (ctx, sender, { subjectId, position }) => {
  const [row] = await ctx.db.select().from(entries).where(eq(entries.id, subjectId));
  if (!row) throw notFound('entry');
  const event = await loadShareable(ctx, sender, row.tournamentId);
  const entry = requireEntry(sender, event, subjectId);
  const guest = entry.players[position];
  if (!guest) throw notFound('guest');
  const place = { entryId: entry.id, seat: position, name: guest.name };
  return {
    opensId: event.id,
    memberIds: accountIdsOf([entry]),
    fellowIds: [event.organiserId, ...accountIdsOf([entry])],
    guestName: guest.account ? null : guest.name,
    shown: showEvent(event),
    accept: (viewer, { isSameMatch }) =>
      claimEntry(ctx, viewer, sender, event, place, { isSameMatch }),
  };
};
