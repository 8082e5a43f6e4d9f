/** At most two lines, however much is pending: the next match, and the most pressing of the rest. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useColors } from '@/theme';
import HeaderStrip from './HeaderStrip';
import type { Pending } from './pending';
import PendingSheet from './PendingSheet';

interface Props {
  nextMatch?: Pending;
  /** The most pressing first. */
  pending: Pending[];
}

export default function PendingStrips({ nextMatch, pending }: Props): ReactNode {
  const backgroundColor = useColors().courtGlass;
  const first = pending.at(0);
  if (!nextMatch && !first) return null;
  return (
    <View style={[styles.strips, { backgroundColor }]}>
      {nextMatch && <HeaderStrip item={nextMatch} cutsTitle />}
      {nextMatch && first && <View style={[styles.divider, { backgroundColor }]} />}
      {first && (
        <HeaderStrip
          item={first}
          oneLine={nextMatch !== undefined}
          end={(pending.length > 1 || first.answers) && <PendingSheet pending={pending} />}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strips: { marginTop: space.sm, marginBottom: -space.xs, borderRadius: radius.card },
  divider: { height: 1, marginHorizontal: space.md },
});
