import { t } from '../language';
import {
  areLevel,
  FORMAT_RULES,
  isFullSet,
  isSuperTieBreak,
  leaderOf,
  setsWon,
  SUPER_TIE_BREAK_POINTS,
  type SetFormat,
} from './formats';
import {
  otherSide,
  writeSet,
  type MatchEnding,
  type MatchScore,
  type ScoreReading,
  type SetScore,
  type Side,
} from './score';

/** A result as someone states it. */
export interface ScoreClaim {
  sets: SetScore[];
  format: SetFormat;
  ending: MatchEnding;
  /** Who retired, or didn't come. */
  gaveUp: Side;
}

export function superTieBreakRule(): string {
  return t('A super tie-break goes to {points} and ends on a lead of two.', {
    points: SUPER_TIE_BREAK_POINTS,
  });
}

function setRule(format: SetFormat): string {
  const { games, loserAtMost } = FORMAT_RULES[format];
  return t('A set ends {widest} to {closest}, {extended} or {tieBreak}.', {
    widest: `${games}-0`,
    closest: `${games}-${loserAtMost}`,
    extended: `${games + 1}-${games - 1}`,
    tieBreak: `${games + 1}-${games}`,
  });
}

function isUnderWay({ a, b }: SetScore, format: SetFormat, isDecider: boolean): boolean {
  const most = Math.max(a, b);
  if (isDecider) return most < SUPER_TIE_BREAK_POINTS || Math.abs(a - b) < 2;
  return most <= FORMAT_RULES[format].games;
}

/** The first set that can't be right, whatever follows it. */
export function findBadSet({
  sets,
  format,
  ending,
}: ScoreClaim): { index: number; reason: string } | null {
  for (const [index, set] of sets.entries()) {
    const isLast = index === sets.length - 1;
    const isDecider = isLast && areLevel(sets.slice(0, index), format);
    if (isFullSet(set, format) || (isDecider && isSuperTieBreak(set))) continue;
    if (
      isLast &&
      ending !== 'completed' &&
      ending !== 'walkover' &&
      isUnderWay(set, format, isDecider)
    )
      continue;
    if (isSuperTieBreak(set)) {
      return { index, reason: t('A super tie-break comes last, when the sets are level.') };
    }
    const isPastAnySet = Math.max(set.a, set.b) > FORMAT_RULES[format].games + 1;
    const rule = isDecider && isPastAnySet ? superTieBreakRule() : setRule(format);
    return { index, reason: `${t('{set} isn’t a valid set.', { set: writeSet(set) })} ${rule}` };
  }
  return null;
}

function whyNotAMatch({ sets, format, ending }: ScoreClaim): string | null {
  if (ending === 'walkover') {
    return sets.length > 0
      ? t('A walkover has no games. If play began, it is a retirement.')
      : null;
  }
  const { mostSets } = FORMAT_RULES[format];
  const won = setsWon(sets, format);
  const mostWon = Math.max(won.a, won.b);
  const decidingWins = Math.ceil(mostSets / 2);
  if (sets.length > mostSets || mostWon > decidingWins) {
    return t('The match was already won before its last set.');
  }
  if (ending === 'retired') {
    return mostWon === decidingWins ? t('The match was already won, so nobody retired.') : null;
  }
  if (sets.length === 0) return t('Enter the score.');
  if (ending === 'unfinished') {
    return mostWon === decidingWins
      ? t('The match was already won, so it isn’t unfinished.')
      : null;
  }
  if (won.a === won.b) return t('The sets are level. Add the deciding set.');
  return leaderOf(won) === leaderOf(sets[sets.length - 1])
    ? null
    : t('The winner takes the last set. Remove the extra set, or add the deciding one.');
}

/** Checks a result against the rules of the game, and works out who won. */
export function judgeScore(claim: ScoreClaim): ScoreReading<MatchScore> {
  const { sets, format, ending, gaveUp } = claim;
  const reason = findBadSet(claim)?.reason ?? whyNotAMatch(claim);
  if (reason) return { ok: false, reason };
  if (ending === 'unfinished') return { ok: true, score: { sets, ending, winner: null } };
  const winner = ending === 'completed' ? leaderOf(setsWon(sets, format)) : otherSide(gaveUp);
  return { ok: true, score: { sets, ending, winner } };
}
