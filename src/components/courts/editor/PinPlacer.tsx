/** A street map that moves under a pin fixed in its middle. Other courts help to find the spot. */
import type { City } from '@core/api/cities';
import { isNearCity, metresBetween, type Place } from '@core/courts';
import { t } from '@core/language';
import mapMarker from '@iconify-icons/mdi/map-marker';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCourtsInView } from '@/hooks/courts/useCourtsInView';
import { formatDistance } from '@/services/courts/units';
import { ZOOM, type Viewport } from '@/services/courts/viewport';
import { useColors } from '@/theme';
import { Action, SvgIcon, FullScreenModal, AppText } from '../../common';
import CourtMap from '../map/CourtMap';

interface Props {
  city: City;
  courtId?: string;
  pin?: Place;
  onPlace: (pin: Place) => void;
  onClose: () => void;
}

const PIN_SIZE = 48;
/** The icon's tip is 22 of its 24 points down. */
const PIN_TIP = (PIN_SIZE * 22) / 24;

export default function PinPlacer({ city, courtId, pin, onPlace, onClose }: Props): ReactNode {
  const colors = useColors();
  const start: Viewport =
    pin && isNearCity(pin, city)
      ? { centre: pin, zoom: ZOOM.street }
      : { centre: city, zoom: ZOOM.city };
  const [centre, setCentre] = useState(start.centre);
  const { courts: listed, onView } = useCourtsInView({});
  const others = useMemo(() => listed?.filter(({ id }) => id !== courtId) ?? [], [listed, courtId]);
  return (
    <FullScreenModal title={t('Place the pin')} onClose={onClose}>
      <AppText tone="muted">{t('Drag or tap the map until the pin stands on your court.')}</AppText>
      <CourtMap
        cityId={city.id}
        courts={others}
        start={start}
        onCentre={setCentre}
        onView={onView}
        style={styles.map}
      >
        <View style={styles.pin}>
          <SvgIcon icon={mapMarker} size={PIN_SIZE} color={colors.error} />
        </View>
      </CourtMap>
      <AppText centred tone="muted">
        {t('{distance} from the centre of {city}', {
          distance: formatDistance(metresBetween(centre, city)),
          city: city.name,
        })}
      </AppText>
      <Action
        label={t('Put the pin here')}
        onPress={() => {
          onPlace({ lat: centre.lat, lng: centre.lng });
          onClose();
        }}
      />
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  pin: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    marginTop: -PIN_TIP,
    marginLeft: -PIN_SIZE / 2,
    pointerEvents: 'none',
  },
});
