import type { Place } from '@core/courts';
import { detect } from 'chardet';
import { isEqual, zip } from 'es-toolkit';
import { decode } from 'iconv-lite';
import { parse } from 'papaparse';
import { fieldKey, requireDegrees, toFields, type SourceRow } from './sourceRow';

const LATITUDES = ['latitude', 'latitud', 'lat', 'y', 'pointy', 'ycoord'];
const LONGITUDES = ['longitude', 'longitud', 'lon', 'lng', 'long', 'x', 'pointx', 'xcoord'];
const POINTS = ['thegeom', 'geometry', 'geom', 'wkt', 'point', 'geopoint2d', 'location'];

const WKT_POINT = /^(?:multi)?point ?z? ?\(+(?<lng>\S+) (?<lat>[^\s)]+)/i;
const PAIR = /(?:^|\()(?<lat>-?\d+\.\d+), ?(?<lng>-?\d+\.\d+)\)?$/;
const MOST_TITLE_ROWS = 20;

function isHeader(cells: string[]): boolean {
  const has = (keys: string[]): boolean => cells.some((cell) => keys.includes(fieldKey(cell)));
  return (has(LATITUDES) && has(LONGITUDES)) || (cells.length > 1 && has(POINTS));
}

const toDegrees = (typed?: string): number => Number(typed?.replace(',', '.').replace('−', '-'));

function pinIn(fields: SourceRow['fields'], label: string): Place | null {
  const [lat, lng, point] = [LATITUDES, LONGITUDES, POINTS].map((keys) =>
    keys.map((key) => fields.get(key)).find(Boolean),
  );
  const typed = lat || lng ? { lat, lng } : (point?.match(WKT_POINT) ?? point?.match(PAIR))?.groups;
  if (!typed) return null;
  return requireDegrees({ lat: toDegrees(typed.lat), lng: toDegrees(typed.lng) }, label);
}

/** A download that broke off ends in part of a row, after whole ones. A file's final line break gives one cell. */
function isCutShort([header, ...rows]: string[][]): boolean {
  const filled = rows.filter((cells) => cells.length > 1);
  return filled.length > 1 && filled.find((cells) => cells.length < header.length) === rows.at(-1);
}

export function readCsv(bytes: Buffer): SourceRow[] {
  const text = decode(bytes, String(detect(bytes))).replace(/\r\n?/g, '\n');
  const delimiter = [',', ';', '\t', '|'].find((tried) =>
    parse<string[]>(text, { delimiter: tried, preview: MOST_TITLE_ROWS }).data.some(isHeader),
  );
  if (!delimiter)
    throw new Error('No heading names a position. Add columns “latitude” and “longitude”.');
  const { data, errors } = parse<string[]>(text, { delimiter });
  if (errors.length > 0) throw new Error(`Row ${(errors[0].row ?? 0) + 1}: ${errors[0].message}.`);

  const headerAt = data.findIndex(isHeader);
  const header = data[headerAt];
  if (isCutShort(data.slice(headerAt)))
    throw new Error(
      `The file ends in the middle of row ${data.length}. Download it again, or finish that row.`,
    );
  return data.flatMap((cells, index) => {
    if (index <= headerAt || isEqual(cells, header)) return [];
    const label = `row ${index + 1}`;
    if (cells.slice(header.length).some((cell) => cell.trim()))
      throw new Error(`There are more cells than headings in ${label}. Check its quotes.`);
    const fields = toFields(zip(header, cells.slice(0, header.length)));
    return fields.size > 0 ? { label, fields, pin: pinIn(fields, label) } : [];
  });
}
