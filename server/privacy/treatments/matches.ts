import { matchSummary } from '@core/api/matchShapes';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { withdrawUnconfirmedMatches } from '../../matches/answers';
import { listMatches } from '../../matches/history';
import { playedBy } from '../../matches/store';
import { matches, matchLogs, matchPlayers, strengths, winRecords } from '../../matches/tables';
import { ledger, rankEntries, seasonEntries } from '../../ranking/tables';
import { limitText } from '../../visibility/text/limitText';
import { readPages } from '../readInBatches';
import { exportFields, exportRows, ownRows, type AreaTreatments } from '../treatment';

/** Confirmed matches stay for the other players. Open ones end, and those with only guests go. */
async function leaveMatches(ctx: Context, user: Viewer): Promise<void> {
  await withdrawUnconfirmedMatches(ctx, user.id);
  const hasOneAccount = sql`(select count(*) from ${matchPlayers} where match_id = ${matches.id}) = 1`;
  await ctx.db.delete(matches).where(and(playedBy(user.id), hasOneAccount));
}

const summaries = z.array(matchSummary);

async function* exportMatches(ctx: Context, user: Viewer): AsyncGenerator<object[]> {
  for await (const page of readPages((cursor) => listMatches(ctx, user, { cursor })))
    yield limitText(ctx, user, summaries, page);
}

export const matchesTreatments: AreaTreatments = {
  tables: [
    ownRows(matchLogs.userId),
    {
      table: matches,
      onExport: exportMatches,
      onDeletion: leaveMatches,
    },
    {
      table: matchPlayers,
      onExport: exportFields(matchPlayers.userId, {
        matchId: matchPlayers.matchId,
        note: matchPlayers.note,
      }),
      onDeletion: ({ db }, user) =>
        db.update(matchPlayers).set({ note: '' }).where(eq(matchPlayers.userId, user.id)),
    },
    ownRows(winRecords.userId),
    ownRows(strengths.userId),
    ownRows(rankEntries.userId),
    ownRows(seasonEntries.userId),
    {
      table: ledger,
      onExport: exportRows(ledger.userId),
      onDeletion: { because: 'The ledger only grows, and its rows hold numbers and no name.' },
    },
  ],
};
