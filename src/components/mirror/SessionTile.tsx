import type { MirrorSessionLine } from '@core/api/mirror';
import { durationMs } from '@core/mirror/session';
import { STROKE_TYPES } from '@core/mirror/strokes';
import { counted } from '@core/text';
import { sum } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, ItemRow, Panel, Row, Tag, AppText } from '@/components/common';
import { useAccount } from '@/hooks';
import { dotted, formatWhen } from '@/services/format';
import { formatDuration, STROKE_NAMES } from '@/services/mirror/words';

interface Props {
  line: MirrorSessionLine;
  /** For one that the server doesn't have whole. */
  state?: string;
  onPress: () => void;
}

export default function SessionTile({ line, state, onPress }: Props): ReactNode {
  const { timeZone } = useAccount().city;
  return (
    <Panel onPress={onPress}>
      <ItemRow
        title={counted(sum(Object.values(line.counts)), 'stroke')}
        detail={dotted(formatWhen(line.startedAt, timeZone), formatDuration(durationMs(line)))}
        end={state ? <Tag tone="caution" label={state} /> : null}
      />
      <Row gap="xs" wrap>
        {STROKE_TYPES.map((type) => (
          <Column key={type} style={styles.count}>
            <AppText variant="titleMedium" tone="accent">
              {line.counts[type]}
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
