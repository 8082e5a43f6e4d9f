/** Covers the screen, for what a sheet's own drag would get in the way of: a map, or photos. */
import { t } from '@core/language';
import close from '@iconify-icons/mdi/close';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, space, useColors } from '@/theme';
import Column from './Column';
import IconAction from './IconAction';
import Row from './Row';
import ToastBar from './ToastBar';
import AppText from './AppText';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export default function FullScreenModal({ title, onClose, children }: Props): ReactNode {
  const { background } = useColors();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        style={[
          styles.window,
          { backgroundColor: background, paddingTop: top, paddingBottom: bottom },
        ]}
      >
        <Column grow gap="md" style={styles.column}>
          <Row>
            <AppText variant="titleLarge" role="heading" aria-level={2} numberOfLines={2} grow>
              {title}
            </AppText>
            <IconAction icon={close} label={t('Close')} onPress={onClose} />
          </Row>
          {children}
          <ToastBar />
        </Column>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, padding: space.lg },
});
