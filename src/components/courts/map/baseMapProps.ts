import type { Landmark } from '@core/api/courtShapes';
import type { Place } from '@core/courts';
import type { Dispatch, ReactNode, SetStateAction } from 'react';
import type { Size, Viewport } from '@/services/courts/viewport';

export interface MapMark {
  key: string;
  place: Place;
  /** What a screen reader says. */
  label: string;
  /** Centred on the place. */
  drawing: ReactNode;
  onPress?: () => void;
}

/** What every kind of map takes: the phone's own, the web's tiles, and the plain one. */
export interface BaseMapProps {
  viewport: Viewport;
  size: Size;
  marks: MapMark[];
  /** For a base map that names no places of its own: all towns, and those with room for a name. */
  landmarks: Landmark[];
  towns: Landmark[];
  onMove: Dispatch<SetStateAction<Viewport>>;
  onTap: (place: Place) => void;
  isStill?: boolean;
}
