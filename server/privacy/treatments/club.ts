import { membershipState } from '@core/club';
import { t } from '@core/language';
import { and, eq, getTableColumns, isNull, or } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { Viewer } from '../../accounts/viewer';
import { leaveAllGroups } from '../../club/groups/members';
import {
  clubGroups,
  eventGuests,
  groupRemovals,
  healthDays,
  healthLinks,
  memberships,
  subscriptions,
  trips,
} from '../../club/tables';
import type { Context } from '../../context';
import { exportFields, exportRows, ownRows, type AreaTreatments } from '../treatment';

/** A group passes to its next host under the same name, without the words that this one wrote. */
async function leaveGroups(ctx: Context, user: Viewer): Promise<void> {
  const { hostId, writerId } = clubGroups;
  const isWriter = or(eq(writerId, user.id), and(isNull(writerId), eq(hostId, user.id)));
  await ctx.db.update(clubGroups).set({ about: '' }).where(isWriter);
  await leaveAllGroups(ctx, user.id);
}

export const clubTreatments: AreaTreatments = {
  tables: [
    ownRows(healthLinks.userId),
    ownRows(healthDays.userId),
    {
      table: clubGroups,
      onExport: exportRows(clubGroups.hostId),
      onDeletion: leaveGroups,
    },
    ownRows(groupRemovals.userId),
    ownRows(trips.userId),
    ownRows(eventGuests.userId),
    {
      ...ownRows(subscriptions.userId),
      onExport: exportFields(subscriptions.userId, omit(getTableColumns(subscriptions), ['proof'])),
    },
    {
      ...ownRows(memberships.userId),
      onExport: exportFields(memberships.userId, omit(getTableColumns(memberships), ['cardCode'])),
    },
  ],
  async warnings({ db, now }, user) {
    const paid = await db.select().from(subscriptions).where(eq(subscriptions.userId, user.id));
    return paid.some(({ expiresAt }) => membershipState(expiresAt, now) !== 'expired')
      ? [
          t(
            'Your Club membership ends, but the store goes on charging until you cancel the subscription there.',
          ),
        ]
      : [];
  },
};
