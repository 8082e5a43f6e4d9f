/** What is wrong with a field, or else its hint. */
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import AppText from '../AppText';

interface Props {
  error?: string;
  hint?: string;
}

export default function FieldMessage({ error, hint }: Props): ReactNode {
  if (!error && !hint) return null;
  return (
    <AppText
      variant="bodySmall"
      tone={error ? 'error' : 'muted'}
      role={error ? 'alert' : undefined}
      style={styles.message}
    >
      {error ?? hint}
    </AppText>
  );
}

const styles = StyleSheet.create({ message: { marginTop: space.xs, marginHorizontal: space.xs } });
