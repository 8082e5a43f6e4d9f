/** The two sides with a cell for each set, and what is wrong with the score so far. */
import { t } from '@core/language';
import {
  filledSets,
  focusCell,
  judgeDraft,
  markedCell,
  mistakeSoFar,
  setsToShow,
  SIDES,
  winnerOfSet,
  type ScoreDraft,
  type Side,
} from '@core/scoring';
import { range } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, useColors } from '@/theme';
import { FieldMessage, Panel, Tappable, AppText } from '../common';
import GamesBox from './GamesBox';
import SideLine from './SideLine';
import WinnerTag from './WinnerTag';

export interface ScoreCellsProps {
  names: Record<Side, string>;
  draft: ScoreDraft;
  onChange: (draft: ScoreDraft) => void;
  /** Drawn in place of a side's name. */
  renderPlayers?: (side: Side) => ReactNode[];
  /** Why the score was refused on sending. */
  error?: string;
  /** A player's own log. Unlike an event's result, it needs no winner. */
  isLog?: boolean;
}

const RING = 2;

export default function ScoreCells({
  names,
  draft,
  onChange,
  renderPlayers,
  error,
  isLog,
}: ScoreCellsProps): ReactNode {
  const colors = useColors();
  const reading = judgeDraft(draft);
  const winner = reading.ok && !(isLog && draft.ending === 'walkover') && reading.score.winner;
  const mistake = mistakeSoFar(draft);
  const marked = markedCell(draft);
  const setWinners = filledSets(draft).map((set) => winnerOfSet(set, draft.format));
  const sets = range(draft.ending === 'walkover' ? 0 : setsToShow(draft));

  function cell(side: Side, set: number): ReactNode {
    const index = set * 2 + SIDES.indexOf(side);
    const games = draft.cells[index] ?? '';
    const place = { number: set + 1, name: names[side] };
    const look = setWinners[set] === side ? 'won' : 'plain';
    return (
      <Tappable
        key={set}
        aria-label={
          games
            ? t('Set {number}, {name}: {games}', { ...place, games })
            : t('Set {number}, {name}: empty', place)
        }
        onPress={() => onChange(focusCell(draft, index))}
        style={[styles.ring, { borderColor: index === marked ? colors.primary : colors.surface }]}
      >
        <GamesBox games={games} look={mistake?.index === set ? 'wrong' : look} />
      </Tappable>
    );
  }

  return (
    <Panel style={styles.panel}>
      {SIDES.map((side) => (
        <SideLine
          key={side}
          side={side}
          players={
            renderPlayers?.(side) ?? [
              <AppText key={side} variant="titleMedium" numberOfLines={2} style={styles.name}>
                {names[side]}
              </AppText>,
            ]
          }
          tag={winner === side && <WinnerTag />}
        >
          {sets.map((set) => cell(side, set))}
        </SideLine>
      ))}
      <FieldMessage error={mistake?.reason ?? error} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: RING, paddingVertical: space.md, paddingRight: space.md },
  name: { flexShrink: 1, minWidth: 0 },
  ring: { borderWidth: RING, padding: 1, borderRadius: radius.field + RING + 1 },
});
