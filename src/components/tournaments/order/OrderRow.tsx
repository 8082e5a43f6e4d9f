/** Leads the organiser of a drawn event to its order of play. */
import type { Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { addsRounds } from '@core/tournament';
import timetable from '@iconify-icons/mdi/timetable';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ItemRow, Panel } from '../../common';

export default function OrderRow({ event }: { event: Tournament }): ReactNode {
  const navigation = useNavigation();
  if (!event.isOrganiser || event.status !== 'running' || addsRounds(event)) return null;
  return (
    <Panel tight>
      <ItemRow
        icon={timetable}
        title={t('Order of play')}
        detail={t('A court and a time for every match')}
        onPress={() => navigation.navigate('OrderOfPlay', { id: event.id })}
      />
    </Panel>
  );
}
