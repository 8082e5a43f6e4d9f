import { extraPlayerRefusal, formatNeed, freePlaces, stillIn } from '@core/invites';
import { contestName } from '@core/ranking';
import { wallTimeIn } from '@core/time';
import { compact } from 'es-toolkit';
import { writeDay } from '../../http/pageDates';
import { joinAsHostsGuest } from '../../invites/join';
import { isParticipant, loadInviteRow, toInvite } from '../../invites/read';
import type { LoadTarget } from './target';

export const matchTarget: LoadTarget = async (ctx, sender, { subjectId }) => {
  const row = await loadInviteRow(ctx, subjectId, isParticipant(sender));
  const invite = toInvite(sender, row, ctx.now);
  const refusal = extraPlayerRefusal(invite, ctx.now);
  if (refusal?.code === 'forbidden') throw refusal;
  const need = !refusal && formatNeed(row.discipline, freePlaces(invite));
  const { day, time } = wallTimeIn(row.city.timeZone, row.startsAt);
  return {
    opensId: row.id,
    memberIds: stillIn(row.players).map(({ id }) => id),
    fellowIds: row.players.map(({ id }) => id),
    closedReason: refusal?.reason,
    shown: {
      sport: row.sport,
      what: compact([contestName(row), need]).join(' · '),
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
