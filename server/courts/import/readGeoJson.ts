import type { Place } from '@core/courts';
import { z } from 'zod';
import { requireDegrees, toFields, type SourceRow } from './sourceRow';

const shape = z.object({ coordinates: z.array(z.unknown()).optional() });
const tags = z.record(z.string(), z.unknown());
const collection = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(
    z.object({
      geometry: shape.extend({ geometries: z.array(shape).optional() }).nullish(),
      properties: tags.nullish(),
    }),
  ),
});

const positionsIn = (nested: unknown[] = []): unknown[][] =>
  nested.every(Array.isArray) ? nested.flatMap((inner) => positionsIn(inner)) : [nested];

/** The middle of the box around them. */
function middleOf(positions: unknown[][], label: string): Place | null {
  if (positions.length === 0) return null;
  const [lng, lat] = [0, 1].map((axis) => {
    const values = positions.map((position) => Number(position[axis] ?? NaN));
    return (values.reduce((a, b) => Math.min(a, b)) + values.reduce((a, b) => Math.max(a, b))) / 2;
  });
  return requireDegrees({ lat, lng }, label);
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (cause) {
    throw new Error(
      `This is not whole GeoJSON in UTF-8, and its name doesn’t end in .csv. ${(cause as Error).message}`,
    );
  }
}

export function readGeoJson(bytes: Uint8Array): SourceRow[] {
  const { data, error } = collection.safeParse(parseJson(bytes));
  if (error) {
    const where = error.issues[0].path.join('.') || 'type';
    throw new Error(`This is not a GeoJSON FeatureCollection. Check its “${where}”.`);
  }
  return data.features.map(({ geometry, properties }, index) => {
    const label = `feature ${index + 1}`;
    const parts = geometry?.geometries ?? [geometry];
    // Some exporters keep OpenStreetMap's tags in an object of their own.
    const nested = properties?.tags ? tags.safeParse(properties.tags).data : undefined;
    return {
      label,
      pin: middleOf(
        parts.flatMap((part) => positionsIn(part?.coordinates)),
        label,
      ),
      fields: toFields(Object.entries({ ...properties, ...nested })),
    };
  });
}
