/** However much is pending: the next match and the most pressing of the rest, or on a small phone one of them. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsShort } from '@/hooks';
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
  const isShort = useIsShort();
  const first = isShort && nextMatch ? undefined : pending.at(0);
  if (!nextMatch && !first) return null;
  const more = pending.length - (first ? 1 : 0);
  const sheet = (more > 0 || first?.answers) && <PendingSheet pending={pending} more={more} />;
  return (
    <View style={[styles.strips, isShort && styles.close, { backgroundColor }]}>
      {nextMatch && (
        <HeaderStrip item={nextMatch} oneLine={isShort} cutsTitle end={!first && sheet} />
      )}
      {nextMatch && first && <View style={[styles.divider, { backgroundColor }]} />}
      {first && (
        <HeaderStrip item={first} oneLine={isShort || nextMatch !== undefined} end={sheet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strips: { marginTop: space.sm, marginBottom: -space.xs, borderRadius: radius.card },
  close: { marginTop: space.xs, marginBottom: 0 },
  divider: { height: 1, marginHorizontal: space.md },
});
