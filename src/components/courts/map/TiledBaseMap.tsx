/** Street tiles in a browser. */
import { t } from '@core/language';
import { map as createMap, tileLayer, type LeafletMouseEvent, type Map } from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useEffectEvent, useRef, type CSSProperties, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ZOOM, type Viewport } from '@/services/courts/viewport';
import { radius, space, useColors } from '@/theme';
import { AppText } from '../../common';
import type { BaseMapProps } from './baseMapProps';
import MarkLayer from './MarkLayer';

interface Props extends BaseMapProps {
  tiles: { url: string; credit: string };
}

export default function TiledBaseMap({ tiles, ...props }: Props): ReactNode {
  const { viewport, size, isStill } = props;
  const colors = useColors();
  const element = useRef<HTMLDivElement>(null);
  const map = useRef<Map>(null);
  /** What the map shows already, so that its own moves aren't played back to it. */
  const shown = useRef<Viewport>(null);

  const follow = useEffectEvent((leaflet: Map) =>
    leaflet.setView(viewport.centre, viewport.zoom, { animate: false }),
  );
  const tap = useEffectEvent(({ latlng: { lat, lng } }: LeafletMouseEvent) =>
    props.onTap({ lat, lng }),
  );
  const report = useEffectEvent((leaflet: Map) => {
    const { lat, lng } = leaflet.getCenter().wrap();
    shown.current = { centre: { lat, lng }, zoom: leaflet.getZoom() };
    props.onMove(shown.current);
  });

  useEffect(() => {
    const leaflet = createMap(element.current!, {
      minZoom: ZOOM.least,
      maxZoom: ZOOM.most,
      zoomSnap: 0,
      zoomControl: false,
      attributionControl: false,
      keyboard: !isStill,
      // An animated zoom reports only its end, and the marks would lag behind it.
      zoomAnimation: false,
    });
    follow(leaflet);
    leaflet.addLayer(tileLayer(tiles.url));
    leaflet.on('move', () => report(leaflet)).on('click', (event) => tap(event));
    map.current = leaflet;
    return () => void leaflet.remove();
  }, [tiles.url, isStill]);

  useEffect(() => {
    if (map.current && viewport !== shown.current) follow(map.current);
  }, [viewport]);
  useEffect(() => void map.current?.invalidateSize(), [size]);

  return (
    <>
      <div ref={element} role="application" aria-label={t('Street map')} style={filling} />
      <MarkLayer {...props} />
      {tiles.credit !== '' && (
        <AppText
          variant="bodySmall"
          tone="muted"
          style={[styles.credit, { backgroundColor: colors.surface }]}
        >
          {tiles.credit}
        </AppText>
      )}
    </>
  );
}

const filling: CSSProperties = { position: 'absolute', inset: 0, zIndex: 0, background: 'none' };

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    maxWidth: '80%',
    paddingHorizontal: space.md,
    borderBottomRightRadius: radius.chip,
  },
});
