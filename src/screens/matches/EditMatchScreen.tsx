/** Corrects a match that isn't confirmed yet, and sends it again. */
import type { Person } from '@core/api/fields';
import { matchesApi } from '@core/api/matches';
import type { MatchDetail } from '@core/api/matchShapes';
import { t } from '@core/language';
import { DISPUTE_REASON_NAMES } from '@core/matches';
import type { ReactNode } from 'react';
import { EditFrame } from '@/components/common';
import MatchComposer from '@/components/matches/log/MatchComposer';
import { useServerData } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { call } from '@/services/api/client';
import { draftOf, formOf } from '@/services/matches/matchDraft';

/** The place of someone who can no longer be named is left empty. */
const ifStillThere = (player: MatchDetail['partner']): Person | null =>
  player?.id || player?.isGuest ? player : null;

export default function EditMatchScreen({
  route,
  navigation,
}: ScreenProps<'EditMatch'>): ReactNode {
  const params = { id: route.params.id };
  return (
    <EditFrame title={t('Edit match')} source={useServerData(matchesApi.get, { params })}>
      {({ version, disputeReason, partner, opponents, ...match }) => (
        <MatchComposer
          title={t('Edit match')}
          initial={draftOf({
            ...match,
            inviteId: match.inviteId ?? undefined,
            partner: ifStillThere(partner),
            opponents: opponents.map(ifStillThere),
          })}
          notice={
            disputeReason &&
            t('Disputed: “{reason}”', { reason: DISPUTE_REASON_NAMES[disputeReason] })
          }
          send={(edited) => call(matchesApi.edit, { params, body: { ...formOf(edited), version } })}
          onSent={(receipt) => navigation.popTo('Match', { id: (receipt ?? params).id })}
        />
      )}
    </EditFrame>
  );
}
