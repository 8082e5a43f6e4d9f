/** What can be done with a match besides answering it. */
import { courtsApi } from '@core/api/courts';
import type { Invite } from '@core/api/invites';
import { inviteStatus, proposalRefusal } from '@core/invites';
import { endOf } from '@core/schedule';
import calendarEdit from '@iconify-icons/mdi/calendar-edit-outline';
import calendarPlus from '@iconify-icons/mdi/calendar-plus-outline';
import mapMarker from '@iconify-icons/mdi/map-marker-outline';
import shareVariant from '@iconify-icons/mdi/share-variant-outline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useServerData, useTask } from '@/hooks';
import { shareText } from '@/services/device/share';
import { addToCalendar } from '@/services/invites/calendar';
import { planAsMessage, planOf } from '@/services/invites/plan';
import { ItemRow, Panel } from '../../common';

interface Props {
  invite: Invite;
  now: Date;
}

export default function InviteOptions({ invite, now }: Props): ReactNode {
  const navigation = useNavigation();
  const { id, court, me } = invite;
  const address = useServerData(
    courtsApi.get,
    { params: { id: court?.id ?? '' } },
    { enabled: court !== null },
  ).data?.address;
  const plan = planOf(invite, address);
  const calendar = useTask(() => addToCalendar(plan));
  const share = useTask(() => shareText(planAsMessage(plan)));

  const isOn = inviteStatus(invite, now) === 'accepted' && now <= endOf(invite);
  const canMove = me?.answer === 'accepted' && !proposalRefusal(invite, now);
  if (!court && !isOn && !canMove) return null;
  return (
    <Panel tight>
      {court && (
        <ItemRow
          icon={mapMarker}
          title={court.name}
          detail={address}
          onPress={() => navigation.navigate('Court', { id: court.id })}
        />
      )}
      {isOn && (
        <>
          <ItemRow
            icon={calendarPlus}
            title="Add to calendar"
            end={null}
            onPress={() => calendar.run()}
          />
          <ItemRow
            icon={shareVariant}
            title="Share the plan"
            detail="Tell a friend who you’re meeting, and where."
            end={null}
            onPress={() => share.run()}
          />
        </>
      )}
      {canMove && (
        <ItemRow
          icon={calendarEdit}
          title="Propose another time or court"
          onPress={() => navigation.navigate('ProposeTime', { id })}
        />
      )}
    </Panel>
  );
}
