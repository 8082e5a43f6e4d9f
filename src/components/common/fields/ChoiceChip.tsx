/** A chip that opens a picker or, given `selected`, is one of a set of choices. */
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, TOUCH_SIZE, useColors } from '@/theme';
import SvgIcon, { type Icon } from '../SvgIcon';
import Row from '../Row';
import Tappable from '../Tappable';
import AppText from '../AppText';

interface Props {
  label: string;
  onPress: () => void;
  icon?: Icon;
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
}

export default function ChoiceChip({
  label,
  onPress,
  icon,
  selected = false,
  role = 'button',
}: Props): ReactNode {
  const colors = useColors();
  const color = selected ? colors.onPrimary : colors.onSurface;
  return (
    <Tappable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row
        gap="xs"
        style={[
          styles.chip,
          selected
            ? { backgroundColor: colors.primary, borderColor: colors.primary }
            : { borderColor: colors.outline },
        ]}
      >
        {icon && <SvgIcon icon={icon} size={16} color={color} />}
        <AppText variant="labelLarge" numberOfLines={1} style={[styles.label, { color }]}>
          {label}
        </AppText>
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.chip,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
