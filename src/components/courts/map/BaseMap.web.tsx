/** On the web: street tiles where the server names some, and Leaflet is only fetched then. */
import { serviceApi } from '@core/api/service';
import { lazy, Suspense, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useServerData } from '@/hooks';
import { isOffline, useConnection } from '@/stores/connection';
import type { BaseMapProps } from './baseMapProps';
import PlainBaseMap from './PlainBaseMap';

const TiledBaseMap = lazy(() => import('./TiledBaseMap'));

export default function BaseMap(props: BaseMapProps): ReactNode {
  const tiles = useServerData(serviceApi.about, {}).data?.mapTiles;
  const plain = <PlainBaseMap {...props} />;
  if (useConnection(isOffline) || !tiles) return plain;
  return (
    <ErrorBoundary fallback={plain}>
      <Suspense fallback={plain}>
        <TiledBaseMap {...props} tiles={tiles} />
      </Suspense>
    </ErrorBoundary>
  );
}
