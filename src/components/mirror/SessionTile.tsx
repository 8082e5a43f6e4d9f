import { t, translatedTable } from '@core/language';
import { durationMs } from '@core/mirror/session';
import { STROKE_TYPES } from '@core/mirror/strokes';
import { sum } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, ItemRow, Panel, Row, Tag, AppText } from '@/components/common';
import { useAccount } from '@/hooks';
import type { PastSession } from '@/hooks/mirror/usePastSessions';
import { dotted, formatWhen } from '@/services/format';
import { formatDuration, formatStrokeTotal, STROKE_NAMES } from '@/services/mirror/formatSession';

interface Props {
  session: PastSession;
  onPress: () => void;
}

const STATE_NAMES = translatedTable(() => ({
  running: t('Tap to resume'),
  waiting: t('Waiting to upload'),
  refused: t('session::Not saved'),
}));

export default function SessionTile({ session, onPress }: Props): ReactNode {
  const { timeZone } = useAccount().city;
  return (
    <Panel onPress={onPress}>
      <ItemRow
        title={formatStrokeTotal(sum(Object.values(session.counts)))}
        detail={dotted(
          formatWhen(session.startedAt, timeZone),
          formatDuration(durationMs(session)),
        )}
        end={session.state && <Tag tone="caution" label={STATE_NAMES[session.state]} />}
      />
      <Row gap="xs" wrap>
        {STROKE_TYPES.map((type) => (
          <Column key={type} style={styles.count}>
            <AppText variant="titleMedium" tone="accent">
              {session.counts[type]}
            </AppText>
            <AppText variant="bodySmall" tone="muted">
              {STROKE_NAMES[type]}
            </AppText>
          </Column>
        ))}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ count: { flexGrow: 1 } });
