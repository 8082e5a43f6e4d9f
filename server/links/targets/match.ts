import { formatNeed, freePlaces, linkRefusal } from '@core/invites';
import { t } from '@core/language';
import { contestName } from '@core/ranking';
import { wallTimeIn } from '@core/time';
import { and, not } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import { writeDay } from '../../http/pageDates';
import { isTurnedAway } from '../../invites/games/admission';
import { hasNoUseForLink, joinAsHostsGuest } from '../../invites/join';
import { loadLatestDate } from '../../invites/load';
import { isParticipant } from '../../invites/participation';
import { toInvite } from '../../invites/read';
import type { LoadTarget } from './target';

/** A weekly game has one link, which leads to its latest date. */
export const matchTarget: LoadTarget = async (ctx, sender, { subjectId }, reader) => {
  const mayBeSeen = and(isParticipant(sender), reader ? not(isTurnedAway(reader.id)) : undefined);
  const row = await loadLatestDate(ctx, subjectId, mayBeSeen);
  const invite = toInvite(sender, row, ctx.now);
  const refusal = linkRefusal(invite, ctx.now);
  if (refusal?.code === 'forbidden') throw refusal;
  const places = freePlaces(invite);
  const need = places > 0 ? formatNeed(row.discipline, places) : t('Full, with a waiting list');
  const { day, time } = wallTimeIn(row.city.timeZone, row.startsAt);
  return {
    opensId: row.id,
    subjectId: row.opening?.gameId,
    memberIds: row.players.filter((player) => hasNoUseForLink(row, player)).map(({ id }) => id),
    fellowIds: row.players.map(({ id }) => id),
    closedReason: refusal?.reason,
    shown: {
      sport: row.sport,
      what: compact([
        contestName(row),
        row.opening?.weekly && t('Every week'),
        !refusal && need,
      ]).join(' · '),
      version: row.version,
      // Once it stops taking players, a match is as private as any other.
      ...(!refusal && {
        when: `${writeDay(day)}, ${time}`,
        cityName: row.town.name,
        court: row.court,
      }),
    },
    accept: (viewer, { version }) => joinAsHostsGuest(ctx, viewer, sender, row.id, version),
  };
};
