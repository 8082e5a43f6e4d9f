/** Every change to an Americano. The server stores what this gives, and a device shows it at once. */
import { isSubset, uniq } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { notFound, Refusal } from '../../api/errors';
import { t } from '../../language';
import { sittingOut, type Pairing } from '../rotation';
import { isScored, playersOf, pointsOf, presentIds } from './progress';
import { courtsFor, MOST_PLAYERS } from './rules';
import type { AmericanoChange, AmericanoPlay, AmericanoRound, Participant } from './types';

type Changed = Partial<AmericanoPlay>;
type Change<Kind> = AmericanoChange & { kind: Kind };

const sidesOf = ({ a, b }: Pairing): Pairing => ({ a, b });
const isDrawnAs = (round: AmericanoRound | undefined, matches: Pairing[]): boolean =>
  isEqual(round?.matches.map(sidesOf), matches.map(sidesOf));

const drawnOtherwise = (round: number): Refusal =>
  new Refusal(
    'conflict',
    t('Round {number} was drawn with other pairs on another phone.', { number: round + 1 }),
  );

/** The match that a score is for, if its round still has it. */
export function findMatch(
  { rounds }: AmericanoPlay,
  change: Pairing & { round: number },
): AmericanoRound['matches'][number] | undefined {
  return rounds[change.round]?.matches.find((match) => isEqual(sidesOf(match), sidesOf(change)));
}

function enterScore(play: AmericanoPlay, change: Change<'score'>): Changed {
  const { round, score, seenScore } = change;
  if (score !== null && score > play.pointTotal) {
    const reason = t('A match has {total} points in all.', { total: play.pointTotal });
    throw new Refusal('invalid', reason, 'score');
  }
  const scored = findMatch(play, change);
  if (!scored) throw drawnOtherwise(round);
  if (scored.score !== null && scored.score !== score && scored.score !== seenScore) {
    throw new Refusal(
      'conflict',
      t('Someone else has entered {a}–{b} for this match.', pointsOf(play, scored.score)),
    );
  }
  return {
    rounds: play.rounds.map((each) => ({
      ...each,
      matches: each.matches.map((match) => (match === scored ? { ...match, score } : match)),
    })),
  };
}

/** Puts a round in place, as the last. */
function drawRound(play: AmericanoPlay, { round, matches }: Change<'round' | 'redraw'>): Changed {
  const drawn = playersOf(matches);
  const known = play.players.map(({ id }) => id);
  if (!isSubset(known, drawn)) throw notFound('player');
  if (uniq(drawn).length < drawn.length)
    throw new Refusal('invalid', t('Nobody can play twice in one round.'));
  const added = {
    matches: matches.map((match) => ({ ...sidesOf(match), score: null })),
    sittingOut: sittingOut(presentIds(play), matches),
  };
  return { rounds: [...play.rounds.slice(0, round), added] };
}

function startRound(play: AmericanoPlay, change: Change<'round' | 'redraw'>): Changed {
  const { round, matches } = change;
  if (isDrawnAs(play.rounds[round], matches)) return {};
  if (round > play.rounds.length) throw notFound('round');
  if (round < play.rounds.length) throw drawnOtherwise(round);
  const roundCount = Math.max(play.roundCount, round + 1);
  return { ...drawRound(play, change), roundCount, isCutShort: false };
}

function redraw(play: AmericanoPlay, change: Change<'round' | 'redraw'>): Changed {
  const { round, matches } = change;
  if (isDrawnAs(play.rounds[round], matches)) return {};
  if (round >= play.rounds.length) throw notFound('round');
  if (round < play.rounds.length - 1 || play.rounds[round].matches.some(isScored)) {
    const reason = t('Round {number} has been played, so it stays.', { number: round + 1 });
    throw new Refusal('conflict', reason);
  }
  return drawRound(play, change);
}

function join(play: AmericanoPlay, player: Participant): Changed {
  const { players, courts } = play;
  if (players.some(({ id }) => id === player.id)) return {};
  if (players.length >= MOST_PLAYERS)
    throw new Refusal('conflict', t('At most {most} can play.', { most: MOST_PLAYERS }));
  // Seven who wait for the eighth can only start on one court, and mean to play on two.
  const present = presentIds(play).length;
  return {
    players: [...players, player],
    courts: courts === courtsFor(present) ? courtsFor(present + 1) : courts,
  };
}

function setLeft({ players }: AmericanoPlay, { playerId, hasLeft }: Change<'leave'>): Changed {
  if (!players.some(({ id }) => id === playerId)) throw notFound('player');
  return { players: players.map((one) => (one.id === playerId ? { ...one, hasLeft } : one)) };
}

function changedBy(play: AmericanoPlay, change: AmericanoChange): Changed {
  switch (change.kind) {
    case 'score':
      return enterScore(play, change);
    case 'round':
      return startRound(play, change);
    case 'redraw':
      return redraw(play, change);
    case 'join':
      return join(play, change.player);
    case 'leave':
      return setLeft(play, change);
    case 'courts':
      return { courts: change.courts };
    case 'finish':
      return { isCutShort: change.isCutShort };
  }
}

/** Throws a `Refusal`. A change that has been made already, as from another phone, does nothing. */
export function changeAmericano<Play extends AmericanoPlay>(
  play: Play,
  change: AmericanoChange<Play['players'][number]>,
): Play {
  return { ...play, ...changedBy(play, change) };
}
