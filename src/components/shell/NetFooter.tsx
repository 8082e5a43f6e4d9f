/** The tab bar, drawn as a net. A list fades out above it, so the ball in its sag covers nothing. */
import { t } from '@core/language';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAccount } from '@/hooks';
import { shownContest } from '@/hooks/useShownContest';
import { openLog } from '@/services/matches/openLog';
import { COLUMN_WIDTH, NET, space, TOUCH_SIZE, useColors } from '@/theme';
import { Tappable, AppText } from '../common';
import BallButton, { BALL_SIZE } from './BallButton';
import NetDrawing from './NetDrawing';

export default function NetFooter({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const colors = useColors();
  const { isPlayer } = useAccount();
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  const height = NET.height + insets.bottom;
  return (
    <View
      style={[
        styles.footer,
        { backgroundColor: colors.background, boxShadow: `0 0 8px 6px ${colors.background}` },
      ]}
    >
      {isPlayer && <BallButton onPress={() => openLog(shownContest())} />}
      <View style={{ height }}>
        <NetDrawing width={width} height={height} />
        <View
          role="tablist"
          aria-label={t('Main')}
          style={[styles.tabs, { paddingBottom: insets.bottom + space.xs }]}
        >
          {state.routes.map(({ key, name }, index) => {
            const focused = index === state.index;
            const color = focused ? colors.ball : colors.onCourtMuted;
            return (
              <Tappable
                key={key}
                role="tab"
                aria-selected={focused}
                onPress={() => navigation.navigate(name)}
                style={styles.tab}
              >
                {descriptors[key].options.tabBarIcon?.({ focused, color, size: 24 })}
                <AppText
                  variant="labelSmall"
                  maxFontSizeMultiplier={1.2}
                  numberOfLines={1}
                  style={{ color }}
                >
                  {descriptors[key].options.title}
                </AppText>
              </Tappable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  tabs: { flex: 1, flexDirection: 'row', paddingTop: BALL_SIZE, paddingHorizontal: space.xs },
  tab: {
    flexGrow: 1,
    minWidth: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
