export interface WinRecord {
  played: number;
  won: number;
  /** Wins in a row up to the last match; losses in a row when below zero. */
  streak: number;
  /** The most wins in a row. */
  bestStreak: number;
}

/** From whether each match was won, oldest first. */
export function recordOf(results: boolean[]): WinRecord {
  const record = { played: results.length, won: 0, streak: 0, bestStreak: 0 };
  for (const hasWon of results) {
    record.won += Number(hasWon);
    record.streak = hasWon ? Math.max(record.streak, 0) + 1 : Math.min(record.streak, 0) - 1;
    record.bestStreak = Math.max(record.bestStreak, record.streak);
  }
  return record;
}

export function winPercent({ played, won }: Pick<WinRecord, 'played' | 'won'>): number {
  return played === 0 ? 0 : Math.round((100 * won) / played);
}
