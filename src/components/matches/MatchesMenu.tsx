/** The Profile tab's way into the match history. */
import { historyApi } from '@core/api/matchHistory';
import { t } from '@core/language';
import { winPercent } from '@core/matches';
import history from '@iconify-icons/mdi/history';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useServerData } from '@/hooks';
import { dotted } from '@/services/format';
import { ItemRow } from '../common';

export default function MatchesMenu(): ReactNode {
  const navigation = useNavigation();
  const record = useServerData(historyApi.record, { query: {} }).data;
  return (
    <ItemRow
      icon={history}
      title={t('History')}
      detail={
        record?.played
          ? dotted(
              t('{count, plural, one {# match} other {# matches}}', { count: record.played }),
              t('{percent}% won', { percent: winPercent(record) }),
            )
          : t('Matches, streaks and notes')
      }
      onPress={() => navigation.navigate('History')}
    />
  );
}
