/** The formats in which partners change. They are played in an evening, so no builder offers them. */
import { mapValues } from 'es-toolkit/object';
import { t, translatedTable } from '../../language';
import { planMexicanoRound, planRotation } from '../rotation';
import type { RotatingStrategy } from './strategy';

const ROUNDS_AHEAD = 7;

const americano: RotatingStrategy = {
  name: () => t('Americano'),
  describe: () => t('A new partner every round.'),
  waitsForScores: false,
  // The later rounds are planned too, or this one could leave them only partners who have met.
  planRound: ({ players, courts, played, roundsLeft }) =>
    planRotation(players, courts, Math.min(roundsLeft, ROUNDS_AHEAD), played)[0],
};

const mexicano: RotatingStrategy = {
  name: () => t('Mexicano'),
  describe: () => t('The table makes each round: 1 and 4 play 2 and 3.'),
  waitsForScores: true,
  planRound: ({ ranked, courts, played }) => planMexicanoRound(ranked, courts, played),
};

const STRATEGIES = { americano, mexicano };

export type RotatingFormat = keyof typeof STRATEGIES;
export const ROTATING_FORMATS = Object.keys(STRATEGIES) as RotatingFormat[];
export const ROTATING_FORMAT_NAMES: Record<RotatingFormat, string> = translatedTable(() =>
  mapValues(STRATEGIES, ({ name }) => name()),
);

export const rotatingFormatOf = ({ format }: { format: RotatingFormat }): RotatingStrategy =>
  STRATEGIES[format];
