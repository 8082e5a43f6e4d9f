import { discipline, sport } from '@core/api/fields';
import type { Discipline, Sport } from '@core/profile';
import { pickBy } from 'es-toolkit/object';

export type CarriedContest = { sport?: Sport; discipline?: Discipline };

/** The sport and discipline that a link carries on. One that is absent or can't be read is left out. */
export function carriedContest(link: CarriedContest = {}): CarriedContest {
  return pickBy(
    {
      sport: sport.safeParse(link.sport).data,
      discipline: discipline.safeParse(link.discipline).data,
    },
    Boolean,
  );
}
