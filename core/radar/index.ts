import { sumBy } from 'es-toolkit/math';
import { t } from '../language';
import {
  formatLevel,
  mergeSlots,
  PACES,
  slotOverlap,
  type Pace,
  type Slot,
  type Style,
} from '../profile';

export * from './wholePoints';

export const RADAR_SIZE = 20;

/** The most that each part adds to the score of 100. */
export const RADAR_WEIGHTS = { level: 40, schedule: 25, pace: 20, style: 15 } as const;
export type RadarPart = keyof typeof RADAR_WEIGHTS;

const LEVEL_GAP_WORTH_NOTHING = 3;

export interface Traits {
  level: number;
  style?: Style | null;
  pace?: Pace | null;
}

export interface RadarPlayer extends Traits {
  availability: readonly Slot[];
}

export interface Reason {
  part: RadarPart;
  points: number;
  text: string;
}

export interface Compatibility {
  score: number;
  /** The parts that earned points, best first. */
  reasons: Reason[];
  /** All four parts. */
  breakdown: Reason[];
}

/** Worded only on demand, since most scores are never shown. */
type PartScore = Omit<Reason, 'text'> & { describe: () => string };

function scoreLevel(me: Traits, other: Traits): PartScore {
  const gap = Math.abs(me.level - other.level);
  return {
    part: 'level',
    points: RADAR_WEIGHTS.level * Math.max(0, 1 - gap / LEVEL_GAP_WORTH_NOTHING),
    describe() {
      if (gap > 0.5) return t('Levels {gap} apart', { gap: formatLevel(gap) });
      return gap === 0 ? t('Same level') : t('Same level ±0.5');
    },
  };
}

function scorePace(me: Traits, other: Traits): PartScore {
  if (!me.pace || !other.pace)
    return { part: 'pace', points: 0, describe: () => t('Pace not set') };
  const gap = Math.abs(PACES.indexOf(me.pace) - PACES.indexOf(other.pace));
  return {
    part: 'pace',
    points: RADAR_WEIGHTS.pace * (1 - gap / 2),
    describe: () => [t('Same pace'), t('Similar pace'), t('Different pace')][gap],
  };
}

function scoreStyle(me: Traits, other: Traits): PartScore {
  if (!me.style || !other.style)
    return { part: 'style', points: 0, describe: () => t('Style not set') };
  return me.style === other.style || [me.style, other.style].includes('all-court')
    ? { part: 'style', points: RADAR_WEIGHTS.style, describe: () => t('Styles fit') }
    : { part: 'style', points: 0, describe: () => t('Different styles') };
}

function scoreSchedule(me: RadarPlayer, other: RadarPlayer): PartScore {
  const own = mergeSlots(me.availability);
  const shared = own.filter((slot) =>
    other.availability.some((theirs) => slotOverlap(slot, theirs)),
  ).length;
  return {
    part: 'schedule',
    points: (RADAR_WEIGHTS.schedule * shared) / Math.max(own.length, 1),
    describe: () =>
      shared === 0
        ? t('No shared slots')
        : t('{count, plural, one {# shared slot} other {# shared slots}}', { count: shared }),
  };
}

const scoreTraits = (me: Traits, other: Traits): PartScore[] => [
  scoreLevel(me, other),
  scorePace(me, other),
  scoreStyle(me, other),
];

const scoreParts = (me: RadarPlayer, other: RadarPlayer): PartScore[] => [
  ...scoreTraits(me, other),
  scoreSchedule(me, other),
];

const total = (parts: PartScore[]): number => sumBy(parts, ({ points }) => points);

/** The score without its schedule part, which is the same for everyone with these traits. */
export function traitScore(me: Traits, other: Traits): number {
  return total(scoreTraits(me, other));
}

export function radarScore(me: RadarPlayer, other: RadarPlayer): number {
  return total(scoreParts(me, other));
}

/** The score with its reasons, in the current language. */
export function compatibility(me: RadarPlayer, other: RadarPlayer): Compatibility {
  const breakdown = scoreParts(me, other)
    .map(({ describe, ...part }) => ({ ...part, text: describe() }))
    .sort((a, b) => RADAR_WEIGHTS[b.part] - RADAR_WEIGHTS[a.part]);
  return {
    score: radarScore(me, other),
    breakdown,
    reasons: breakdown.filter(({ points }) => points > 0).sort((a, b) => b.points - a.points),
  };
}
