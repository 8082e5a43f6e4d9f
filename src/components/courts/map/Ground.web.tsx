/** On the web: street tiles where the server names some, and Leaflet is only fetched then. */
import { serviceApi } from '@core/api/service';
import { lazy, Suspense, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useServerData } from '@/hooks';
import { isOffline, useConnection } from '@/stores/connection';
import type { GroundProps } from './groundProps';
import PlainGround from './PlainGround';

const TiledGround = lazy(() => import('./TiledGround'));

export default function Ground(props: GroundProps): ReactNode {
  const tiles = useServerData(serviceApi.about, {}).data?.mapTiles;
  const plain = <PlainGround {...props} />;
  if (useConnection(isOffline) || !tiles) return plain;
  return (
    <ErrorBoundary fallback={plain}>
      <Suspense fallback={plain}>
        <TiledGround {...props} tiles={tiles} />
      </Suspense>
    </ErrorBoundary>
  );
}
