/** The skeleton and the ball's trail, or a ring on the spot where the player is being looked for. */
import type { Point } from '@core/mirror/geometry';
import type { Detection } from '@core/mirror/pipeline';
import { BONES } from '@core/mirror/pose/skeleton';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useColors } from '@/theme';

interface Props {
  detection: Detection;
  spot: Point;
}

const lineThrough = (points: Point[]): string =>
  `M${points.map(({ x, y }) => `${Math.round(x)} ${Math.round(y)}`).join('L')}`;

export default function DetectionOverlay({
  detection: { width, height, joints, ballTrail },
  spot,
}: Props): ReactNode {
  const colors = useColors();
  const pen = Math.max(width, height) / 180;
  const ball = ballTrail.at(-1);
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} aria-hidden>
      <G
        fill="none"
        stroke={colors.onCourt}
        strokeWidth={pen}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {joints ? (
          <Path
            testID="skeleton"
            d={BONES.map((bone) => lineThrough(bone.map((joint) => joints[joint]))).join('')}
          />
        ) : (
          <Circle
            cx={spot.x * width}
            cy={spot.y * height}
            r={12 * pen}
            strokeDasharray={[2 * pen, 3 * pen]}
          />
        )}
        {ball && (
          <G stroke={colors.ball}>
            <Path testID="ball-trail" d={lineThrough(ballTrail)} />
            <Circle cx={ball.x} cy={ball.y} r={2 * pen} />
          </G>
        )}
      </G>
    </Svg>
  );
}
