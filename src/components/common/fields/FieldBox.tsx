/** Looks like a text field, and holds a value that is picked rather than typed. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useColors } from '@/theme';
import Column from '../Column';
import FieldMessage from './FieldMessage';
import SvgIcon, { type Icon } from '../SvgIcon';
import Tappable from '../Tappable';
import AppText from '../AppText';

interface Props {
  label: string;
  /** The picked value in words. */
  text?: string;
  icon?: Icon;
  error?: string;
  hint?: string;
  onPress?: () => void;
  children?: ReactNode;
}

export default function FieldBox({
  label,
  text,
  icon,
  error,
  hint,
  onPress,
  children,
}: Props): ReactNode {
  const colors = useColors();
  const Frame = onPress ? Tappable : View;
  return (
    <View>
      <Frame
        {...(onPress && { onPress })}
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor: error ? colors.error : colors.outline },
        ]}
      >
        <Column grow>
          <AppText
            variant={text || children ? 'bodySmall' : 'bodyLarge'}
            tone={error ? 'error' : 'muted'}
          >
            {label}
          </AppText>
          {text ? <AppText variant="bodyLarge">{text}</AppText> : children}
        </Column>
        {icon && <SvgIcon icon={icon} color={colors.onSurfaceVariant} />}
      </Frame>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.field,
  },
});
