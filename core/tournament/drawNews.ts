import { compact, difference, uniq } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import type { Draw } from './draw';
import { DrawReader, type Outcome } from './DrawReader';

/** The entrants to whom each happened. They weren't on court for it, so they can't know. */
export type DrawNews = Record<
  'wonWalkover' | 'lostWalkover' | 'mustPlay' | 'movedUp' | 'rearranged',
  string[]
>;

const isWalkover = ({ state, score }: Outcome): boolean =>
  score ? score.ending === 'walkover' : state === 'entered';

const sidesOf = ({ a, b }: Outcome): string[] => compact([a, b]);

/** The fixtures that a change can have reached. One in a group follows only its own result and withdrawals. */
function compare(before: Draw, after: Draw): { nos: number[]; old: Outcome[]; fresh: Outcome[] } {
  const hasSameField = isEqual(before.withdrawn, after.withdrawn);
  const nos: number[] = [];
  after.fixtures.forEach(({ group }, no) => {
    if (group === null || !hasSameField || before.results[no] !== after.results[no]) nos.push(no);
  });
  const [old, fresh] = [before, after].map((draw) => {
    const reader = new DrawReader(draw);
    return nos.map((no) => reader.outcome(no));
  });
  return { nos, old, fresh };
}

/** Those who have another opponent or outcome in some fixture. */
export function entrantsAffected(before: Draw, after: Draw): string[] {
  const { old, fresh } = compare(before, after);
  return uniq(
    fresh.flatMap((now, at) => (isEqual(now, old[at]) ? [] : [now, old[at]].flatMap(sidesOf))),
  );
}

/** What a change to a draw settled or unsettled without play. */
export function drawNews(before: Draw, after: Draw): DrawNews {
  const { nos, old, fresh } = compare(before, after);
  const walkovers = fresh.filter(
    (now, at) => isWalkover(now) && !(isWalkover(old[at]) && old[at].winner === now.winner),
  );
  const reopened = fresh.filter(({ state }, at) => state === 'ready' && isWalkover(old[at]));
  const qualifiers = (outcomes: Outcome[]): string[] =>
    outcomes.filter((_, at) => after.fixtures[nos[at]].stage === 'knockout').flatMap(sidesOf);
  const isWithdrawal = after.withdrawn.length > before.withdrawn.length;
  const displaced = old.filter(
    ({ a, b }, at) => (a && a !== fresh[at].a) || (b && b !== fresh[at].b),
  );
  const stillIn = (ids: string[]): string[] =>
    difference(uniq(ids), [...before.withdrawn, ...after.withdrawn]);
  return {
    wonWalkover: stillIn(compact(walkovers.map(({ winner }) => winner))),
    lostWalkover: stillIn(
      walkovers.flatMap((one) => sidesOf(one).filter((id) => id !== one.winner)),
    ),
    mustPlay: stillIn(reopened.flatMap(sidesOf)),
    rearranged: stillIn(displaced.flatMap(sidesOf)),
    movedUp: isWithdrawal ? stillIn(difference(qualifiers(fresh), qualifiers(old))) : [],
  };
}
