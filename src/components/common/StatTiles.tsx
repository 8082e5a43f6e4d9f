/** A row of headline figures. */
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import Panel from './Panel';
import Row from './Row';
import Words from './Words';

interface Props {
  stats: { value: string | number; label: string }[];
}

export default function StatTiles({ stats }: Props): ReactNode {
  return (
    <Row style={styles.tiles}>
      {stats.map(({ value, label }) => (
        <Panel key={label} accessible style={styles.tile}>
          <Words variant="headlineSmall" centred>
            {value}
          </Words>
          <Words tone="muted" centred>
            {label}
          </Words>
        </Panel>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { flex: 1, gap: 0, paddingHorizontal: space.xs },
});
