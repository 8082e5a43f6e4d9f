/** Every brand perk, for the operator. */
import { perksApi } from '@core/api/club/perks';
import { t } from '@core/language';
import { dayIn } from '@core/time';
import plus from '@iconify-icons/mdi/plus';
import sale from '@iconify-icons/mdi/sale';
import type { ReactNode } from 'react';
import { IconAction, ItemRow, ListFrame, Panel, Tag } from '@/components/common';
import { useAccount, useServerList } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { dotted, formatDay } from '@/services/format';

export default function OperatorPerksScreen({
  navigation,
}: ScreenProps<'OperatorPerks'>): ReactNode {
  const today = dayIn(useAccount().city.timeZone, new Date());
  const add = { label: t('Add a perk'), onPress: () => navigation.navigate('NewPerk') };
  return (
    <ListFrame
      title={t('Brand perks')}
      actions={<IconAction icon={plus} {...add} />}
      source={useServerList(perksApi.listAll, { query: {} })}
      keyOf={({ id }) => id}
      empty={{
        icon: sale,
        title: t('No perks yet'),
        message: t('Members in every city see the perks that you add.'),
        action: add,
      }}
      renderItem={({ id, brand, offer, lastDay }) => (
        <Panel tight>
          <ItemRow
            title={brand}
            detail={dotted(offer, lastDay && t('Last day {day}', { day: formatDay(lastDay) }))}
            end={lastDay && lastDay < today ? <Tag label={t('perk::Ended')} /> : undefined}
            onPress={() => navigation.navigate('EditPerk', { id })}
          />
        </Panel>
      )}
    />
  );
}
