import { clamp, round } from 'es-toolkit/math';
import type { MeasuredLevel } from '../api/matchHistory';
import { HIGHEST_LEVEL, LEVEL_STEP, LOWEST_LEVEL } from '../profile';
import type { Strength } from './measureLevels';

const FAIR_MARGIN = 0.45;
const NARROW_MARGIN = 0.3;
const OPPONENTS_TO_BE_SURE = 4;

function certaintyOf(margin: number, opponents: number): MeasuredLevel['certainty'] {
  if (margin > FAIR_MARGIN) return 'low';
  return margin > NARROW_MARGIN || opponents < OPPONENTS_TO_BE_SURE ? 'fair' : 'high';
}

/** A strength as a player reads it, beside the level that they gave themselves. */
export function readStrength(strength: Strength, selfRated: number): MeasuredLevel {
  const level = round(clamp(strength.level, LOWEST_LEVEL, HIGHEST_LEVEL), 1);
  const margin = round(strength.uncertainty, 1);
  const certainty = certaintyOf(margin, strength.opponents);
  const differsClearly = certainty !== 'low' && Math.abs(level - selfRated) >= LEVEL_STEP;
  const suggestion = differsClearly ? Math.round(level / LEVEL_STEP) * LEVEL_STEP : null;
  return { level, margin, certainty, matches: strength.matches, suggestion };
}
