import { notFound } from '@core/api/errors';
import { SPORT_NAMES } from '@core/profile';
import { connectAtOnce, readConnectionState } from '../../invites/contacts/connect';
import type { LoadTarget } from './target';

export const profileTarget: LoadTarget = async (ctx, sender, { subjectId }, reader) => {
  if (subjectId !== sender.id || !sender.isPlayer) throw notFound('player');
  const isConnected =
    reader && (await readConnectionState(ctx, reader.id, sender.id)) === 'connected';
  return {
    opensId: sender.id,
    memberIds: isConnected ? [reader.id] : [],
    shown: {
      sport: sender.sports[0],
      what: sender.sports.map((sport) => SPORT_NAMES[sport]).join(' · '),
      cityName: sender.town.name,
    },
    accept: (viewer) => connectAtOnce(ctx, viewer, sender.id),
  };
};
