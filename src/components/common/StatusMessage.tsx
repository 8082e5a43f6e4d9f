/** Fills an empty space: what is missing, and the button that fixes it. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsShort } from '@/hooks';
import { radius, space, useColors } from '@/theme';
import Action, { type ActionProps } from './Action';
import SvgIcon, { type Icon } from './SvgIcon';
import AppText from './AppText';

export interface StatusMessageProps {
  icon: Icon;
  title: string;
  message?: string;
  action?: ActionProps;
}

export default function StatusMessage({
  icon,
  title,
  message,
  action,
}: StatusMessageProps): ReactNode {
  const colors = useColors();
  const isShort = useIsShort();
  return (
    <View style={[styles.message, isShort && styles.tight]}>
      <View style={[styles.disc, { backgroundColor: colors.primaryContainer }]}>
        <SvgIcon icon={icon} size={isShort ? 24 : 36} color={colors.primary} />
      </View>
      <AppText variant="titleMedium" centred>
        {title}
      </AppText>
      {message ? (
        <AppText tone="muted" centred>
          {message}
        </AppText>
      ) : null}
      {action && <Action {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xxl,
    paddingHorizontal: space.lg,
  },
  tight: { gap: space.sm, paddingVertical: space.md },
  disc: { padding: space.lg, borderRadius: radius.round },
});
