/** A child's planned match, with what should worry a guardian and the way to call it off. */
import { childActivityApi } from '@core/api/childActivity';
import type { Child } from '@core/api/guardians';
import type { Invite } from '@core/api/invites';
import { placeName } from '@core/calendar';
import { closedRefusal, fixtureLink } from '@core/invites';
import { t } from '@core/language';
import { contestName } from '@core/ranking';
import { isLate } from '@core/schedule';
import { firstName } from '@core/text';
import calendar from '@iconify-icons/mdi/calendar-clock';
import type { ReactNode } from 'react';
import { useAccount, useAction } from '@/hooks';
import { useNow } from '@/hooks/useNow';
import { openPath } from '@/navigation/openPath';
import { dotted } from '@/services/format';
import { formatOtherPlayers, formatEventAndPlace, formatStart } from '@/services/invites/words';
import { toast } from '@/stores/prompts';
import { Action, ItemRow, Panel, Row, Tag, AppText } from '../common';
import { INVITE_TAGS } from '../invites/InviteStatusTag';

interface Props {
  invite: Invite;
  child: Child;
}

function CallOffAction({ invite, child }: Props): ReactNode {
  const callOff = useAction(childActivityApi.callOff, {
    onDone: () => toast(t('Match called off.')),
  });
  const question = {
    title: t('Call this match off?'),
    message: t(
      'We’ll tell {name} that you did, and the other players that {name} isn’t coming. Nothing else changes.',
      { name: firstName(child.name) },
    ),
    confirmLabel: t('Call it off'),
    cancelLabel: t('Keep it'),
  };
  return (
    <Action
      kind="danger"
      label={t('Call off this match')}
      isBusy={callOff.isBusy}
      onPress={() =>
        void callOff.runIfSure(question, { params: { id: child.id, inviteId: invite.id } })
      }
    />
  );
}

export default function MeetingTile({ invite, child }: Props): ReactNode {
  const { timeZone } = useAccount().city;
  const { city, court, fixture, note, others, status } = invite;
  const isComing = !closedRefusal(invite, useNow());
  const start = formatStart(invite, timeZone);
  return (
    <Panel>
      <ItemRow
        icon={calendar}
        title={
          others.length > 0
            ? t('{when} with {names}', { when: start, names: formatOtherPlayers(invite) })
            : start
        }
        detail={dotted(formatEventAndPlace(invite), court?.address, contestName(invite))}
        onPress={fixture ? () => openPath(fixtureLink(fixture)) : undefined}
      />
      <Row wrap>
        <Tag {...INVITE_TAGS[fixture?.isBooked ? 'booked' : status]} />
        {isComing && !placeName(invite) && <Tag label={t('No place set')} tone="caution" />}
        {isComing && isLate(invite, city.timeZone) && (
          <Tag label={t('Late in the evening')} tone="caution" />
        )}
      </Row>
      {note ? <AppText>“{note}”</AppText> : null}
      {isComing && !fixture?.isBooked && <CallOffAction invite={invite} child={child} />}
    </Panel>
  );
}
