import { useMapTiles } from './useMapTiles';

export function useHasStreets(): boolean {
  return Boolean(useMapTiles());
}
