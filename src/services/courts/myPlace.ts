import type { Place } from '@core/courts';
import { round } from 'es-toolkit/math';
import { create } from 'zustand';
import { currentPosition } from '../device/position';

/** Where the user last asked to be found. It lasts until the app closes. */
export const useMyPlace = create<{ place?: Place }>(() => ({}));

/** To about ten metres, so that standing still asks the server the same question. */
export async function findMe(): Promise<Place> {
  const { lat, lng } = await currentPosition();
  const place = { lat: round(lat, 4), lng: round(lng, 4) };
  useMyPlace.setState({ place });
  return place;
}
