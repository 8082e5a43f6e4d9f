import { id } from '@core/api/fields';
import { nameText } from '@core/api/texts';
import { t } from '@core/language';
import { and, eq, getTableColumns, ne } from 'drizzle-orm';
import { compact, omit } from 'es-toolkit';
import { z } from 'zod';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { closeOrganisedEvents, leaveEvents } from '../../tournaments/leaving';
import { entries, entryPlayers, tournaments } from '../../tournaments/tables';
import { limitText } from '../../visibility/text/limitText';
import { exportFields, type AreaTreatments } from '../treatment';

const IS_UNFINISHED = ne(tournaments.status, 'finished');

const exportedEntries = z.array(
  z.looseObject({
    eventId: id,
    entryId: id,
    event: nameText('tournament', 'event', 'eventId'),
    enteredAs: nameText('entry', null, 'entryId'),
  }),
);

async function exportEntries(ctx: Context, user: Viewer): Promise<object[]> {
  const entered = await ctx.db
    .select({
      eventId: tournaments.id,
      entryId: entries.id,
      event: tournaments.fullName,
      startDay: tournaments.startDay,
      enteredAs: entryPlayers.name,
      hasAgreed: entryPlayers.hasAgreed,
      isAccepted: entries.isAccepted,
      isChampion: entries.isChampion,
    })
    .from(entryPlayers)
    .innerJoin(entries, eq(entries.id, entryPlayers.entryId))
    .innerJoin(tournaments, eq(tournaments.id, entries.tournamentId))
    .where(eq(entryPlayers.userId, user.id));
  return limitText(ctx, user, exportedEntries, entered);
}

async function forgetEntrant(ctx: Context, user: Viewer): Promise<void> {
  await leaveEvents(ctx, user.id);
  await ctx.db.update(entryPlayers).set({ name: '' }).where(eq(entryPlayers.userId, user.id));
}

export const tournamentsTreatments: AreaTreatments = {
  tables: [
    {
      table: tournaments,
      onExport: exportFields(
        tournaments.organiserId,
        omit(getTableColumns(tournaments), ['plan', 'publicSlug']),
      ),
      onDeletion: (ctx, user) => closeOrganisedEvents(ctx, user.id),
    },
    {
      table: entryPlayers,
      onExport: exportEntries,
      onDeletion: forgetEntrant,
    },
  ],
  async warnings({ db }, user) {
    const { length: organised } = await db
      .selectDistinct({ id: tournaments.eventId })
      .from(tournaments)
      .where(and(eq(tournaments.organiserId, user.id), IS_UNFINISHED));
    const entered = await db
      .selectDistinct({ id: tournaments.eventId })
      .from(entryPlayers)
      .innerJoin(tournaments, eq(tournaments.id, entryPlayers.tournamentId))
      .where(and(eq(entryPlayers.userId, user.id), IS_UNFINISHED));
    return compact([
      organised > 0 &&
        t(
          '{count, plural, one {# unfinished event that you organise will end.} other {# unfinished events that you organise will end.}} Results so far stay.',
          { count: organised },
        ),
      entered.length > 0 &&
        t('You will be withdrawn from {count, plural, one {# event} other {# events}}.', {
          count: entered.length,
        }),
    ]);
  },
};
