import { round } from 'es-toolkit/math';
import { STARTING_LEVEL } from '../profile';
import type { SetScore } from '../scoring';
import type { Day } from '../time';
import {
  addMeeting,
  uncertaintyAfter,
  SELF_RATING_UNCERTAINTY,
  type Meetings,
} from './uncertainty';
import { fitLevels, type FitInput } from './fitLevels';

/** The games of one day share its form, so this many tell as much as one game apart. */
const GAMES_PER_TRIAL = 3;
/** A match counts half once its players have played on for a year. */
const HALF_LIFE_MS = 365 * 24 * 60 * 60 * 1000;
const UNRATED_UNCERTAINTY = 3;
const FIXED_UNCERTAINTY = 1e-6;

export interface PlayedResult {
  day: Day;
  /** The ids of one or two players. */
  a: string[];
  b: string[];
  games: SetScore;
}

export interface Strength {
  /** Not cut to the ends of the scale. */
  level: number;
  /** A standard deviation. */
  uncertainty: number;
  matches: number;
  opponents: number;
  lastDay: Day;
}

/** Players whose other results aren't given, and who so keep the level that they have. */
export type FixedLevels = Map<string, Pick<Strength, 'level' | 'lastDay'>>;

interface Player {
  playerIndex: number;
  priorLevel: number;
  uncertainty: number;
  matches: number;
  lastDay: Day;
  lastTime: number;
  meetings: Meetings;
}

type SelfRated = (id: string) => number | undefined;

/** One result that can't be read would spoil the whole fit, so it is refused. */
function comparesPlayers(result: PlayedResult): boolean {
  const { day, a, b, games } = result;
  const isReadable =
    Number.isFinite(Date.parse(day)) &&
    a.length <= 2 &&
    b.length <= 2 &&
    games.a >= 0 &&
    games.b >= 0;
  if (!isReadable) {
    throw new RangeError(
      `A result needs a day, at most two players a side and games from 0: ${JSON.stringify(result)}`,
    );
  }
  return games.a + games.b > 0 && a.length > 0 && b.length > 0 && !a.some((id) => b.includes(id));
}

function playersIn(
  results: PlayedResult[],
  selfRated: SelfRated,
  fixed: FixedLevels,
): Map<string, Player> {
  const players = new Map<string, Player>();

  function add(id: string): Player {
    const kept = fixed.get(id);
    const rated = kept?.level ?? selfRated(id);
    const uncertainty = rated === undefined ? UNRATED_UNCERTAINTY : SELF_RATING_UNCERTAINTY;
    const player: Player = {
      playerIndex: players.size,
      priorLevel: rated ?? STARTING_LEVEL,
      uncertainty: kept ? FIXED_UNCERTAINTY : uncertainty,
      matches: 0,
      lastDay: kept?.lastDay ?? '',
      lastTime: 0,
      meetings: new Map(),
    };
    players.set(id, player);
    return player;
  }

  for (const { day, a, b } of results) {
    for (const id of a.concat(b)) {
      const player = players.get(id) ?? add(id);
      player.matches += 1;
      if (day > player.lastDay) player.lastDay = day;
    }
  }
  for (const player of players.values()) player.lastTime = Date.parse(player.lastDay);
  return players;
}

function toFitInput(results: PlayedResult[], players: Map<string, Player>): FitInput {
  const lineUps = new Int32Array(4 * results.length);
  const shares = new Float64Array(results.length);
  const weights = new Float64Array(results.length);
  results.forEach(({ day, a, b, games }, match) => {
    let age = -Date.parse(day);
    [a[0], a[1] ?? a[0], b[0], b[1] ?? b[0]].forEach((id, index) => {
      const { playerIndex, lastTime } = players.get(id)!;
      lineUps[4 * match + index] = playerIndex;
      age += lastTime / 4;
    });
    shares[match] = games.a / (games.a + games.b);
    weights[match] = (2 ** (-age / HALF_LIFE_MS) * (games.a + games.b)) / GAMES_PER_TRIAL;
  });
  return {
    lineUps,
    shares,
    weights,
    priorLevels: Float64Array.from(players.values(), ({ priorLevel }) => priorLevel),
    priorPrecisions: Float64Array.from(players.values(), ({ uncertainty }) => uncertainty ** -2),
  };
}

/**
 * Everyone's level from the games won in these results, whatever their order. A close loss to
 * someone stronger raises a level, and a close win over someone weaker lowers it. A result without
 * games or without two separate sides is left out, and gives nobody a level.
 */
export function measureLevels(
  results: PlayedResult[],
  selfRated: SelfRated,
  fixed: FixedLevels = new Map(),
): Map<string, Strength> {
  const played = results.filter(comparesPlayers);
  const players = playersIn(played, selfRated, fixed);
  const { levels, information } = fitLevels(toFitInput(played, players));

  function meet(side: string[], opponents: string[], match: number): void {
    const ofEach = information[match] / side.length ** 2;
    side.forEach((id, index) =>
      addMeeting(players.get(id)!.meetings, side[1 - index], opponents, ofEach),
    );
  }
  played.forEach(({ a, b }, match) => {
    meet(a, b, match);
    meet(b, a, match);
  });

  const strengths = new Map<string, Strength>();
  for (const [id, { playerIndex, matches, lastDay, meetings }] of players) {
    if (fixed.has(id)) continue;
    const { uncertainty, opponents } = uncertaintyAfter(meetings);
    // Rounding takes away the last digits, which depend on the order of the sums.
    const level = round(levels[playerIndex], 4);
    strengths.set(id, { level, uncertainty: round(uncertainty, 4), matches, opponents, lastDay });
  }
  return strengths;
}
