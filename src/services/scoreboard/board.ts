/** All that can be done to the scoreboard. */
import {
  keepScore,
  USUAL_RULES,
  type LiveScore,
  type ScoringRules,
  type Side,
} from '@core/scoring';
import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { randomUUID } from 'expo-crypto';
import {
  saveScoreboard,
  useScoreboard,
  type Scoreboard,
  type ScoredMatch,
} from '@/stores/scoreboard';

export function scoreOn({ rules, firstServer, pointWinners }: Scoreboard): LiveScore {
  return keepScore(rules, firstServer ?? 'a', pointWinners);
}

/** Until its first point there is nothing on a scoreboard to lose, or to come back to. */
export function begunBoard({ board }: { board: Scoreboard | null }): Scoreboard | null {
  return board && board.pointWinners.length > 0 ? board : null;
}

export function startBoard(match: ScoredMatch): void {
  const { chosenRules } = useScoreboard.getState();
  const own = { ...USUAL_RULES[match.sport], ...chosenRules[match.sport] };
  const rules = { ...own, format: match.format ?? own.format };
  saveScoreboard({
    board: {
      id: randomUUID(),
      match,
      rules,
      firstServer: null,
      pointWinners: [],
      serverSwaps: [],
      result: null,
    },
  });
}

export function changeBoard(change: (board: Scoreboard) => Partial<Scoreboard>): void {
  const { board } = useScoreboard.getState();
  if (board) saveScoreboard({ board: { ...board, result: null, ...change(board) } });
}

/** The first tap chooses the server, and each one after it is a point. */
export function tapSide(side: Side): void {
  changeBoard((board) => {
    if (!board.firstServer) return { firstServer: side };
    return scoreOn(board).winner ? {} : { pointWinners: [...board.pointWinners, side] };
  });
}

export function undoTap(): void {
  changeBoard(({ pointWinners }) =>
    pointWinners.length > 0 ? { pointWinners: pointWinners.slice(0, -1) } : { firstServer: null },
  );
}

/** Rules can change in the middle of a match as long as the points so far count the same. */
export function mayChangeRules(board: Scoreboard, changes: Partial<ScoringRules>): boolean {
  const countUnder = (rules: ScoringRules): Partial<LiveScore> =>
    pick(scoreOn({ ...board, rules }), ['sets', 'games', 'points']);
  return isEqual(countUnder(board.rules), countUnder({ ...board.rules, ...changes }));
}

/** The sport's next match starts with them too. */
export function changeRules({ match }: Scoreboard, changes: Partial<ScoringRules>): void {
  const { chosenRules } = useScoreboard.getState();
  changeBoard(({ rules }) => ({ rules: { ...rules, ...changes } }));
  saveScoreboard({
    chosenRules: { ...chosenRules, [match.sport]: { ...chosenRules[match.sport], ...changes } },
  });
}
