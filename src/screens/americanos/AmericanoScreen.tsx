/** An Americano on one page: the round above the table, and the other way about once it is over. */
import { t } from '@core/language';
import { isOver, ROTATING_FORMAT_NAMES } from '@core/tournament/americano';
import accountGroup from '@iconify-icons/mdi/account-group-outline';
import type { ReactNode } from 'react';
import AmericanoMenu from '@/components/americanos/AmericanoMenu';
import NextRoundAction from '@/components/americanos/NextRoundAction';
import PointsTable from '@/components/americanos/PointsTable';
import Rounds from '@/components/americanos/Rounds';
import UnsentChanges from '@/components/americanos/UnsentChanges';
import WinnerBanner from '@/components/americanos/WinnerBanner';
import { DetailFrame, IconAction } from '@/components/common';
import { useAmericano } from '@/hooks/americanos/useAmericano';
import type { ScreenProps } from '@/navigation/types';

export default function AmericanoScreen({
  route,
  navigation,
}: ScreenProps<'Americano'>): ReactNode {
  const { id } = route.params;
  const source = useAmericano(id);
  return (
    <DetailFrame
      title={ROTATING_FORMAT_NAMES[source.data?.format ?? 'americano']}
      source={source}
      actions={(americano) => (
        <>
          {americano.mayChange && (
            <IconAction
              icon={accountGroup}
              label={t('Players and courts')}
              onPress={() => navigation.navigate('AmericanoPlayers', { id })}
            />
          )}
          <AmericanoMenu americano={americano} />
        </>
      )}
      footer={(americano) => americano.mayChange && <NextRoundAction americano={americano} />}
    >
      {(americano) => {
        const table = <PointsTable americano={americano} title={t('standings::Table')} />;
        return (
          <>
            <UnsentChanges americano={americano} />
            <WinnerBanner americano={americano} />
            {isOver(americano) && table}
            <Rounds americano={americano} />
            {!isOver(americano) && table}
          </>
        );
      }}
    </DetailFrame>
  );
}
