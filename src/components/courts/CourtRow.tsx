/** A court in one line: its cover, its name and its address. */
import type { CourtSummary } from '@core/api/courtShapes';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCourtAddress } from '@/hooks/courts/useCourtAddress';
import { radius, space } from '@/theme';
import { Column, Tappable, AppText } from '../common';
import CourtPhoto from './CourtPhoto';

interface Props {
  court: CourtSummary;
  onPress: () => void;
  /** Shown under the address. */
  children?: ReactNode;
}

export default function CourtRow({ court, onPress, children }: Props): ReactNode {
  const address = useCourtAddress(court);
  return (
    <Tappable onPress={() => onPress()} style={styles.row}>
      <CourtPhoto photoId={court.coverId} size="small" style={styles.cover} />
      <Column grow>
        <AppText variant="titleMedium" numberOfLines={2}>
          {court.name}
        </AppText>
        <AppText tone="muted" numberOfLines={1}>
          {address}
        </AppText>
        {children}
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  cover: { width: 56, height: 56, borderRadius: radius.field },
});
