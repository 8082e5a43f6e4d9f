import type { City } from '@core/api/cities';
import type { Landmark } from '@core/api/courtShapes';
import { metresBetween, type Place } from '@core/courts';
import { LANGUAGES, t } from '@core/language';
import { SPORT_NAMES } from '@core/profile';
import { round } from 'es-toolkit';
import { getRhumbLineBearing } from 'geolib';
import { inLanguage } from '../../language/inLanguage';
import type { Venue } from './readVenues';

const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'];

function wayFrom(landmark: Landmark, pin: Place): string {
  const km = round(metresBetween(landmark, pin) / 1000, 1);
  if (km === 0) return landmark.name;
  return t(
    '{km, number} km {direction, select, n {north} ne {north-east} e {east} se {south-east} s {south} sw {south-west} w {west} other {north-west}} of {place}',
    {
      km,
      direction: COMPASS[Math.round(getRhumbLineBearing(landmark, pin) / 45) % COMPASS.length],
      place: landmark.name,
    },
  );
}

/** For one without a name: by its street, its neighbour or the way to it, in its country's language. */
export function nameVenue(venue: Venue, town: City, landmark: Landmark): string {
  const spoken = new Intl.Locale('und', { region: town.country }).maximize().language;
  return inLanguage(LANGUAGES.find((ours) => ours === spoken) ?? 'en', () =>
    t('{count, plural, one {{sport} court} other {{sport} courts}}, {where}', {
      count: venue.pitches.length,
      sport: SPORT_NAMES[venue.sports[0]],
      where: venue.address || venue.neighbour || wayFrom(landmark, venue.pin),
    }),
  );
}
