/** The phone's own street map. */
import type { Place } from '@core/courts';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, type LatLng, type Region } from 'react-native-maps';
import { useTheme } from 'react-native-paper';
import { isInView, placeAt, spotOf, type Size, type Viewport } from '@/services/courts/viewport';
import type { BaseMapProps } from './baseMapProps';

const GLIDE_MS = 250;

const toLatLng = ({ lat, lng }: Place): LatLng => ({ latitude: lat, longitude: lng });
const toPlace = ({ latitude, longitude }: LatLng): Place => ({ lat: latitude, lng: longitude });

function toRegion(viewport: Viewport, size: Size): Region {
  const northWest = placeAt({ x: 0, y: 0 }, viewport, size);
  const southEast = placeAt({ x: size.width, y: size.height }, viewport, size);
  return {
    ...toLatLng(viewport.centre),
    latitudeDelta: northWest.lat - southEast.lat,
    longitudeDelta: southEast.lng - northWest.lng,
  };
}

export default function PhoneBaseMap({
  viewport,
  size,
  marks,
  onMove,
  onTap,
  isStill,
}: BaseMapProps): ReactNode {
  const { dark } = useTheme();
  const map = useRef<MapView>(null);
  /** What the map shows already, so that its own moves aren't played back to it. */
  const shown = useRef(viewport);
  useEffect(() => {
    if (viewport !== shown.current)
      map.current?.animateToRegion(toRegion(viewport, size), GLIDE_MS);
  }, [viewport, size]);

  function report(region: Region): void {
    if (region.longitudeDelta <= 0) return;
    const widening = region.longitudeDelta / toRegion(viewport, size).longitudeDelta;
    shown.current = { centre: toPlace(region), zoom: viewport.zoom - Math.log2(widening) };
    onMove(shown.current);
  }

  // Android redraws every custom marker all the time, so those far out of sight are left off.
  const oneMapAround = { x: -size.width, y: -size.height };
  const near = marks.filter(({ place }) =>
    isInView(spotOf(place, viewport, size), size, oneMapAround),
  );

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(viewport, size)}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      liteMode={isStill}
      rotateEnabled={false}
      pitchEnabled={false}
      // Android's toolbar offers directions.
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={report}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onTap(toPlace(nativeEvent.coordinate));
      }}
    >
      {near.map(({ key, place, label, drawing, onPress }) => (
        <Marker
          key={key}
          coordinate={toLatLng(place)}
          anchor={{ x: 0.5, y: 0.5 }}
          accessibilityLabel={label}
          stopPropagation
          onPress={onPress}
        >
          {drawing}
        </Marker>
      ))}
    </MapView>
  );
}
