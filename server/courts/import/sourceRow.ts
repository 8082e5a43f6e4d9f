import type { Place } from '@core/courts';
import { foldForSearch } from '@core/text';
import { memoize } from 'es-toolkit';

/** A feature of a GeoJSON file, or a line of a CSV file. */
export interface SourceRow {
  /** How to find it in the file: "row 12". */
  label: string;
  pin: Place | null;
  /** By `fieldKey`, without the empty ones. */
  fields: Map<string, string>;
}

/** "PARK_NAME" and "Park name" are one field. */
export const fieldKey = memoize((heading: string) => foldForSearch(heading).replaceAll(' ', ''));

export function toFields(entries: [string, unknown][]): SourceRow['fields'] {
  const fields = new Map<string, string>();
  for (const [heading, value] of entries) {
    if (value === undefined || typeof value === 'object') continue;
    const text = String(value)
      .normalize()
      .replace(/[\s\p{Control}\p{Surrogate}\u200B]+/gu, ' ')
      .trim();
    if (!/^(|-|n\/a|null)$/i.test(text)) fields.set(fieldKey(heading), text);
  }
  return fields;
}

export function requireDegrees(pin: Place, label: string): Place {
  if (Math.abs(pin.lat) <= 85 && Math.abs(pin.lng) <= 180) return pin;
  throw new Error(
    `The position of ${label} is not a latitude and longitude in decimal degrees. Export the file in WGS 84 (EPSG:4326).`,
  );
}
