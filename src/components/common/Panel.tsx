/** The white card that content sits on. With `onPress` it is one button, so it holds no others. */
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space, useColors } from '@/theme';
import Heading from './Heading';
import Tappable from './Tappable';

interface Props extends ViewProps {
  title?: string;
  onPress?: () => void;
  /** For rows, which bring their own height. */
  tight?: boolean;
}

export default function Panel({
  title,
  onPress,
  tight,
  style,
  children,
  ...view
}: Props): ReactNode {
  const colors = useColors();
  const Frame = onPress ? Tappable : View;
  return (
    <Frame
      {...view}
      {...(onPress && { onPress })}
      style={[
        styles.panel,
        tight && styles.tight,
        { backgroundColor: colors.surface, boxShadow: colors.cardShadow },
        style,
      ]}
    >
      {title ? <Heading>{title}</Heading> : null}
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.card, padding: space.lg, gap: space.md },
  tight: { paddingVertical: space.xs, gap: 0 },
});
