/** A bottom sheet. It sits in a modal, which traps focus and closes on Back or Escape. */
import { t } from '@core/language';
import close from '@iconify-icons/mdi/close';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { mayDiscard, SheetGuardContext } from '@/hooks/useLeaveGuard';
import { COLUMN_WIDTH, radius, space, useColors } from '@/theme';
import ActionBar from './ActionBar';
import { GestureRoot } from './gestures';
import IconAction from './IconAction';
import Row from './Row';
import { SheetFooterContext } from './SheetActions';
import SheetSurface from './SheetSurface';
import ToastBar from './ToastBar';
import AppText from './AppText';

interface Props {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Full height, for content that changes size, such as search results. */
  tall?: boolean;
  children: ReactNode;
}

export default function Sheet({ title, isOpen, onClose, tall, children }: Props): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [actions, setActions] = useState<ReactNode>(null);
  const [unsavedForms, setUnsavedForms] = useState(0);
  if (!isOpen) return null;

  async function leave(): Promise<void> {
    if (unsavedForms === 0 || (await mayDiscard())) onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={leave}
    >
      <GestureRoot style={styles.window}>
        <KeyboardAvoidingView behavior="padding" style={styles.column}>
          <View style={styles.column}>
            <View style={styles.column}>
              <SheetSurface tall={tall} isHeldOpen={unsavedForms > 0} onClose={onClose}>
                <View
                  style={[styles.content, !actions && { paddingBottom: insets.bottom + space.lg }]}
                >
                  <View style={[styles.grip, { backgroundColor: colors.outline }]} />
                  <Row>
                    <AppText variant="titleLarge" role="heading" aria-level={2} grow>
                      {title}
                    </AppText>
                    <IconAction icon={close} label={t('Close')} onPress={leave} />
                  </Row>
                  <SheetFooterContext value={setActions}>
                    <SheetGuardContext value={setUnsavedForms}>{children}</SheetGuardContext>
                  </SheetFooterContext>
                </View>
              </SheetSurface>
            </View>
            {actions ? <ActionBar>{actions}</ActionBar> : null}
            <ToastBar atTop={!tall} />
          </View>
        </KeyboardAvoidingView>
        {/* After the sheet, since a browser puts the focus on whatever comes first. */}
        <Pressable
          aria-hidden
          focusable={false}
          tabIndex={-1}
          onPress={leave}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
        />
      </GestureRoot>
    </Modal>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, pointerEvents: 'box-none', zIndex: 1 },
  content: { padding: space.lg, gap: space.md },
  grip: {
    position: 'absolute',
    top: space.sm,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radius.round,
  },
});
