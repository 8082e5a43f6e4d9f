/** One of the member areas on the Club's home. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { openPath } from '@/navigation/openPath';
import { radius, space, useColors } from '@/theme';
import { SvgIcon, Panel, Row, AppText } from '../common';
import type { Benefit } from './benefits';
import UnreadTag from './UnreadTag';

interface Props extends Benefit {
  path: string;
  unread?: number;
}

export default function AreaTile({ icon, title, detail, path, unread = 0 }: Props): ReactNode {
  const colors = useColors();
  return (
    <Panel onPress={() => openPath(path)} style={styles.tile}>
      <Row wrap gap="xs" style={styles.top}>
        <View style={[styles.disc, { backgroundColor: colors.primaryContainer }]}>
          <SvgIcon icon={icon} size={22} color={colors.primary} />
        </View>
        <UnreadTag count={unread} />
      </Row>
      <AppText variant="titleMedium">{title}</AppText>
      <AppText variant="bodySmall" tone="muted">
        {detail}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '40%', flexGrow: 1, alignSelf: 'stretch', gap: 0, padding: space.md },
  top: { justifyContent: 'space-between', marginRight: -space.xs, marginBottom: space.sm },
  disc: { padding: space.sm, borderRadius: radius.round },
});
