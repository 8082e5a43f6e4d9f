/** One side of a scoreboard: its players, a tag beside the first, and its sets at the end. */
import type { Side } from '@core/scoring';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_SIZE, useColors } from '@/theme';
import { Column, Row } from '../common';

interface Props {
  side: Side;
  players: ReactNode[];
  tag: ReactNode;
  /** With less room than this for the players, the sets go on a line of their own. */
  playersWidth?: number;
  children: ReactNode;
}

export default function SideLine({
  side,
  players: [first, second],
  tag,
  playersWidth = 96,
  children,
}: Props): ReactNode {
  const borderColor = useColors().outlineVariant;
  const isSecondPair = side === 'b' && second !== undefined;
  return (
    <Row gap="xs" wrap style={isSecondPair && [styles.ruled, { borderColor }]}>
      <Column style={[styles.players, { flexBasis: playersWidth }]}>
        <Row wrap style={styles.first}>
          {first}
          {tag}
        </Row>
        {second}
      </Column>
      <View style={styles.sets}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  ruled: { borderTopWidth: 1, paddingTop: space.xs },
  players: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start' },
  first: { minHeight: TOUCH_SIZE, maxWidth: '100%', rowGap: 0, alignContent: 'center' },
  sets: { flexDirection: 'row', marginLeft: 'auto' },
});
