import { t, translatedTable } from '../language';
/** What an organiser chooses about an event, and its limits. */
export const FORMATS = ['groups', 'knockout', 'league'] as const;
export type Format = (typeof FORMATS)[number];
export const FORMAT_NAMES: Record<Format, string> = translatedTable(() => ({
  groups: t('Groups + knockout'),
  knockout: t('Knockout'),
  league: t('League'),
}));

export const SEEDINGS = ['ranking', 'hand', 'lot'] as const;
export type Seeding = (typeof SEEDINGS)[number];
export const SEEDING_NAMES: Record<Seeding, string> = translatedTable(() => ({
  ranking: t('By ranking'),
  hand: t('By hand'),
  lot: t('By lot'),
}));

export const STATUSES = ['draft', 'open', 'running', 'finished'] as const;
export type Status = (typeof STATUSES)[number];
export const STATUS_NAMES: Record<Status, string> = translatedTable(() => ({
  draft: t('event status::Draft'),
  open: t('event status::Open'),
  running: t('event status::Running'),
  finished: t('event status::Finished'),
}));

export const FEWEST_ENTRANTS = 2;
export const MOST_ENTRANTS = 256;
export const SMALLEST_GROUP = 3;
export const LARGEST_GROUP = 32;
export const MOST_ADVANCING = 4;
export const LONGEST_NAME = 80;
export const LONGEST_ROUND_DAYS = 28;

/** Settings that can't change once someone has entered. */
export const FIXED_BY_ENTRIES = ['sport', 'discipline', 'ageBand'] as const;

/** Settings that can't change while there is a draw. */
export const FIXED_BY_DRAW = [
  'format',
  'groupSize',
  'advancing',
  'isTwiceRound',
  'hasThirdPlace',
  'daysPerRound',
  'setFormat',
  'seeding',
] as const;

export interface DrawRules {
  format: Format;
  /** The most entrants in a group. */
  groupSize: number;
  /** From each group to the knockout. */
  advancing: number;
  /** Everyone in a league's group meets twice. */
  isTwiceRound: boolean;
  hasThirdPlace: boolean;
}

export const USUAL_RULES: DrawRules = {
  format: 'groups',
  groupSize: 4,
  advancing: 2,
  isTwiceRound: false,
  hasThirdPlace: false,
};
