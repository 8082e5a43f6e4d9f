/** On the web: street tiles where the server names some, and Leaflet is only fetched then. */
import { lazy, Suspense, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useMapTiles } from '@/hooks/courts/useMapTiles';
import type { BaseMapProps } from './baseMapProps';
import PlainBaseMap from './PlainBaseMap';

const TiledBaseMap = lazy(() => import('./TiledBaseMap'));

export default function BaseMap(props: BaseMapProps): ReactNode {
  const tiles = useMapTiles();
  const plain = <PlainBaseMap {...props} />;
  if (!tiles) return plain;
  return (
    <ErrorBoundary fallback={plain}>
      <Suspense fallback={plain}>
        <TiledBaseMap {...props} tiles={tiles} />
      </Suspense>
    </ErrorBoundary>
  );
}
