/** Zooms a map, and finds the user on it. */
import type { Place } from '@core/courts';
import { t } from '@core/language';
import crosshairsGps from '@iconify-icons/mdi/crosshairs-gps';
import minus from '@iconify-icons/mdi/minus';
import plus from '@iconify-icons/mdi/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTask } from '@/hooks';
import { findMe } from '@/services/courts/myPlace';
import { ZOOM } from '@/services/courts/viewport';
import { radius, space } from '@/theme';
import { IconAction, Panel } from '../../common';

interface Props {
  zoom: number;
  onZoom: (steps: number) => void;
  onFound: (place: Place) => void;
}

export default function MapButtons({ zoom, onZoom, onFound }: Props): ReactNode {
  const locate = useTask(findMe, { onDone: onFound });
  return (
    <Panel style={styles.buttons}>
      <IconAction
        icon={minus}
        label={t('Zoom out')}
        disabled={zoom <= ZOOM.least}
        onPress={() => onZoom(-1)}
      />
      <IconAction
        icon={plus}
        label={t('Zoom in')}
        disabled={zoom >= ZOOM.most}
        onPress={() => onZoom(1)}
      />
      <IconAction
        icon={crosshairsGps}
        label={t('Show where I am')}
        disabled={locate.isBusy}
        onPress={locate.run}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    top: space.lg + space.xs,
    right: space.sm,
    flexDirection: 'row',
    padding: 0,
    gap: 0,
    borderRadius: radius.round,
  },
});
