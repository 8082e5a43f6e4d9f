/** A setting that is on or off. The whole row switches it. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_SIZE, useColors } from '@/theme';
import ItemRow from '../ItemRow';
import Tappable from '../Tappable';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export default function SwitchRow({ label, detail, value, onChange }: Props): ReactNode {
  const colors = useColors();
  const track = value
    ? [styles.on, { backgroundColor: colors.primary, borderColor: colors.primary }]
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.outline };
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={detail}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <ItemRow
        title={label}
        detail={detail}
        end={
          <View style={[styles.track, track]}>
            <View
              style={[styles.thumb, { backgroundColor: value ? colors.onPrimary : colors.outline }]}
            />
          </View>
        }
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZE, paddingVertical: space.sm },
  track: { width: 50, padding: 3, borderWidth: 2, borderRadius: radius.round },
  on: { alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: radius.round },
});
