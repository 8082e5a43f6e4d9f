/** What goes wrong on the day: play runs late, or a court closes. */
import type { OrderChange } from '@core/api/orderOfPlay';
import { t } from '@core/language';
import type { Day } from '@core/time';
import cancel from '@iconify-icons/mdi/cancel';
import clockAlert from '@iconify-icons/mdi/clock-alert-outline';
import restore from '@iconify-icons/mdi/restore';
import type { ReactNode } from 'react';
import type { ShownOrder } from '@/services/tournaments/orderOfPlay';
import { AppText, ItemRow, Panel } from '../../common';

interface Props {
  order: ShownOrder;
  day: Day;
  kind: 'late' | 'close';
  onChoose: (change: OrderChange) => void;
}

const DELAYS = [15, 30, 60];

export default function DayChanges({ order, day, kind, onChoose }: Props): ReactNode {
  const closed = order.closed.filter((own) => own.day === day).map(({ court }) => court);
  return (
    <>
      <AppText tone="muted">
        {t('What hasn’t started is planned again. Only those whose match moves are told.')}
      </AppText>
      <Panel tight>
        {kind === 'late'
          ? DELAYS.map((minutes) => (
              <ItemRow
                key={minutes}
                icon={clockAlert}
                title={t('Running {minutes} minutes late', { minutes })}
                onPress={() => onChoose({ kind, day, minutes })}
              />
            ))
          : order.settings?.courts.map((court) => {
              const isClosed = closed.includes(court);
              return (
                <ItemRow
                  key={court}
                  icon={isClosed ? restore : cancel}
                  title={
                    isClosed
                      ? t('{court} is open again', { court })
                      : t('{court} is closed', { court })
                  }
                  onPress={() => onChoose({ kind, day, court, isClosed: !isClosed })}
                />
              );
            })}
      </Panel>
    </>
  );
}
