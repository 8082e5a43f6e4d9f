/** Stands in for data that hasn't come: a spinner, or why it failed and a way to try again. */
import { Refusal } from '@core/api/errors';
import { t } from '@core/language';
import cloudOffOutline from '@iconify-icons/mdi/cloud-off-outline';
import tennisBall from '@iconify-icons/mdi/tennis-ball';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { reasonFor } from '@/services/api/reasonFor';
import { space, useColors } from '@/theme';
import StatusMessage from './StatusMessage';

interface Props {
  source: { error: Error | null; refetch: () => unknown };
  label?: string;
}

export default function Waiting({
  source: { error, refetch },
  label = t('Loading'),
}: Props): ReactNode {
  const colors = useColors();
  if (!error)
    return (
      <ActivityIndicator
        aria-label={label}
        size="large"
        color={colors.primary}
        style={styles.spinner}
      />
    );
  return (
    <StatusMessage
      icon={error instanceof Refusal && error.isPassing ? cloudOffOutline : tennisBall}
      title={reasonFor(error)}
      action={{ label: t('Try again'), kind: 'tonal', onPress: refetch }}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.xxl } });
