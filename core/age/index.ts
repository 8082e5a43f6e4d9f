import { t, translatedTable } from '../language';
import type { Day } from '../time';

export const YOUNGEST_AGE = 13;
export const ADULT_AGE = 18;

export const POOLS = ['adult', 'youth'] as const;
export type Pool = (typeof POOLS)[number];

export const AGE_BANDS = ['u14', 'u16', 'u18', 'adult'] as const;
export type AgeBand = (typeof AGE_BANDS)[number];

export const BAND_NAMES = translatedTable<Record<AgeBand, string>>(() => ({
  u14: t('U14'),
  u16: t('U16'),
  u18: t('U18'),
  adult: t('Adults'),
}));

/** The age at which each band begins. */
export const BAND_STARTS: Record<AgeBand, number> = {
  u14: YOUNGEST_AGE,
  u16: 14,
  u18: 16,
  adult: ADULT_AGE,
};

/** Someone born on 29 February turns a year older on 1 March in other years. */
export function ageOn(today: Day, birthDate: Day): number {
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

export function poolForAge(age: number): Pool {
  return age >= ADULT_AGE ? 'adult' : 'youth';
}

export function bandForAge(age: number): AgeBand {
  return AGE_BANDS.findLast((band) => age >= BAND_STARTS[band]) ?? 'u14';
}

export function bandOn(today: Day, birthDate: Day): AgeBand {
  return bandForAge(ageOn(today, birthDate));
}

export function poolOfBand(band: AgeBand): Pool {
  return band === 'adult' ? 'adult' : 'youth';
}
