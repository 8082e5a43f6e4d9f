/** Children side by side, centred on one line. */
import { mapValues } from 'es-toolkit/object/mapValues';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  wrap?: boolean;
}

export default function Row({ gap = 'sm', wrap, style, ...view }: Props): ReactNode {
  return <View {...view} style={[styles.row, gaps[gap], wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});

// On the web an inline gap would win over the `rowGap` of a caller's style sheet.
const gaps = StyleSheet.create(mapValues(space, (gap) => ({ gap })));
