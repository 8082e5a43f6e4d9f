/** A still map of where one court is. */
import type { CourtPin } from '@core/api/courtShapes';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius } from '@/theme';
import CourtMap from './CourtMap';

interface Props extends Omit<CourtPin, 'id'> {
  cityId: number;
}

export default function PinPreview({ cityId, name, pin }: Props): ReactNode {
  const id = `${pin.lat} ${pin.lng}`;
  return (
    <CourtMap key={id} isStill cityId={cityId} courts={[{ id, name, pin }]} style={styles.map} />
  );
}

const styles = StyleSheet.create({ map: { height: 168, borderRadius: radius.field } });
