/** What can be done with a match besides answering it. */
import type { Invite } from '@core/api/invites';
import { planOf } from '@core/calendar';
import { fixtureLink, inviteStatus, proposalRefusal } from '@core/invites';
import { t } from '@core/language';
import { endOf } from '@core/schedule';
import calendarEdit from '@iconify-icons/mdi/calendar-edit-outline';
import calendarPlus from '@iconify-icons/mdi/calendar-plus-outline';
import mapMarker from '@iconify-icons/mdi/map-marker-outline';
import shareVariant from '@iconify-icons/mdi/share-variant-outline';
import trophy from '@iconify-icons/mdi/trophy-outline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTask } from '@/hooks';
import { openPath } from '@/navigation/openPath';
import { shareText } from '@/services/device/share';
import { dotted } from '@/services/format';
import { addToCalendar } from '@/services/invites/calendar';
import { planAsMessage } from '@/services/invites/words';
import { ItemRow, Panel } from '../../common';

interface Props {
  invite: Invite;
  now: Date;
}

export default function InviteOptions({ invite, now }: Props): ReactNode {
  const navigation = useNavigation();
  const { id, court, fixture, me } = invite;
  const plan = planOf(invite);
  const calendar = useTask(() => addToCalendar(plan));
  const share = useTask(() => shareText(planAsMessage(plan)));

  const isOn = inviteStatus(invite, now) === 'accepted' && now <= endOf(invite);
  // A group's host moves its game where they manage it.
  const canMove =
    me?.answer === 'accepted' && !invite.opening?.isGroup && !proposalRefusal(invite, now);
  if (!court && !fixture && !isOn && !canMove) return null;
  return (
    <Panel tight>
      {fixture && (
        <ItemRow
          icon={trophy}
          title={fixture.eventName}
          detail={t('League match')}
          onPress={() => openPath(fixtureLink(fixture))}
        />
      )}
      {court && (
        <ItemRow
          icon={mapMarker}
          title={court.name}
          detail={dotted(court.address, !court.isListed && t('Not a listed court'))}
          onPress={
            court.isListed ? () => navigation.navigate('Court', { id: court.id }) : undefined
          }
        />
      )}
      {isOn && (
        <>
          <ItemRow
            icon={calendarPlus}
            title={t('Add to calendar')}
            end={null}
            onPress={() => calendar.run()}
          />
          <ItemRow
            icon={shareVariant}
            title={t('Share the plan')}
            detail={t('Tell a friend who you’re meeting, and where.')}
            end={null}
            onPress={() => share.run()}
          />
        </>
      )}
      {canMove && (
        <ItemRow
          icon={calendarEdit}
          title={t('Propose another time or court')}
          onPress={() => navigation.navigate('ProposeTime', { id })}
        />
      )}
    </Panel>
  );
}
