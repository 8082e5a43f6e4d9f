/** What an organiser chooses about an event, and its limits. */
import { t, translatedTable } from '../language';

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
export const MOST_PROMOTED = 4;
export const LONGEST_NAME = 80;
export const LONGEST_ROUND_DAYS = 92;
/** Of a draw that adds rounds: about as many as the largest league has. */
export const MOST_FIXTURES = 8000;

/** Settings that can't change once someone has entered. */
export const FIXED_BY_ENTRIES = ['sport', 'discipline', 'ageBand'] as const;
