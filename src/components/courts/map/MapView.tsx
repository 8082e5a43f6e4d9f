/** A map of a known size. It owns what is in view. */
import { useServerData } from '@/hooks';
import { useMyPlace } from '@/services/courts/myPlace';
import { clearOfControls, layOutPins, type PinGroup } from '@/services/courts/pinLayout';
import {
  framing,
  spotOf,
  squareAround,
  ZOOM,
  zoomed,
  type Size,
  type Square,
  type Viewport,
} from '@/services/courts/viewport';
import { courtsApi } from '@core/api/courts';
import type { CourtPin, MapPin } from '@core/api/courtShapes';
import type { Place } from '@core/courts';
import { t } from '@core/language';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import BaseMap from './BaseMap';
import type { MapMark } from './baseMapProps';
import MapButtons from './MapButtons';
import MyDot from './MyDot';
import PinDrawing from './PinDrawing';
import ScaleBar from './ScaleBar';

export interface MapViewProps {
  cityId: number;
  courts: MapPin[];
  /** The first view; without it, the one that holds all the courts. */
  start?: Viewport;
  chosenId?: string;
  /** With nothing, when the base map is tapped. */
  onChoose?: (court?: CourtPin) => void;
  /** For picking a place: a tap then brings that place to the middle. */
  onCentre?: (centre: Place) => void;
  onView?: (square: Square) => void;
  /** A picture, without buttons or gestures. */
  isStill?: boolean;
}

/** How far up a chosen court's card covers the map. */
const CARD_REACH = 190;
/** For a pin whose other courts haven't been sent, so that they can't be framed. */
const STEPS_INTO_CROWD = 2;

export default function MapView({
  cityId,
  courts,
  start,
  chosenId,
  onChoose,
  onCentre,
  onView,
  isStill,
  size,
}: MapViewProps & { size: Size }): ReactNode {
  const frame = (some: CourtPin[], closest: number): Viewport =>
    framing(
      some.map(({ pin }) => pin),
      size,
      closest,
    );
  const [viewport, setViewport] = useState(() => start ?? frame(courts, ZOOM.district));
  const { centre, zoom } = viewport;
  const { place: myPlace } = useMyPlace();
  const landmarks = useServerData(courtsApi.landmarks, { query: { cityId } }).data?.items;
  const layout = useMemo(
    () => layOutPins(courts, landmarks ?? [], zoom),
    [courts, landmarks, zoom],
  );
  const { groups, towns } = clearOfControls(layout, viewport, size, !isStill);
  useEffect(() => onCentre?.(centre), [onCentre, centre]);
  useEffect(() => onView?.(squareAround(viewport, size)), [onView, viewport, size]);

  /** Zooms in on a group. Courts that no zoom can separate are chosen in turn. */
  function open({ courts: members, count }: PinGroup): void {
    const [{ pin }] = members;
    if (count > members.length && zoom < ZOOM.most)
      return setViewport(zoomed({ centre: pin, zoom }, STEPS_INTO_CROWD));
    const closer = frame(members, ZOOM.most);
    if (members.length > 1 && closer.zoom > zoom + 0.5) return setViewport(closer);
    if (spotOf(pin, viewport, size).y > size.height - CARD_REACH)
      setViewport({ centre: pin, zoom });
    onChoose?.(members[(members.findIndex(({ id }) => id === chosenId) + 1) % members.length]);
  }

  const marks = groups.map((group): MapMark => {
    const [first] = group.courts;
    return {
      key: first.id,
      place: first.pin,
      label:
        group.count > 1
          ? t('{count, plural, one {# court} other {# courts}} around {name}', {
              count: group.count,
              name: first.name,
            })
          : first.name,
      drawing: (
        <PinDrawing group={group} isChosen={group.courts.some(({ id }) => id === chosenId)} />
      ),
      onPress: onChoose && (() => open(group)),
    };
  });
  if (myPlace)
    marks.push({ key: 'me', place: myPlace, label: t('You are here'), drawing: <MyDot /> });

  return (
    <>
      <BaseMap
        viewport={viewport}
        size={size}
        marks={marks}
        landmarks={landmarks ?? []}
        towns={towns}
        isStill={isStill}
        onMove={setViewport}
        onTap={(place) => (onCentre ? setViewport({ centre: place, zoom }) : onChoose?.())}
      />
      <ScaleBar viewport={viewport} />
      {!isStill && (
        <MapButtons
          zoom={zoom}
          onZoom={(steps) => setViewport(zoomed(viewport, steps))}
          onFound={(place) => setViewport((last) => ({ ...last, centre: place }))}
        />
      )}
    </>
  );
}
