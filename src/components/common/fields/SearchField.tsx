/** A rounded search box that can be cleared. */
import { t } from '@core/language';
import close from '@iconify-icons/mdi/close';
import magnify from '@iconify-icons/mdi/magnify';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { font, radius, space, TOUCH_SIZE, useColors } from '@/theme';
import SvgIcon from '../SvgIcon';
import IconAction from '../IconAction';

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export default function SearchField({ label, value, onChange, autoFocus }: Props): ReactNode {
  const colors = useColors();
  const input = useRef<TextInput>(null);
  // A frame late, so that a sheet around it has noted where to give the focus back.
  useEffect(() => {
    if (autoFocus) requestAnimationFrame(() => input.current?.focus());
  }, [autoFocus]);
  return (
    <View style={styles.box}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        value={value}
        onChangeText={onChange}
        ref={input}
        autoCorrect={false}
        maxLength={60}
        enterKeyHint="search"
        style={[
          styles.input,
          value !== '' && styles.clearable,
          { color: colors.onSurface, backgroundColor: colors.surfaceVariant },
        ]}
      />
      <View style={styles.lens}>
        <SvgIcon icon={magnify} size={20} color={colors.onSurfaceVariant} />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconAction icon={close} label={t('Clear search')} onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: {
    minHeight: TOUCH_SIZE,
    borderRadius: radius.round,
    paddingLeft: TOUCH_SIZE,
    paddingRight: space.sm,
    fontFamily: font.regular,
    fontSize: 16,
  },
  clearable: { paddingRight: TOUCH_SIZE },
  lens: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
