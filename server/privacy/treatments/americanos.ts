import { tableOf } from '@core/tournament/americano';
import { and, eq, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { users } from '../../accounts/tables';
import type { Viewer } from '../../accounts/viewer';
import { startedOrPlayedBy } from '../../americanos/access';
import { pageOfAmericanos } from '../../americanos/present';
import { americanoPlayers, americanos } from '../../americanos/tables';
import type { Context } from '../../context';
import { exportFields, type AreaTreatments } from '../treatment';

async function* exportAmericanos(ctx: Context, user: Viewer): AsyncGenerator<object[]> {
  let cursor: string | undefined;
  do {
    const { items, next } = await pageOfAmericanos(ctx, user, { cursor });
    yield items.map((stored) => {
      const own = stored.players.find(({ userId }) => userId === user.id);
      return {
        ...pick(stored, ['id', 'format', 'sport', 'pointTotal', 'startedAt', 'rounds']),
        ownResult: tableOf(stored).find(({ id }) => id === own?.id) ?? null,
      };
    });
    cursor = next ?? undefined;
  } while (cursor);
}

/** One that is in nobody else's History goes, with its guests' names. The rest lose the user's link. */
async function forgetAmericanos({ db }: Context, user: Viewer): Promise<void> {
  const isUnshared = sql`not exists (select from ${users}
    where users.id <> ${user.id} and standing <> 'deleted' and users.id in (select americanos.starter_id
      union select user_id from ${americanoPlayers} where americano_id = americanos.id))`;
  await db.delete(americanos).where(and(startedOrPlayedBy(user.id), isUnshared));
  await db.update(americanos).set({ publicSlug: null }).where(eq(americanos.starterId, user.id));
}

export const americanosTreatments: AreaTreatments = {
  tables: [
    { table: americanos, onExport: exportAmericanos, onDeletion: forgetAmericanos },
    {
      table: americanoPlayers,
      onExport: exportFields(americanoPlayers.addedById, {
        id: americanoPlayers.id,
        americanoId: americanoPlayers.americanoId,
        guestName: americanoPlayers.name,
      }),
      onDeletion: ({ db }, user) =>
        db
          .update(americanoPlayers)
          .set({ hasLeft: true })
          .where(eq(americanoPlayers.userId, user.id)),
    },
  ],
};
