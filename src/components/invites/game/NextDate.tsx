/** Leads from a date that is over or skipped to the one that is asking. */
import { invitesApi } from '@core/api/invites';
import { t } from '@core/language';
import calendarArrowRight from '@iconify-icons/mdi/calendar-arrow-right';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAccount, useServerData } from '@/hooks';
import { dotted } from '@/services/format';
import { formatRoom } from '@/services/invites/gameWords';
import { formatStart } from '@/services/invites/words';
import { ItemRow, Panel } from '../../common';

interface Props {
  id: string;
}

export default function NextDate({ id }: Props): ReactNode {
  const navigation = useNavigation();
  const { timeZone } = useAccount().city;
  const next = useServerData(invitesApi.get, { params: { id } }).data;
  if (!next?.opening) return null;
  return (
    <Panel tight>
      <ItemRow
        icon={calendarArrowRight}
        title={t('Next game')}
        detail={dotted(formatStart(next, timeZone), formatRoom(next.opening))}
        onPress={() => navigation.dispatch(StackActions.push('Invite', { id }))}
      />
    </Panel>
  );
}
