import { discipline, sport } from '@core/api/fields';
import type { ContestKind } from '@core/ranking';
import { pickBy } from 'es-toolkit/object';

/** The sport and discipline that a link carries on. One that is absent or can't be read is left out. */
export function carriedContest(link: Partial<ContestKind> = {}): Partial<ContestKind> {
  return pickBy(
    {
      sport: sport.safeParse(link.sport).data,
      discipline: discipline.safeParse(link.discipline).data,
    },
    Boolean,
  );
}
