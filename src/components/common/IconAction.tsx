/** A button that is only an icon, with an optional count of new items. */
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_SIZE, useColors } from '@/theme';
import CountBadge from './CountBadge';
import SvgIcon, { type Icon } from './SvgIcon';
import Tappable from './Tappable';

interface Props {
  icon: Icon;
  label: string;
  onPress: () => void;
  color?: string;
  count?: number;
  disabled?: boolean;
}

export default function IconAction({
  icon,
  label,
  onPress,
  color,
  count = 0,
  disabled,
}: Props): ReactNode {
  const colors = useColors();
  return (
    <Tappable
      aria-label={
        count > 0 ? t('{label}, {count, plural, other {# new}}', { label, count }) : label
      }
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.target}
    >
      <SvgIcon icon={icon} color={disabled ? colors.onSurfaceDisabled : color} />
      <CountBadge count={count} style={styles.count} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  count: { position: 'absolute', top: 0, right: 0 },
});
