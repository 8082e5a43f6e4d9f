import { sumBy } from 'es-toolkit/math';
import { t } from '../language';
import { mergeSlots, PACES, slotOverlap, type Pace, type Slot, type Style } from '../profile';
import { counted } from '../text';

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

function levelReason(me: Traits, other: Traits): Reason {
  const gap = Math.abs(me.level - other.level);
  const points = RADAR_WEIGHTS.level * Math.max(0, 1 - gap / LEVEL_GAP_WORTH_NOTHING);
  const text =
    gap === 0
      ? t('Same level')
      : gap <= 0.5
        ? t('Same level ±0.5')
        : `Levels ${gap.toFixed(1)} apart`;
  return { part: 'level', points, text };
}

function paceReason(me: Traits, other: Traits): Reason {
  if (!me.pace || !other.pace) return { part: 'pace', points: 0, text: t('Pace not set') };
  const gap = Math.abs(PACES.indexOf(me.pace) - PACES.indexOf(other.pace));
  return {
    part: 'pace',
    points: RADAR_WEIGHTS.pace * (1 - gap / 2),
    text: [t('Same pace'), t('Similar pace'), t('Different pace')][gap],
  };
}

function styleReason(me: Traits, other: Traits): Reason {
  if (!me.style || !other.style) return { part: 'style', points: 0, text: t('Style not set') };
  return me.style === other.style || [me.style, other.style].includes('all-court')
    ? { part: 'style', points: RADAR_WEIGHTS.style, text: t('Styles fit') }
    : { part: 'style', points: 0, text: t('Different styles') };
}

function scheduleReason(me: RadarPlayer, other: RadarPlayer): Reason {
  const own = mergeSlots(me.availability);
  const shared = own.filter((slot) =>
    other.availability.some((theirs) => slotOverlap(slot, theirs)),
  ).length;
  return {
    part: 'schedule',
    points: (RADAR_WEIGHTS.schedule * shared) / Math.max(own.length, 1),
    text: shared === 0 ? t('No shared slots') : counted(shared, 'shared slot'),
  };
}

const traitReasons = (me: Traits, other: Traits): Reason[] => [
  levelReason(me, other),
  paceReason(me, other),
  styleReason(me, other),
];

/** The score without its schedule part, which is the same for everyone with these traits. */
export function traitScore(me: Traits, other: Traits): number {
  return sumBy(traitReasons(me, other), ({ points }) => points);
}

export function compatibility(me: RadarPlayer, other: RadarPlayer): Compatibility {
  const parts = [...traitReasons(me, other), scheduleReason(me, other)];
  const score = sumBy(parts, ({ points }) => points);
  const breakdown = parts.sort((a, b) => RADAR_WEIGHTS[b.part] - RADAR_WEIGHTS[a.part]);
  return {
    score,
    breakdown,
    reasons: breakdown.filter(({ points }) => points > 0).sort((a, b) => b.points - a.points),
  };
}
