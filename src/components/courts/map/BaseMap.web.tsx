/** On the web: street tiles where the server names some, and Leaflet is only fetched then. */
import type { ComponentProps, ReactNode } from 'react';
import { useMapTiles } from '@/hooks/courts/useMapTiles';
import { useLaterPart } from '@/hooks/useLaterPart';
import { laterPart } from '@/services/loading/laterPart';
import type { BaseMapProps } from './baseMapProps';
import PlainBaseMap from './PlainBaseMap';
import type TiledBaseMap from './TiledBaseMap';

const streetMap = laterPart(() => import('./TiledBaseMap'));

function StreetsOnceLoaded(props: ComponentProps<typeof TiledBaseMap>): ReactNode {
  const Shown = useLaterPart(streetMap).loaded?.default ?? PlainBaseMap;
  return <Shown {...props} />;
}

export default function BaseMap(props: BaseMapProps): ReactNode {
  const tiles = useMapTiles();
  return tiles ? <StreetsOnceLoaded {...props} tiles={tiles} /> : <PlainBaseMap {...props} />;
}
