/** What the players agree on before the first point. */
import { t, translatedTable } from '../language';
import type { Sport } from '../profile';
import { FORMAT_RULES, type SetFormat } from './formats';

export const BEST_OF = [1, 3, 5] as const;

export interface ScoringRules {
  format: SetFormat;
  bestOf: (typeof BEST_OF)[number];
  deuce: 'advantage' | 'deciding-point' | 'star-point';
  /** What is played when both sides need one more set. A match of one set has none. */
  decider: 'set' | 'super-tie-break';
  /** When ends change in a tie-break: after every six points unless it says otherwise. */
  tieBreakEnds?: 'every-six' | 'first-then-every-four';
}

export const DEUCE_NAMES = translatedTable((): Record<ScoringRules['deuce'], string> => ({
  advantage: t('Advantage'),
  'deciding-point': t('Deciding point'),
  'star-point': t('Star point'),
}));

export const DECIDER_NAMES = translatedTable((): Record<ScoringRules['decider'], string> => ({
  set: t('Full set'),
  'super-tie-break': t('Super tie-break'),
}));

export const USUAL_RULES: Record<Sport, ScoringRules> = {
  tennis: { format: 'standard', bestOf: 3, deuce: 'advantage', decider: 'set' },
  padel: { format: 'standard', bestOf: 3, deuce: 'star-point', decider: 'set' },
  'beach-tennis': {
    format: 'standard',
    bestOf: 3,
    deuce: 'deciding-point',
    decider: 'super-tie-break',
    tieBreakEnds: 'first-then-every-four',
  },
};

/** A pro set is the whole match, whatever `bestOf` says. */
export function mostSetsIn({ format, bestOf }: ScoringRules): number {
  return Math.min(bestOf, FORMAT_RULES[format].mostSets);
}
