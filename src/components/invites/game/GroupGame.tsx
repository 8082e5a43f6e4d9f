/** One date of a group's game, under its banner. */
import { closedRefusal, hostingRefusal } from '@core/invites';
import { t } from '@core/language';
import { dayIn } from '@core/time';
import type { ReactNode } from 'react';
import type { OpenMatch } from '@/services/invites/openMatch';
import { Panel } from '../../common';
import ShareRow from '../../links/ShareRow';
import InviteOptions from '../page/InviteOptions';
import InvitePlayers from '../page/InvitePlayers';
import AddRegularsRow from './AddRegularsRow';
import LeaveGameRow from './LeaveGameRow';
import PlayAfterAll from './PlayAfterAll';
import Roster from './Roster';

interface Props {
  game: OpenMatch;
  now: Date;
}

export default function GroupGame({ game, now }: Props): ReactNode {
  const { id, me, opening } = game;
  const isHosting = !hostingRefusal(game, now);
  return (
    <>
      {me && me.answer !== 'requested' ? (
        !game.isCancelled && <Roster game={game} now={now} />
      ) : (
        <InvitePlayers invite={game} now={now} />
      )}
      {game.isCancelled && me?.isHost && opening.weekly && (
        <PlayAfterAll weekly={opening.weekly} day={dayIn(game.city.timeZone, game.startsAt)} />
      )}
      {isHosting && (
        <ShareRow
          kind="match"
          id={id}
          title={t('Invite your group')}
          detail={t('Send one link to your group’s chat, even if they’re new here.')}
        />
      )}
      {isHosting && opening.weekly && (
        <Panel tight>
          <AddRegularsRow game={game} />
        </Panel>
      )}
      <InviteOptions invite={game} now={now} />
      {me?.isRegular && !me.isHost && !closedRefusal(game, now) && <LeaveGameRow game={game} />}
    </>
  );
}
