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
  // One element, whichever line comes last, so that its sheet stays open as the lines change.
  const last = first ?? nextMatch;
  if (!last) return null;
  const more = pending.length - (first ? 1 : 0);
  const above = first && nextMatch;
  return (
    <View style={[styles.strips, isShort && styles.close, { backgroundColor }]}>
      {above && <HeaderStrip item={above} cutsTitle />}
      {above && <View style={[styles.divider, { backgroundColor }]} />}
      <HeaderStrip
        item={last}
        oneLine={isShort || above !== undefined}
        cutsTitle={!first}
        end={(more > 0 || first?.answers) && <PendingSheet pending={pending} more={more} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strips: { marginTop: space.sm, marginBottom: -space.xs, borderRadius: radius.card },
  close: { marginTop: space.xs, marginBottom: 0 },
  divider: { height: 1, marginHorizontal: space.md },
});
