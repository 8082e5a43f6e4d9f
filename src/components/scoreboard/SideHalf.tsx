/** One side's half of the scoreboard. All of it is the button that gives that side a point. */
import { t } from '@core/language';
import { leaderOf, setsWon, writePoints, type LiveScore, type Side } from '@core/scoring';
import crown from '@iconify-icons/mdi/crown';
import tennisBall from '@iconify-icons/mdi/tennis-ball';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { feelPressed } from '@/services/device/haptics';
import { tapSide } from '@/services/scoreboard/board';
import { namesOn } from '@/services/scoreboard/players';
import type { Scoreboard } from '@/stores/scoreboard';
import { font, radius, space, useColors } from '@/theme';
import { AppText, Row, SvgIcon, Tappable } from '../common';
import ServerTag from './ServerTag';

interface Props {
  board: Scoreboard;
  score: LiveScore;
  side: Side;
}

/** Ground and ink. The halves differ in lightness, which still shows when sunlight washes out hue. */
const COLORS = {
  a: ['primary', 'onPrimary'],
  b: ['surface', 'onSurface'],
  winner: ['ball', 'onBall'],
} as const;

/** The room that "AD" needs, in font sizes. */
const FIGURE_WIDTH = 1.5;

export default function SideHalf({ board, score, side }: Props): ReactNode {
  const colors = useColors();
  const { size, onLayout } = useMeasuredSize();
  const name = namesOn(board)[side];
  const hasWon = score.winner === side;
  const [ground, ink] = COLORS[hasWon ? 'winner' : side].map((role) => colors[role]);
  const figureSize = size ? Math.min(size.height, size.width / FIGURE_WIDTH) : space.xxl;
  const isServing = board.firstServer && !score.winner && score.server === side;

  function label(): string {
    if (score.winner) return hasWon ? t('Winner: {name}', { name }) : name;
    return board.firstServer ? t('Point: {name}', { name }) : t('First to serve: {name}', { name });
  }

  function figure(): ReactNode {
    if (hasWon) return <SvgIcon icon={crown} size={figureSize} color={ink} />;
    if (!board.firstServer) return <SvgIcon icon={tennisBall} size={figureSize / 2} color={ink} />;
    return (
      // It fills its half already, so it doesn't grow with the device's text size.
      <Text allowFontScaling={false} style={[styles.points, { color: ink, fontSize: figureSize }]}>
        {score.winner ? setsWon(score.sets, board.rules.format)[side] : writePoints(score, side)}
      </Text>
    );
  }

  const gamesBox = (games: number, key: number, state: 'won' | 'lost' | 'playing'): ReactNode => (
    <AppText
      key={key}
      variant={state === 'playing' ? 'headlineLarge' : 'titleLarge'}
      maxFontSizeMultiplier={1.2}
      centred
      style={[
        styles.games,
        state === 'playing' && [styles.playing, { borderColor: ink }],
        state === 'won' ? { color: ground, backgroundColor: ink } : { color: ink },
      ]}
    >
      {games}
    </AppText>
  );

  return (
    <View style={styles.half}>
      <Tappable
        aria-label={label()}
        disabled={score.winner !== null}
        onPress={() => {
          feelPressed();
          tapSide(side);
        }}
        style={[
          StyleSheet.absoluteFill,
          styles.button,
          { backgroundColor: ground, borderColor: colors.outline },
        ]}
      />
      {/* Over the button and not in it, where its label would hide them from a screen reader. */}
      <View style={styles.figures}>
        <Row style={styles.heading}>
          <View style={styles.name}>
            <AppText
              variant="titleLarge"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={{ color: ink }}
            >
              {name}
            </AppText>
          </View>
          {isServing && <ServerTag board={board} score={score} ink={ink} />}
        </Row>
        <View onLayout={onLayout} style={styles.figure}>
          <View style={[StyleSheet.absoluteFill, styles.centred]}>{figure()}</View>
        </View>
        <Row gap="xs" style={styles.sets}>
          {score.sets.map((set, index) =>
            gamesBox(set[side], index, leaderOf(set) === side ? 'won' : 'lost'),
          )}
          {board.firstServer &&
            !score.winner &&
            score.playing !== 'super-tie-break' &&
            gamesBox(score.games[side], score.sets.length, 'playing')}
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  button: { borderWidth: 1, borderRadius: radius.sheet },
  figures: {
    flex: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    pointerEvents: 'box-none',
    userSelect: 'none',
  },
  heading: { minHeight: 28, pointerEvents: 'box-none' },
  name: { flex: 1, pointerEvents: 'none' },
  figure: { flex: 1, pointerEvents: 'none' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  // Its line is taller than its digits, and may overflow where they don't.
  points: { position: 'absolute', fontFamily: font.bold, fontVariant: ['tabular-nums'] },
  sets: { minHeight: 44, justifyContent: 'center', pointerEvents: 'none' },
  games: { minWidth: 32, paddingVertical: 2, borderRadius: radius.chip, overflow: 'hidden' },
  playing: { minWidth: 48, paddingVertical: 0, borderWidth: 2 },
});
