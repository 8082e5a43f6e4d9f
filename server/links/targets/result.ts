import { notFound } from '@core/api/errors';
import { PARTNER_POSITION } from '@core/links';
import { guestAt, playerIdsOf, sideOf, type LineUp, type LineUpPlace } from '@core/matches';
import { contestName } from '@core/ranking';
import { otherSide, scoreSeenBy, writeScore } from '@core/scoring';
import { eq } from 'drizzle-orm';
import { writeDay } from '../../http/pageDates';
import { claimLoggedPlace } from '../../matches/claim';
import { lockMatch } from '../../matches/store';
import { matches } from '../../matches/tables';
import { deadLink, type LoadTarget } from './target';

function placeAt(lineUp: LineUp, senderId: string, position: number): LineUpPlace | undefined {
  const side = sideOf(lineUp, senderId);
  if (!side) return undefined;
  if (position !== PARTNER_POSITION) return { side: otherSide(side), index: position };
  return { side, index: lineUp[side].findIndex((player) => 'guest' in player) };
}

/** A guest in a fixture's result is claimed in its draw, so that the two stay in step. */
export const resultTarget: LoadTarget = async (ctx, sender, { subjectId, position }) => {
  const [match] = await ctx.db.select().from(matches).where(eq(matches.id, subjectId));
  const isOwnLog = match?.reporterId === sender.id && match.pool === 'adult' && !match.fixtureId;
  const place = isOwnLog && placeAt(match.lineUp, sender.id, position);
  if (!place || match.status === 'withdrawn' || match.status === 'void') throw notFound('match');
  const guestName = guestAt(match.lineUp, place);
  return {
    opensId: match.id,
    memberIds: playerIdsOf(match.lineUp),
    fellowIds: playerIdsOf(match.lineUp),
    guestName,
    shown: {
      sport: match.sport,
      what: `${contestName(match)} · ${writeScore(scoreSeenBy(place.side, match.score))}`,
      when: writeDay(match.playedOn),
    },
    async accept(viewer, { isSameMatch }) {
      const locked = await lockMatch(ctx, match.id, [viewer.id]);
      if (sideOf(locked.lineUp, viewer.id)) return;
      if (guestAt(locked.lineUp, place) !== guestName) throw deadLink();
      await claimLoggedPlace(ctx, viewer.id, locked, place, { isSameMatch });
    },
  };
};
