/** One message's words, with its time and, on one's own, how far it has got. */
import { t, translatedTable } from '@core/language';
import alertCircleOutline from '@iconify-icons/mdi/alert-circle-outline';
import check from '@iconify-icons/mdi/check';
import checkAll from '@iconify-icons/mdi/check-all';
import clockOutline from '@iconify-icons/mdi/clock-outline';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '@/hooks';
import { formatTime } from '@/services/format';
import { radius, space, TOUCH_SIZE, useColors } from '@/theme';
import { SvgIcon, Row, Tappable, AppText } from '../common';

const PROGRESS = translatedTable(() => ({
  refused: { label: t('message::Not sent'), icon: alertCircleOutline },
  waiting: { label: t('message::Waiting'), icon: clockOutline },
  sent: { label: t('message::Sent'), icon: check },
  read: { label: t('message::Read'), icon: checkAll },
}));

interface Props {
  senderName: string;
  text: string;
  sentAt?: string;
  /** Given on one's own messages only. */
  progress?: keyof typeof PROGRESS;
  showsSender?: boolean;
  onPress: () => void;
}

export default function Bubble({
  senderName,
  text,
  sentAt,
  progress,
  showsSender,
  onPress,
}: Props): ReactNode {
  const colors = useColors();
  const { city } = useAccount();
  const time = sentAt && formatTime(sentAt, city.timeZone);
  const progressLabel = progress && PROGRESS[progress].label;
  return (
    <Tappable
      aria-label={[`${senderName}: ${text}`, time, progressLabel].filter(Boolean).join(', ')}
      onPress={onPress}
      onLongPress={onPress}
      style={[
        styles.bubble,
        progress ? styles.mine : styles.theirs,
        {
          backgroundColor: progress ? colors.courtLight : colors.surface,
          boxShadow: colors.cardShadow,
        },
      ]}
    >
      {showsSender && (
        <AppText variant="labelMedium" tone="accent" numberOfLines={1}>
          {senderName}
        </AppText>
      )}
      <Row wrap style={styles.content}>
        <AppText variant="bodyLarge" tone={progress ? 'onCourt' : 'plain'} style={styles.text}>
          {text}
        </AppText>
        <Row gap="xs" style={styles.stamp}>
          <AppText variant="bodySmall" tone={progress ? 'onCourtMuted' : 'muted'}>
            {time ?? progressLabel}
          </AppText>
          {progress && (
            <SvgIcon
              icon={PROGRESS[progress].icon}
              size={16}
              color={progress === 'read' ? colors.ball : colors.onCourtMuted}
            />
          )}
        </Row>
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '82%',
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  mine: { marginLeft: 'auto', borderTopRightRadius: space.xs },
  theirs: { marginRight: 'auto', borderTopLeftRadius: space.xs },
  content: { alignItems: 'flex-end', rowGap: 0 },
  text: { maxWidth: '100%' },
  stamp: { marginLeft: 'auto' },
});
