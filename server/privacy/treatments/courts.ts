import { counted } from '@core/text';
import { and, eq, getTableColumns, ne } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { forgetManager } from '../../courts/oversight';
import { courtsManagedBy } from '../../courts/search';
import { courts, IS_PUBLISHED, reviews } from '../../courts/tables';
import { exportRows, type AreaTreatments } from '../treatment';

export const courtsTreatments: AreaTreatments = {
  tables: [
    {
      table: reviews,
      onExport: async ({ db }, user) => [
        ...(await db
          .select(omit(getTableColumns(reviews), ['reply']))
          .from(reviews)
          .where(eq(reviews.authorId, user.id))),
        ...(await db
          .select({ courtId: reviews.courtId, reply: reviews.reply })
          .from(reviews)
          .innerJoin(courts, eq(courts.id, reviews.courtId))
          .where(and(eq(courts.managerId, user.id), ne(reviews.reply, '')))),
      ],
      // The stars stay, so that no court's average moves. A reply may quote or name its reviewer.
      onDeletion: ({ db }, user) =>
        db
          .update(reviews)
          .set({ text: '', reply: '', wasAnswered: true })
          .where(eq(reviews.authorId, user.id)),
    },
    {
      table: courts,
      onExport: exportRows(courts.managerId),
      async onDeletion(ctx, user) {
        const managed = await courtsManagedBy(ctx, user.id);
        await forgetManager(
          ctx,
          managed.map(({ id }) => id),
        );
        const isTheirs = eq(courts.managerId, user.id);
        await ctx.db.update(courts).set({ about: '' }).where(isTheirs);
        await ctx.db.update(courts).set({ status: 'hidden' }).where(and(isTheirs, IS_PUBLISHED));
      },
    },
  ],
  async warnings({ db }, user) {
    const managed = await db.$count(courts, eq(courts.managerId, user.id));
    if (managed === 0) return [];
    const which = managed === 1 ? 'court' : counted(managed, 'court');
    return [
      `The ${which} that you manage will be hidden, without your photos, contact and replies. Matches played there keep the name.`,
    ];
  },
};
