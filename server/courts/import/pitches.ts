/** Reads a file's rows as pitches, under OpenStreetMap's tags or a city's own headings. */
import { SURFACES, type Place, type Surface } from '@core/courts';
import type { Sport } from '@core/profile';
import { foldForSearch } from '@core/text';
import { compact } from 'es-toolkit';
import type { SourceRow } from './sourceRow';

export interface Pitch {
  label: string;
  pin: Place;
  /** Like the address, empty if the file has none. */
  name: string;
  address: string;
  sports: Sport[];
  surfaces: Surface[];
  isCovered: boolean;
  isLit: boolean;
}

/** The best first. */
const FIELDS = {
  name: 'name nome nombre nom designacao facilityname venuename venue courtname club sitename site parkname park locationname',
  address: 'address streetaddress fulladdress addrfull endereco morada direccion adresse street',
  street: 'addrstreet addrhousenumber',
  access: 'access acesso acceso ownership courttype type tipo',
  isPrivate: 'private',
  surface: 'surface surfacetype surfacecolour courtsurface material piso superficie pavimento',
  isCovered: 'covered indoor indoors indoorcourt indoorcourts building coberto coberta cubierta',
  isLit: 'lit lights lighted lighting floodlit floodlights iluminacao iluminacion',
  count: 'courts nocourts numcourts numberofcourts',
};

const SURFACE_WORDS: Record<Surface, RegExp> = {
  clay: /clay|saibro|t(i?erra|erre) bat/,
  hard: /hard|as(ph|f)alt|concret|\bpaved|acr[yi]lic|tartan|c[ei]ment|hormigon/,
  grass: /(?<!(artificial|synthetic) )\b(grass|grama|relva|cesped)\b(?! (artificial|sintetic))/,
  turf: /turf|(artificial|synthetic) grass|(grama|relva|cesped) (artificial|sintetic)/,
  carpet: /carpet|moqueta/,
  sand: /\b(sand|areia|arena)\b/,
};

const YES = /^(y|yes|true|oui|sim?|s|indoor|roof|[1-9]\d*)\b/;
const CLOSED = /\b(private|privad[oa]s?|prives?)\b|^(no|residents|employees|military)$/;
/** "Court 3" and "Public Tennis Courts" tell no venue from another. */
const GENERIC_WORD =
  /^(public[oa]?s?|outdoor|indoor|tenn?is|padel|beach|(court|quadra|campo|pista|cancha)s?|de|no?|\d+|[a-z]?)$/;

function valuesOf({ fields }: SourceRow, kind: keyof typeof FIELDS): string[] {
  return compact(FIELDS[kind].split(' ').map((key) => fields.get(key)));
}

const says = (row: SourceRow, kind: keyof typeof FIELDS, words: RegExp): boolean =>
  valuesOf(row, kind).some((value) => words.test(foldForSearch(value)));

const isDistinctive = (name: string): boolean =>
  !foldForSearch(name)
    .split(' ')
    .every((word) => GENERIC_WORD.test(word));

export const nameOf = (row: SourceRow): string => valuesOf(row, 'name').find(isDistinctive) ?? '';

export const isPrivate = (row: SourceRow): boolean =>
  says(row, 'access', CLOSED) || says(row, 'isPrivate', YES);

/** Such as a practice wall. */
export const hasNoCourt = (row: SourceRow): boolean => says(row, 'count', /^0( 0+)?$/);

export function toPitch(row: SourceRow, pin: Place, sports: Sport[]): Pitch {
  const street = row.fields.has('addrstreet') ? valuesOf(row, 'street').join(' ') : '';
  return {
    label: row.label,
    pin,
    sports,
    name: nameOf(row),
    address: valuesOf(row, 'address')[0] ?? street,
    surfaces: SURFACES.filter((surface) => says(row, 'surface', SURFACE_WORDS[surface])),
    isCovered: says(row, 'isCovered', YES),
    isLit: says(row, 'isLit', YES),
  };
}
