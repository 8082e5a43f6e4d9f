/** Tells a member, above the player search, that other members are coming to town. */
import { travelApi } from '@core/api/club/travel';
import { t } from '@core/language';
import { firstName } from '@core/text';
import airplane from '@iconify-icons/mdi/airplane';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAccount, useServerList } from '@/hooks';
import { dotted, formatDays } from '@/services/format';
import { ItemRow, Panel } from '../common';

export default function VisitorsRow(): ReactNode {
  const navigation = useNavigation();
  const { isMember } = useAccount();
  const [next, ...later] =
    useServerList(travelApi.visitors, { query: {} }, { enabled: isMember }).items ?? [];
  if (!isMember || !next) return null;
  return (
    <Panel tight>
      <ItemRow
        icon={airplane}
        title={t('{name} is visiting', { name: firstName(next.player.name) })}
        detail={dotted(
          formatDays(next.firstDay, next.lastDay),
          later.length > 0 && t('More to come'),
        )}
        onPress={() => navigation.navigate('Travel', { view: 'visitors' })}
      />
    </Panel>
  );
}
