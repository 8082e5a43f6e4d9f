/** One invite or open match: when, where and with whom, and all that can be done about it. */
import { invitesApi, type Invite } from '@core/api/invites';
import {
  awaitsMyAnswer,
  closedRefusal,
  extraPlayerRefusal,
  hostingRefusal,
  inviteStatus,
  isOneMatch,
} from '@core/invites';
import { t } from '@core/language';
import { hasStarted } from '@core/schedule';
import type { ReactNode } from 'react';
import GameAmericano from '@/components/americanos/GameAmericano';
import { DetailFrame, Panel, AppText } from '@/components/common';
import ClashWarning from '@/components/invites/ClashWarning';
import GameButtons from '@/components/invites/game/GameButtons';
import GroupGame from '@/components/invites/game/GroupGame';
import JoinRequests from '@/components/invites/game/JoinRequests';
import NextDate from '@/components/invites/game/NextDate';
import OwnRequest from '@/components/invites/game/OwnRequest';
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
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/types';
import { isOfGroup, isOpenMatch } from '@/services/invites/openMatch';

function mainAction(invite: Invite, now: Date): ReactNode {
  if (!invite.me) return <JoinAction invite={invite} />;
  if (inviteStatus(invite, now) === 'accepted' && hasStarted(invite, now))
    return (
      !invite.hasResult &&
      isOneMatch(invite) && <ScoreActions invite={invite} label={t('Add a score')} />
    );
  if (closedRefusal(invite, now)) return null;
  if (invite.me.answer === 'requested') return <OwnRequest inviteId={invite.id} />;
  return (
    (awaitsMyAnswer(invite, now) || isOfGroup(invite)) && <InviteAnswer invite={invite} now={now} />
  );
}

const mayHaveAmericano = ({ discipline, isCancelled, fixture, me }: Invite): boolean =>
  discipline === 'doubles' &&
  !isCancelled &&
  !fixture &&
  !!me &&
  (me.isHost || me.answer === 'accepted');

/** Under the banner of a match that isn't a group's. */
function SingleMatch({ invite, now }: { invite: Invite; now: Date }): ReactNode {
  const amIn = invite.me?.answer === 'accepted' && !closedRefusal(invite, now);
  return (
    <>
      {!extraPlayerRefusal(invite, now) && (
        <ShareRow
          kind="match"
          id={invite.id}
          title={t('Share this match')}
          detail={t('Friends join by its link, even if they’re new here.')}
        />
      )}
      {amIn && <ClashWarning startsAt={invite.startsAt} match={invite} />}
      <ProposedMove invite={invite} now={now} />
      <InvitePlayers invite={invite} now={now} />
      <InviteOptions invite={invite} now={now} />
      {amIn && <WithdrawAction invite={invite} />}
    </>
  );
}

export default function InviteScreen({ route }: ScreenProps<'Invite'>): ReactNode {
  const { id } = route.params;
  const now = useNow();
  const source = useServerData(invitesApi.get, { params: { id } });
  const weekly = source.data?.opening?.weekly;
  return (
    <DetailFrame
      title={weekly ? t('Weekly game') : t('Match plan')}
      source={source}
      actions={(invite) => isOpenMatch(invite) && <GameButtons game={invite} now={now} />}
      footer={(invite) => mainAction(invite, now)}
    >
      {(invite) => (
        <>
          <InviteBanner invite={invite} now={now} />
          {isOpenMatch(invite) && !hostingRefusal(invite, now) && <JoinRequests game={invite} />}
          {isOneMatch(invite) && <KeepPlanScore invite={invite} now={now} />}
          {mayHaveAmericano(invite) && <GameAmericano gameId={id} />}
          {invite.hasResult && invite.me && <InviteResults inviteId={id} />}
          {weekly && weekly.comingId !== id && <NextDate id={weekly.comingId} />}
          {invite.note ? (
            <Panel>
              <AppText variant="bodyLarge">“{invite.note}”</AppText>
            </Panel>
          ) : null}
          {isOfGroup(invite) ? (
            <GroupGame game={invite} now={now} />
          ) : (
            <SingleMatch invite={invite} now={now} />
          )}
        </>
      )}
    </DetailFrame>
  );
}
