/** What a sheet's content scrolls on. One that opens before its library has come stands still, and works the same. */
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLaterPart } from '@/hooks/useLaterPart';
import { radius, space, useColors } from '@/theme';
import { gestures } from './gestures';

interface Props {
  tall?: boolean;
  /** A drag would close it before anything could be asked. */
  isHeldOpen: boolean;
  onClose: () => void;
  children: ReactNode;
}

const FULL_HEIGHT = ['100%'];

export default function SheetSurface({ tall, isHeldOpen, onClose, children }: Props): ReactNode {
  const { background, modalEdge } = useColors();
  const style = [
    styles.sheet,
    // eslint-disable-next-line letcord/translated-text -- a style
    { backgroundColor: background, boxShadow: `inset 0 1px 0 ${modalEdge}` },
  ];
  const topInset = useSafeAreaInsets().top + space.xl;
  // Changing over while it is open would lose what has been typed.
  const [libraries] = useState(useLaterPart(gestures).loaded);
  if (!libraries)
    return (
      <View style={[styles.still, { paddingTop: topInset }]}>
        <View style={[style, tall ? styles.tall : styles.fitted]}>
          <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
        </View>
      </View>
    );

  const { BottomSheet, BottomSheetScrollView } = libraries;
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose={!isHeldOpen}
      // Room for over-dragging would let a browser's focus scroll the sheet out of place.
      enableOverDrag={false}
      overDragResistanceFactor={0}
      enableDynamicSizing={!tall}
      snapPoints={tall ? FULL_HEIGHT : undefined}
      topInset={topInset}
      onClose={onClose}
      handleComponent={null}
      backgroundComponent={null}
      style={style}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">{children}</BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    overflow: 'hidden',
  },
  still: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  tall: { flex: 1 },
  fitted: { flexShrink: 1 },
});
