import type { ReplyOf } from '@core/api/endpoint';
import { serviceApi } from '@core/api/service';
import { isOffline, useConnection } from '@/stores/connection';
import { useServerData } from '../useServerData';

/** The web's street tiles, if the server names some and they can be fetched. */
export function useMapTiles(): ReplyOf<typeof serviceApi.about>['mapTiles'] | undefined {
  const tiles = useServerData(serviceApi.about, {}).data?.mapTiles;
  return useConnection(isOffline) ? undefined : tiles;
}
