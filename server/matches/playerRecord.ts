import type { ReplyOf } from '@core/api/endpoint';
import type { historyApi } from '@core/api/matchHistory';
import { readStrength } from '@core/level';
import { recordOf } from '@core/matches';
import { eq } from 'drizzle-orm';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { preparedQuery, type Given } from '../db/prepared';
import { loadPlayProfile } from '../players/profile';
import { loadPlacings } from '../ranking/placings';
import { requireReach } from '../visibility/reach';
import { strengthColumns } from './strengths';
import { strengths } from './tables';
import { loadWinRecord, loadWinRecords } from './winRecords';

const findStrengths = preparedQuery((db, { playerId }: Given<{ playerId: string }>) =>
  db
    .select({ ...strengthColumns, sport: strengths.sport })
    .from(strengths)
    .where(eq(strengths.userId, playerId)),
);

export async function loadPlayerRecord(
  ctx: Context,
  viewer: Viewer,
  playerId: string,
): Promise<ReplyOf<typeof historyApi.playerRecord>> {
  await requireReach(ctx, viewer, 'approach', [playerId]);
  const [{ levels }, measured, placings, recordIn, headToHead] = await Promise.all([
    loadPlayProfile(ctx, playerId),
    findStrengths(ctx.db, { playerId }),
    loadPlacings(ctx, playerId),
    loadWinRecords(ctx, playerId),
    playerId === viewer.id ? recordOf([]) : loadWinRecord(ctx, viewer.id, { opponentId: playerId }),
  ]);
  const sports = levels.map(({ sport, level }) => {
    const strength = measured.find((row) => row.sport === sport);
    return {
      sport,
      selfRated: level,
      measured: strength ? readStrength(strength, level) : null,
      record: recordIn(sport),
      placings: placings.filter((placing) => placing.sport === sport),
    };
  });
  return { sports, headToHead };
}
