/** Courts on a map that fills the room its style gives it. Children lie over the map. */
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, useColors } from '@/theme';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import MapView, { type MapViewProps } from './MapView';

interface Props extends MapViewProps {
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export default function CourtMap({ style, children, ...map }: Props): ReactNode {
  const colors = useColors();
  const { size, onLayout } = useMeasuredSize();
  return (
    <View
      role="group"
      aria-label={t('Map')}
      onLayout={onLayout}
      style={[
        styles.frame,
        map.isStill && styles.still,
        { backgroundColor: colors.surfaceVariant },
        style,
      ]}
    >
      {size && <MapView {...map} size={size} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.card, overflow: 'hidden' },
  still: { pointerEvents: 'none' },
});
