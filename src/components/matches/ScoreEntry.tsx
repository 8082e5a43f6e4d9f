/** All that entering a result takes, in one block: cells, keypad and how the match ended. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useColors } from '@/theme';
import { Column } from '../common';
import EndingChoices from './EndingChoices';
import ScoreCells, { type ScoreCellsProps } from './ScoreCells';
import ScoreKeypad from './ScoreKeypad';

export default function ScoreEntry(props: ScoreCellsProps): ReactNode {
  const colors = useColors();
  return (
    <Column gap="md">
      <ScoreCells {...props} />
      {props.draft.ending !== 'walkover' && (
        <View style={[styles.tray, { backgroundColor: colors.surfaceVariant }]}>
          <ScoreKeypad {...props} />
        </View>
      )}
      <EndingChoices {...props} />
    </Column>
  );
}

const styles = StyleSheet.create({ tray: { borderRadius: radius.card, padding: space.sm } });
