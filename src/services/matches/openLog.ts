/** The link to the match log, with whatever is already known filled in. */
import type { InputOf } from '@core/api/endpoint';
import {
  day,
  discipline,
  id,
  queryList,
  sport,
  type CourtRef,
  type Person,
} from '@core/api/fields';
import { matchesApi } from '@core/api/matches';
import type { Discipline, Sport } from '@core/profile';
import type { Day } from '@core/time';
import { compact } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object/pick';
import { pickBy } from 'es-toolkit/object/pickBy';
import { z } from 'zod';
import { openPath } from '@/navigation/openPath';
import { queryClient } from '../api/cache';
import { serverQuery } from '../api/serverQuery';

const ifReadable = <Schema extends z.ZodType>(schema: Schema) => schema.optional().catch(undefined);

/** A part that can't be read is left for the player to fill in. */
export const logLink = z.object({
  opponents: ifReadable(queryList(id)),
  partner: ifReadable(id),
  sport: ifReadable(sport),
  discipline: ifReadable(discipline),
  day: ifReadable(day),
  courtId: ifReadable(id),
  inviteId: ifReadable(id),
  ending: ifReadable(z.literal('walkover')),
});
export type LogLink = z.output<typeof logLink>;

export function prefillRequest(link: LogLink): InputOf<typeof matchesApi.prefill> {
  const { opponents = [], partner, courtId } = link;
  return { query: { playerIds: compact([...opponents, partner]), courtId } };
}

interface Known {
  opponents?: Person[];
  partner?: Person | null;
  sport?: Sport;
  discipline?: Discipline;
  day?: Day;
  court?: CourtRef | null;
  /** The match plan that is being scored. */
  inviteId?: string;
  /** Opens on "They didn't come". */
  ending?: 'walkover';
}

/** Hands the names over through the cache, so that the log opens filled in without a connection. */
export function openLog({ opponents = [], partner, court = null, ...known }: Known): void {
  const opponentIds = compact(opponents.map((person) => person.id));
  const link: LogLink = {
    ...pick(known, ['sport', 'discipline', 'day', 'inviteId', 'ending']),
    opponents: opponentIds.length > 0 ? opponentIds : undefined,
    partner: partner?.id ?? undefined,
    courtId: court?.id,
  };
  queryClient.setQueryData(serverQuery(matchesApi.prefill, prefillRequest(link)).queryKey, {
    people: compact([...opponents, partner]),
    court,
  });
  const parts = Object.entries(pickBy(link, Boolean)).map(([name, part]) => [name, String(part)]);
  openPath(`/log?${new URLSearchParams(parts)}`);
}
