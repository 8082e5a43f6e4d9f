/** The foot of a screen or a sheet, where its buttons stay in view. */
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useColors } from '@/theme';

export default function ActionBar(view: Pick<ViewProps, 'children' | 'onLayout'>): ReactNode {
  const { background, outlineVariant } = useColors();
  const paddingBottom = useSafeAreaInsets().bottom + space.md;
  return (
    <View
      {...view}
      style={[
        styles.bar,
        { paddingBottom, backgroundColor: background, borderColor: outlineVariant },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md, borderTopWidth: 1 },
});
