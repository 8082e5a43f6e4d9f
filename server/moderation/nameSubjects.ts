import { readName } from '@core/api/texts';
import { listAll, t } from '@core/language';
import { playerIdsOf, type LineUpPlayer } from '@core/matches';
import { SPORT_NAMES } from '@core/profile';
import { writeScore } from '@core/scoring';
import { firstName } from '@core/text';
import { inArray } from 'drizzle-orm';
import type { Context } from '../context';
import { courts } from '../courts/tables';
import { writeDays } from '../http/pageDates';
import { matches } from '../matches/tables';
import { describeAccounts } from './visibleAccounts';

/** Says which match or court each of these ids is, for the log. Other ids get no name. */
export async function nameSubjects(ctx: Context, ids: string[]): Promise<Map<string, string>> {
  const played = await ctx.db.select().from(matches).where(inArray(matches.id, ids));
  const listed = await ctx.db
    .select({ id: courts.id, name: courts.name })
    .from(courts)
    .where(inArray(courts.id, ids));
  const players = await describeAccounts(
    ctx,
    played.flatMap(({ lineUp }) => playerIdsOf(lineUp)),
  );

  function nameOf(player: LineUpPlayer): string {
    if (!('userId' in player)) return t('a guest');
    const { name, standing } = players[player.userId];
    return standing === 'deleted' ? name : firstName(name);
  }

  return new Map([
    ...listed.map(({ id, name }) => [id, readName('court', name)] as const),
    ...played.map(({ id, lineUp, score, sport, playedOn }) => {
      const [first, second] = [lineUp.a, lineUp.b].map((side) => listAll(side.map(nameOf)));
      const day = writeDays(playedOn, playedOn);
      return [
        id,
        [
          t('{first} v {second}', { first, second }),
          writeScore(score),
          SPORT_NAMES[sport],
          day,
        ].join(', '),
      ] as const;
    }),
  ]);
}
