/** The scoreboard as a whole screen. The halves lie as the court does, with the user's side nearest. */
import { t } from '@core/language';
import type { Side } from '@core/scoring';
import undo from '@iconify-icons/mdi/undo';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsInView } from '@/hooks/useIsInView';
import { useIsSideways } from '@/hooks/useIsSideways';
import { useStayAwake } from '@/hooks/useStayAwake';
import { scoreOn, undoTap } from '@/services/scoreboard/board';
import { showScoreOnLockScreen } from '@/services/scoreboard/onLockScreen';
import { sayScore } from '@/services/scoreboard/words';
import type { Scoreboard } from '@/stores/scoreboard';
import { space, useColors } from '@/theme';
import { Action, Column, Row } from '../common';
import Announcement from '../common/Announcement';
import TopBar from '../common/frames/TopBar';
import CallBar from './CallBar';
import DiscardAction from './DiscardAction';
import EndMatchAction from './EndMatchAction';
import RulesAction from './RulesAction';
import SideHalf from './SideHalf';

/** A browser drops its hold on the screen when the page is hidden, so this mounts on each return. */
function StayAwake(): null {
  useStayAwake();
  return null;
}

export default function LiveBoard({ board }: { board: Scoreboard }): ReactNode {
  const { background } = useColors();
  const { left, right, bottom } = useSafeAreaInsets();
  const isSideways = useIsSideways();
  const isInView = useIsInView();
  const score = scoreOn(board);
  useEffect(() => showScoreOnLockScreen(), []);

  const half = (side: Side): ReactNode => <SideHalf board={board} score={score} side={side} />;
  const calls = <CallBar board={board} score={score} />;
  const undoAction = (
    <Action
      grow={!isSideways}
      kind="tonal"
      icon={undo}
      label={t('Undo')}
      disabled={!board.firstServer}
      onPress={undoTap}
    />
  );
  const endAction = <EndMatchAction grow={!isSideways} board={board} score={score} />;
  return (
    <Column
      grow
      style={{
        backgroundColor: background,
        paddingLeft: left,
        paddingRight: right,
        paddingBottom: bottom,
      }}
    >
      <TopBar
        title={t('Scoreboard')}
        actions={
          <>
            {board.pointWinners.length > 0 && <DiscardAction />}
            <RulesAction board={board} score={score} />
          </>
        }
      />
      {isSideways ? (
        <Column grow gap="sm" style={styles.board}>
          <View style={styles.sideBySide}>
            {half('a')}
            {half('b')}
          </View>
          <Row>
            {undoAction}
            <Column grow>{calls}</Column>
            {endAction}
          </Row>
        </Column>
      ) : (
        <Column grow gap="md" style={styles.board}>
          <Column grow gap="xs">
            {half('b')}
            {calls}
            {half('a')}
          </Column>
          <Row>
            {undoAction}
            {endAction}
          </Row>
        </Column>
      )}
      <Announcement text={sayScore(board)} />
      {isInView && !score.winner && <StayAwake />}
    </Column>
  );
}

const styles = StyleSheet.create({
  board: { paddingHorizontal: space.sm, paddingBottom: space.sm },
  sideBySide: { flex: 1, flexDirection: 'row', gap: space.sm },
});
