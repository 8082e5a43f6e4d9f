import { and, eq, sql } from 'drizzle-orm';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { withdrawUnconfirmedMatches } from '../../matches/answers';
import { loadLines } from '../../matches/history';
import { playedBy } from '../../matches/store';
import { matches, matchLogs, matchPlayers, strengths, winRecords } from '../../matches/tables';
import { toSummaries } from '../../matches/views';
import { ledger, rankEntries, seasonEntries } from '../../ranking/tables';
import { exportFields, exportRows, ownRows, type AreaTreatments } from '../treatment';

/** Confirmed matches stay for the other players. Open ones end, and those with only guests go. */
async function leaveMatches(ctx: Context, user: Viewer): Promise<void> {
  await withdrawUnconfirmedMatches(ctx, user.id);
  const hasOneAccount = sql`(select count(*) from ${matchPlayers} where match_id = ${matches.id}) = 1`;
  await ctx.db.delete(matches).where(and(playedBy(user.id), hasOneAccount));
}

export const matchesTreatments: AreaTreatments = {
  tables: [
    ownRows(matchLogs.userId),
    {
      table: matches,
      onExport: async (ctx, user) => toSummaries(ctx, user, await loadLines(ctx, user.id, {})),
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
