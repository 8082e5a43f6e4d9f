/** A labelled text input with its message underneath. */
import { t } from '@core/language';
import eyeOffOutline from '@iconify-icons/mdi/eye-off-outline';
import eyeOutline from '@iconify-icons/mdi/eye-outline';
import { useState, type ComponentPropsWithRef, type ReactNode } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { font, radius, space, TOUCH_SIZE, useColors } from '@/theme';
import FieldMessage from './FieldMessage';
import IconAction from '../IconAction';
import AppText from '../AppText';

export interface TextFieldProps extends ComponentPropsWithRef<typeof TextInput> {
  label: string;
  error?: string;
  hint?: string;
}

export default function TextField({
  label,
  error,
  hint,
  secureTextEntry,
  ...input
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const [isRevealed, setRevealed] = useState(false);
  return (
    <View>
      <TextInput
        aria-label={label}
        secureTextEntry={secureTextEntry && !isRevealed}
        {...(secureTextEntry && { autoCapitalize: 'none' })}
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.primary}
        {...input}
        style={[
          styles.input,
          input.multiline && styles.tall,
          secureTextEntry && styles.besideReveal,
          {
            paddingTop: space.sm + space.lg * fontScale,
            color: colors.onSurface,
            backgroundColor: colors.surface,
            borderColor: error ? colors.error : colors.outline,
            outlineColor: error ? colors.error : colors.primary,
          },
        ]}
      />
      <AppText
        aria-hidden
        variant="bodySmall"
        tone={error ? 'error' : 'muted'}
        numberOfLines={1}
        style={[styles.label, input.multiline && { backgroundColor: colors.surface }]}
      >
        {label}
      </AppText>
      {secureTextEntry && (
        <View style={styles.reveal}>
          <IconAction
            icon={isRevealed ? eyeOffOutline : eyeOutline}
            label={isRevealed ? t('Hide what I type') : t('Show what I type')}
            color={colors.onSurfaceVariant}
            onPress={() => setRevealed(!isRevealed)}
          />
        </View>
      )}
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 54,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm - 2,
    borderWidth: 1,
    borderRadius: radius.field,
    fontFamily: font.regular,
    fontSize: 16,
  },
  // It reaches up to the border, to cover the lines of a long text that scroll beneath it.
  label: {
    position: 'absolute',
    top: 2,
    paddingTop: space.sm - 3,
    left: space.lg + 1,
    right: space.sm,
    pointerEvents: 'none',
  },
  tall: { minHeight: 104, textAlignVertical: 'top' },
  besideReveal: { paddingRight: TOUCH_SIZE + space.sm },
  reveal: { position: 'absolute', right: space.xs, top: space.xs + 1 },
});
