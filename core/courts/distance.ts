import { getDistance } from 'geolib';

export interface Place {
  lat: number;
  lng: number;
}

export function metresBetween(a: Place, b: Place): number {
  return getDistance(a, b);
}
