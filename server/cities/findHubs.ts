/** Groups towns into metro areas, each named after its hub. */
import { groupBy, maxBy, orderBy } from 'es-toolkit';
import type { cities } from './tables';

type Place = Pick<
  typeof cities.$inferSelect,
  'id' | 'country' | 'timeZone' | 'lat' | 'lng' | 'population'
>;
type Hub = Pick<Place, 'id' | 'lat' | 'lng' | 'population'> & { km: number; eastward: number };

export const KM_PER_DEGREE = 111.2;

const REACHES = [
  { population: 5_000_000, km: 35 },
  { population: 500_000, km: 28 },
  { population: 100_000, km: 22 },
  { population: 0, km: 18 },
];

function toHub({ id, lat, lng, population }: Place): Hub {
  const { km } = REACHES.find((reach) => population >= reach.population)!;
  return { id, lat, lng, population, km, eastward: Math.cos((lat * Math.PI) / 180) };
}

/** Across one area the earth is flat enough. */
const squaredKm = (hub: Hub, { lat, lng }: Place): number =>
  KM_PER_DEGREE ** 2 * ((hub.lat - lat) ** 2 + ((hub.lng - lng) * hub.eastward) ** 2);

/** A band of latitude is as wide as the longest reach, so a hub covers only its own and the two beside it. */
const bandOf = ({ lat }: Place): number => Math.floor((lat * KM_PER_DEGREE) / REACHES[0].km);

function hubsInZone(places: Place[]): [number, number][] {
  const bands: Record<number, Hub[]> = {};
  const covering = (place: Place): Hub[] =>
    (bands[bandOf(place)] ?? []).filter((hub) => squaredKm(hub, place) <= hub.km ** 2);

  const hubIds = new Set<number>();
  for (const place of orderBy(places, ['population', 'id'], ['desc', 'asc'])) {
    if (covering(place).length > 0) continue;
    hubIds.add(place.id);
    for (const step of [-1, 0, 1]) (bands[bandOf(place) + step] ??= []).push(toHub(place));
  }

  return places.map((place) => {
    const pull = (hub: Hub): number => (hub.population + 1) / squaredKm(hub, place);
    return [place.id, hubIds.has(place.id) ? place.id : maxBy(covering(place), pull)!.id];
  });
}

/** The id of each place's hub, by its own. No area crosses a border or a time zone. */
export function findHubs(places: Place[]): Map<number, number> {
  const zones = groupBy(places, ({ country, timeZone }) => `${country} ${timeZone}`);
  return new Map(Object.values(zones).flatMap(hubsInZone));
}
