/** One side of a scoreboard: its players, a tag beside the first, and its sets at the end. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE } from '@/theme';
import { Column, Row } from '../common';

interface Props {
  players: ReactNode[];
  tag: ReactNode;
  children: ReactNode;
}

export default function SideLine({ players: [first, second], tag, children }: Props): ReactNode {
  return (
    <Row gap="xs" wrap>
      <Column style={styles.players}>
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
  players: { flexGrow: 1, flexShrink: 1, flexBasis: 96, alignItems: 'flex-start' },
  first: { minHeight: TOUCH_SIZE, maxWidth: '100%', rowGap: 0, alignContent: 'center' },
  sets: { flexDirection: 'row', marginLeft: 'auto' },
});
