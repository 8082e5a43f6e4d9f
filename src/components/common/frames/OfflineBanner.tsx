/** Says that what is on screen may be out of date. */
import { t } from '@core/language';
import cloudOffOutline from '@iconify-icons/mdi/cloud-off-outline';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isOffline, useConnection } from '@/stores/connection';
import { space } from '@/theme';
import Tag from '../Tag';

export default function OfflineBanner(): ReactNode {
  if (!useConnection(isOffline)) return null;
  return (
    <View role="status" style={styles.banner}>
      <Tag
        tone="caution"
        icon={cloudOffOutline}
        label={t('You’re offline. Showing what was saved.')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
