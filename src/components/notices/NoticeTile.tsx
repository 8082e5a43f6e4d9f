/** One notice. It opens what it is about. */
import type { Notice } from '@core/api/notices';
import { t } from '@core/language';
import alarm from '@iconify-icons/mdi/alarm';
import tennisBall from '@iconify-icons/mdi/tennis-ball';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '@/hooks';
import { openPath } from '@/navigation/openPath';
import { formatWhen } from '@/services/format';
import { formatNotice } from '@/services/invites/words';
import { radius, space, useColors } from '@/theme';
import { Column, SvgIcon, Panel, Portrait, Row, Tag, AppText } from '../common';

interface Props {
  notice: Notice;
  isNew: boolean;
}

/** Word joiners and no-break spaces keep "6-4 6-3" on one line. */
const keepScoreWhole = (text: string): string =>
  text.replace(/(-\d+) (?=\d+-)/g, '$1\u00a0').replace(/\d-(?=\d)/g, '$&\u2060');

export default function NoticeTile({ notice, isNew }: Props): ReactNode {
  const colors = useColors();
  const { city } = useAccount();
  return (
    <Panel onPress={() => openPath(notice.link)} style={styles.tile}>
      {notice.actor ? (
        <Portrait person={notice.actor} />
      ) : (
        <View style={[styles.disc, { backgroundColor: colors.primaryContainer }]}>
          <SvgIcon icon={notice.isReminder ? alarm : tennisBall} color={colors.primary} />
        </View>
      )}
      <Column grow gap="xs">
        <AppText variant={isNew ? 'titleSmall' : 'bodyMedium'}>
          {keepScoreWhole(formatNotice(notice))}
        </AppText>
        <Row>
          <AppText variant="bodySmall" tone="muted" grow>
            {formatWhen(notice.at, city.timeZone)}
          </AppText>
          {isNew && <Tag label={t('New')} tone="ball" />}
        </Row>
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', alignItems: 'center' },
  disc: { padding: space.md, borderRadius: radius.round },
});
