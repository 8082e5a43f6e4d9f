/** The formats in which partners change. They are played in an evening, so no builder offers them. */
import { mapValues } from 'es-toolkit/object';
import { t, translatedTable } from '../../language';
import type { ROTATING_FORMATS } from '../americano/rules';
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

export type RotatingFormat = (typeof ROTATING_FORMATS)[number];
const STRATEGIES: Record<RotatingFormat, RotatingStrategy> = { americano, mexicano };

export const ROTATING_FORMAT_NAMES: Record<RotatingFormat, string> = translatedTable(() =>
  mapValues(STRATEGIES, ({ name }) => name()),
);

export const rotatingFormatOf = ({ format }: { format: RotatingFormat }): RotatingStrategy =>
  STRATEGIES[format];
