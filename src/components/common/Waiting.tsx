/** Stands in for data that hasn't come: a spinner, or why it failed and what to do next. */
import { Refusal } from '@core/api/errors';
import { t } from '@core/language';
import cloudOffOutline from '@iconify-icons/mdi/cloud-off-outline';
import tennisBall from '@iconify-icons/mdi/tennis-ball';
import { useNavigation } from '@react-navigation/native';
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
  const navigation = useNavigation();
  if (!error)
    return (
      <ActivityIndicator
        aria-label={label}
        size="large"
        color={colors.primary}
        style={styles.spinner}
      />
    );
  // Asking again won't bring back what is gone.
  const next =
    error instanceof Refusal && error.code === 'not_found'
      ? {
          label: t('Back to Home'),
          onPress: () => navigation.navigate('Home', undefined, { pop: true }),
        }
      : { label: t('Try again'), onPress: refetch };
  return (
    <StatusMessage
      icon={error instanceof Refusal && error.isPassing ? cloudOffOutline : tennisBall}
      title={reasonFor(error)}
      action={{ ...next, kind: 'tonal' }}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.xxl } });
