import type { Square } from '@/services/courts/viewport';
import { courtsApi } from '@core/api/courts';
import type { CourtFilters, MapPin } from '@core/api/courtShapes';
import { isEqual } from 'es-toolkit/predicate';
import { useCallback, useState } from 'react';
import { useDebounced } from '../useDebounced';
import { useServerData } from '../useServerData';

interface CourtsInView {
  /** Undefined until the server has answered. */
  courts?: MapPin[];
  onView: (square: Square) => void;
}

/** Follows a map, and asks for the courts of whichever towns it shows. */
export function useCourtsInView(filters: CourtFilters): CourtsInView {
  const [square, setSquare] = useState<Square>();
  const rested = useDebounced(square);
  const { data } = useServerData(
    courtsApi.pins,
    { query: { ...filters, ...rested } },
    { keepPrevious: true, enabled: rested !== undefined },
  );
  const onView = useCallback(
    (next: Square) => setSquare((last) => (isEqual(last, next) ? last : next)),
    [],
  );
  return { courts: data?.items, onView };
}
