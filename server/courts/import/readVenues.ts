/** From a file's bytes to its venues, without the database. Throws on a file that can't be trusted. */
import { metresBetween, PIN_DECIMALS, SURFACES, type Place } from '@core/courts';
import { SPORTS, type Sport } from '@core/profile';
import { compact, intersection, meanBy, minBy, round } from 'es-toolkit';
import { pinGrid } from './pinGrid';
import { hasNoCourt, isPrivate, nameOf, toPitch, type Pitch } from './pitches';
import { readCsv } from './readCsv';
import { readGeoJson } from './readGeoJson';
import { sportsOfRows } from './sports';

export const SAME_VENUE_METRES = 100;
const NEIGHBOUR_METRES = 200;

export interface CourtFile {
  name: string;
  bytes: Buffer;
  /** For a file that doesn't say. */
  sport?: Sport;
  credit?: string;
}

export interface Venue extends Pitch {
  pitches: Place[];
  /** The nearest thing in the file that has a name, such as its park. */
  neighbour?: string;
}

export interface Skipped {
  label: string;
  reason: 'otherSport' | 'private' | 'noCourt' | 'noPosition' | 'noTown' | 'listed';
}

/** Each pitch of a group is within reach of another of it. */
function groupPitches(pitches: Pitch[]): Pitch[][] {
  const ungrouped = pinGrid(pitches, SAME_VENUE_METRES);
  const groups: Pitch[][] = [];
  const left = new Set(pitches);
  for (const first of left) {
    const group = new Set([first]);
    for (const member of group) {
      for (const pitch of ungrouped.near(member.pin)) {
        ungrouped.remove(pitch);
        left.delete(pitch);
        group.add(pitch);
      }
    }
    groups.push([...group]);
  }
  return groups;
}

function toVenue(group: Pitch[]): Venue {
  const middle = (axis: keyof Place): number =>
    round(
      meanBy(group, ({ pin }) => pin[axis]),
      PIN_DECIMALS,
    );
  return {
    label: group[0].label,
    pin: { lat: middle('lat'), lng: middle('lng') },
    pitches: group.map(({ pin }) => pin),
    name: group.find(({ name }) => name)?.name ?? '',
    address: group.find(({ address }) => address)?.address ?? '',
    sports: intersection(
      SPORTS,
      group.flatMap(({ sports }) => sports),
    ),
    surfaces: intersection(
      SURFACES,
      group.flatMap(({ surfaces }) => surfaces),
    ),
    isCovered: group.some(({ isCovered }) => isCovered),
    isLit: group.some(({ isLit }) => isLit),
  };
}

export function readVenues(file: CourtFile): {
  venues: Venue[];
  skipped: Skipped[];
  isOpenStreetMap: boolean;
} {
  const rows = /\.(csv|tsv|txt)$/i.test(file.name) ? readCsv(file.bytes) : readGeoJson(file.bytes);
  if (rows.length === 0) throw new Error('The file lists nothing.');
  const sports = sportsOfRows(rows, file.name, file.sport);

  const pitches: Pitch[] = [];
  const skipped: Skipped[] = [];
  const named: { name: string; pin: Place }[] = [];
  for (const [index, row] of rows.entries()) {
    const { pin } = row;
    const name = nameOf(row);
    const label = compact([row.label, name]).join(': ');
    if (name && pin) named.push({ name, pin });
    if (sports[index].length === 0) skipped.push({ label, reason: 'otherSport' });
    else if (isPrivate(row)) skipped.push({ label, reason: 'private' });
    else if (hasNoCourt(row)) skipped.push({ label, reason: 'noCourt' });
    else if (!pin) skipped.push({ label, reason: 'noPosition' });
    else pitches.push(toPitch({ ...row, label }, pin, sports[index]));
  }

  const neighbours = pinGrid(named, NEIGHBOUR_METRES);
  const nearestTo = (place: Place): string | undefined =>
    minBy(neighbours.near(place), ({ pin }) => metresBetween(pin, place))?.name;
  return {
    venues: groupPitches(pitches)
      .map(toVenue)
      .map((venue) => ({ ...venue, neighbour: nearestTo(venue.pin) })),
    skipped,
    isOpenStreetMap: rows.some(
      ({ fields }) =>
        fields.has('leisure') ||
        fields.has('osmid') ||
        /^(node|way)\//.test(fields.get('id') ?? ''),
    ),
  };
}
