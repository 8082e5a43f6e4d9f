import { AGE_BANDS, ageOn, BAND_STARTS, type AgeBand } from '.';
import { daysAfter, type Day } from '../time';

/** How long before a change of band the youth and their guardian are told. */
export const BAND_NOTICE_DAYS = 14;

export interface BandChange {
  band: AgeBand;
  day: Day;
}

export function dayOfTurning(age: number, birthDate: Day): Day {
  const [year, month, date] = birthDate.split('-');
  // Counted from the first of the month, so that a missing 29 February is 1 March.
  return daysAfter(`${Number(year) + age}-${month}-01`, Number(date) - 1);
}

/** Null for an adult. */
export function nextBandChange(today: Day, birthDate: Day): BandChange | null {
  const age = ageOn(today, birthDate);
  const band = AGE_BANDS.slice(1).find((later) => BAND_STARTS[later] > age);
  return band ? { band, day: dayOfTurning(BAND_STARTS[band], birthDate) } : null;
}
