/** The grid of courts by time or, until there is one, the form that plans it. */
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { WaitingFrame } from '@/components/common';
import OrderBoard from '@/components/tournaments/order/OrderBoard';
import OrderPlanner from '@/components/tournaments/order/OrderPlanner';
import { useOrderOfPlay } from '@/hooks/tournaments/useOrderOfPlay';
import type { ScreenProps } from '@/navigation/types';
import { isWithdrawn } from '@/services/api/isWithdrawn';
import { toast } from '@/stores/prompts';

export default function OrderOfPlayScreen({ route }: ScreenProps<'OrderOfPlay'>): ReactNode {
  const source = useOrderOfPlay(route.params.id);
  const { data: order, error } = source;
  if (!order || isWithdrawn(error))
    return <WaitingFrame title={t('Order of play')} source={source} />;
  return order.settings ? (
    <OrderBoard order={order} settings={order.settings} />
  ) : (
    <OrderPlanner order={order} onPlanned={() => toast(t('Published.'))} />
  );
}
