/** A court from above, with the phone behind the baseline and what it sees. */
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { CourtBanner } from '@/components/common';
import { radius, useColors } from '@/theme';

const LINES = 'M100 28h204v94h-204zM100 40h204M100 110h204M147 40v70M257 40v70M147 75h110';

export default function PlacementDrawing(): ReactNode {
  const { ball, onCourt, onCourtMuted, courtGlass, court } = useColors();
  return (
    <CourtBanner
      role="img"
      aria-label={t('The phone stands behind the middle of your baseline, facing the net')}
      style={styles.banner}
    >
      <Svg width="100%" height={150} viewBox="0 0 320 150">
        <Path d="M34 75L122 4H202V146H122z" fill={courtGlass} />
        <Path
          d="M122 4L34 75L122 146"
          fill="none"
          stroke={ball}
          strokeWidth={1.5}
          strokeDasharray="4 5"
        />
        <Path d={LINES} fill="none" stroke={onCourtMuted} strokeWidth={1.5} />
        <Path d="M202 20v110" stroke={onCourt} strokeWidth={3} strokeLinecap="round" />
        <Rect x={18} y={57} width={16} height={36} rx={4} fill={ball} />
        <Circle cx={26} cy={66} r={3} fill={court} />
        <Rect x={86} y={66} width={10} height={26} rx={5} fill={onCourt} />
        <Circle cx={92} cy={79} r={6} fill={onCourt} stroke={court} strokeWidth={1.5} />
        <Circle cx={170} cy={60} r={4} fill={ball} />
      </Svg>
    </CourtBanner>
  );
}

const styles = StyleSheet.create({ banner: { borderRadius: radius.card, paddingHorizontal: 0 } });
