/** Changes an order of play's courts and hours, and plans it again. */
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { EditFrame } from '@/components/common';
import OrderPlanner from '@/components/tournaments/order/OrderPlanner';
import { useOrderOfPlay } from '@/hooks/tournaments/useOrderOfPlay';
import type { ScreenProps } from '@/navigation/types';

export default function PlanOrderScreen({
  route,
  navigation,
}: ScreenProps<'PlanOrder'>): ReactNode {
  return (
    <EditFrame title={t('Courts and hours')} source={useOrderOfPlay(route.params.id)}>
      {(order) => (
        <OrderPlanner
          order={order}
          onPlanned={() => navigation.popTo('OrderOfPlay', route.params)}
        />
      )}
    </EditFrame>
  );
}
