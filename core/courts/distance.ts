import { getDistance } from 'geolib';

export interface Place {
  lat: number;
  lng: number;
}

/** About ten centimetres. */
export const PIN_DECIMALS = 6;

export function metresBetween(a: Place, b: Place): number {
  return getDistance(a, b);
}

const MOST_METRES_FROM_CITY = 80_000;

/** Whether a court with this pin can be listed under that city. */
export function isNearCity(pin: Place, city: Place): boolean {
  return metresBetween(pin, city) <= MOST_METRES_FROM_CITY;
}
