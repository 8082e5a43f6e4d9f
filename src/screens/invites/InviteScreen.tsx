/** One invite or open match: when, where and with whom, and all that can be done about it. */
import { invitesApi, type Invite } from '@core/api/invites';
import { awaitsMyAnswer, closedRefusal, extraPlayerRefusal, inviteStatus } from '@core/invites';
import { t } from '@core/language';
import { hasStarted } from '@core/schedule';
import type { ReactNode } from 'react';
import { DetailFrame, Panel, AppText } from '@/components/common';
import ClashWarning from '@/components/invites/ClashWarning';
import InviteAnswer from '@/components/invites/InviteAnswer';
import InviteBanner from '@/components/invites/page/InviteBanner';
import InviteOptions from '@/components/invites/page/InviteOptions';
import InvitePlayers from '@/components/invites/page/InvitePlayers';
import InviteResults from '@/components/invites/page/InviteResults';
import JoinAction from '@/components/invites/JoinAction';
import ProposedMove from '@/components/invites/ProposedMove';
import ScoreActions from '@/components/invites/ScoreActions';
import WithdrawAction from '@/components/invites/page/WithdrawAction';
import ShareRow from '@/components/links/ShareRow';
import KeepPlanScore from '@/components/scoreboard/KeepPlanScore';
import { useServerData } from '@/hooks';
import { useLinkSeen } from '@/hooks/useNoticesSeen';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/types';

function mainAction(invite: Invite, now: Date): ReactNode {
  if (!invite.me) return <JoinAction invite={invite} />;
  if (inviteStatus(invite, now) === 'accepted' && hasStarted(invite, now))
    return !invite.hasResult && <ScoreActions invite={invite} label={t('Add a score')} />;
  return awaitsMyAnswer(invite, now) && <InviteAnswer invite={invite} now={now} />;
}

export default function InviteScreen({ route }: ScreenProps<'Invite'>): ReactNode {
  const { id } = route.params;
  const now = useNow();
  useLinkSeen(`/invites/${id}`);
  return (
    <DetailFrame
      title={t('Match plan')}
      source={useServerData(invitesApi.get, { params: { id } })}
      footer={(invite) => mainAction(invite, now)}
    >
      {(invite) => {
        const amIn = invite.me?.answer === 'accepted' && !closedRefusal(invite, now);
        return (
          <>
            <InviteBanner invite={invite} now={now} />
            <KeepPlanScore invite={invite} now={now} />
            {!extraPlayerRefusal(invite, now) && (
              <ShareRow
                kind="match"
                id={id}
                title={t('Share this match')}
                detail={t('Friends join by its link, even if they’re new here.')}
              />
            )}
            {invite.hasResult && invite.me && <InviteResults inviteId={id} />}
            {amIn && <ClashWarning startsAt={invite.startsAt} match={invite} />}
            <ProposedMove invite={invite} now={now} />
            {invite.note ? (
              <Panel>
                <AppText variant="bodyLarge">“{invite.note}”</AppText>
              </Panel>
            ) : null}
            <InvitePlayers invite={invite} now={now} />
            <InviteOptions invite={invite} now={now} />
            {amIn && <WithdrawAction invite={invite} />}
          </>
        );
      }}
    </DetailFrame>
  );
}
