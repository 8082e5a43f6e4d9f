import { membershipState } from '@core/club';
import { eq, getTableColumns } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { leaveAllGroups } from '../../club/groups/seats';
import {
  clubGroups,
  eventGuests,
  healthDays,
  healthLinks,
  memberships,
  subscriptions,
  trips,
} from '../../club/tables';
import { exportRows, ownRows, type AreaTreatments } from '../treatment';

export const clubTreatments: AreaTreatments = {
  tables: [
    ownRows(healthLinks.userId),
    ownRows(healthDays.userId),
    {
      table: clubGroups,
      onExport: exportRows(clubGroups.hostId),
      async onDeletion(ctx, user) {
        await ctx.db.update(clubGroups).set({ about: '' }).where(eq(clubGroups.hostId, user.id));
        await leaveAllGroups(ctx, user.id);
      },
    },
    ownRows(trips.userId),
    ownRows(eventGuests.userId),
    {
      ...ownRows(subscriptions.userId),
      onExport: ({ db }, user) =>
        db
          .select(omit(getTableColumns(subscriptions), ['proof']))
          .from(subscriptions)
          .where(eq(subscriptions.userId, user.id)),
    },
    {
      ...ownRows(memberships.userId),
      onExport: ({ db }, user) =>
        db
          .select(omit(getTableColumns(memberships), ['cardCode']))
          .from(memberships)
          .where(eq(memberships.userId, user.id)),
    },
  ],
  async warnings({ db, now }, user) {
    const paid = await db.select().from(subscriptions).where(eq(subscriptions.userId, user.id));
    return paid.some(({ expiresAt }) => membershipState(expiresAt, now) !== 'expired')
      ? [
          'Your Club membership ends, but the store goes on charging until you cancel the subscription there.',
        ]
      : [];
  },
};
