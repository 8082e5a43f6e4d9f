/** A row of headline figures. */
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { space } from '@/theme';
import Panel from './Panel';
import Row from './Row';
import AppText from './AppText';

interface Props {
  stats: { value: string | number; label: string }[];
}

const NARROWEST = 64;

export default function StatTiles({ stats }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap style={styles.tiles}>
      {stats.map(({ value, label }) => (
        <Panel key={label} accessible style={[styles.tile, { flexBasis: NARROWEST * fontScale }]}>
          <AppText variant={stats.length > 3 ? 'titleLarge' : 'headlineSmall'} centred>
            {value}
          </AppText>
          <AppText tone="muted" centred>
            {label}
          </AppText>
        </Panel>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { flexGrow: 1, gap: 0, paddingHorizontal: space.xs / 2 },
});
