/** Shown in place of the app after an error that no screen handled. */
import { t } from '@core/language';
import tennisBall from '@iconify-icons/mdi/tennis-ball';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Platform, StyleSheet, View } from 'react-native';
import { StatusMessage } from '../common';

export default function CrashNotice({ resetErrorBoundary }: FallbackProps): ReactNode {
  // A browser would reopen the broken screen from its address.
  const goHome = (): void =>
    Platform.OS === 'web' ? window.location.assign('/') : resetErrorBoundary();
  return (
    <View style={styles.screen}>
      <StatusMessage
        icon={tennisBall}
        title={t('That one went into the net')}
        message={t('Something broke on this screen. Your matches and messages are safe.')}
        action={{ label: t('Back to Home'), onPress: goHome }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, justifyContent: 'center' } });
