/** An account's matches, any of which an operator can void. */
import { accountModerationApi } from '@core/api/moderationAccounts';
import { t } from '@core/language';
import tennisBall from '@iconify-icons/mdi/tennis-ball';
import type { ReactNode } from 'react';
import { ListFrame, AppText } from '@/components/common';
import MatchTile from '@/components/matches/MatchTile';
import Decision from '@/components/moderation/Decision';
import { SUBJECT_WORDING } from '@/services/moderation/words';
import { useServerList } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { call } from '@/services/api/client';

export default function AccountMatchesScreen({
  route: { params },
}: ScreenProps<'AccountMatches'>): ReactNode {
  const { removal, effect } = SUBJECT_WORDING.match;
  const matches = useServerList(accountModerationApi.matches, { params, query: {} });
  const hasMatches = Boolean(matches.items?.length);
  return (
    <ListFrame
      title={t('Their matches')}
      header={hasMatches && <AppText tone="muted">{t('Tap a match to void it.')}</AppText>}
      source={matches}
      keyOf={({ id }) => id}
      renderItem={(match) => (
        <Decision
          label={removal}
          effect={effect}
          opener={(open) => (
            <MatchTile match={match} onPress={match.status === 'void' ? undefined : open} />
          )}
          send={(body) =>
            call(accountModerationApi.voidMatch, {
              params: { ...params, subjectId: match.id },
              body,
            })
          }
        >
          <MatchTile match={match} />
        </Decision>
      )}
      empty={{ icon: tennisBall, title: t('This account has no matches') }}
    />
  );
}
