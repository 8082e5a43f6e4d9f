/** A Material Design icon. Each is imported on its own, so only those in use ship. */
import { memoize } from 'es-toolkit/function';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/theme';

export interface Icon {
  body: string;
}

interface Props {
  icon: Icon;
  size?: number;
  color?: string;
}

/** Every icon of the set is one path on a 24-point grid. */
const outlineOf = memoize((icon: Icon) => icon.body.match(/ d="([^"]+)"/)?.[1]);

export default function SvgIcon({ icon, size = 24, color }: Props): ReactNode {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={styles.glyph} aria-hidden>
      <Path d={outlineOf(icon)} fill={color ?? colors.onSurface} />
    </Svg>
  );
}

/** The icon in the form that Paper's `icon` props take. */
export const paperIcon = memoize(
  (icon: Icon) =>
    function PaperIcon({ size, color }: Omit<Props, 'icon'>): ReactNode {
      return <SvgIcon icon={icon} size={size} color={color} />;
    },
);

const styles = StyleSheet.create({ glyph: { flexShrink: 0 } });
