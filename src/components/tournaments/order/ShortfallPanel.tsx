/** By how much a plan doesn't fit, with each change that would make it. */
import type { OrderForm } from '@core/api/orderOfPlay';
import { t } from '@core/language';
import { wallTimeIn } from '@core/time';
import { instantOfMinute, MOST_ORDER_DAYS, periodOf, type Shortfall } from '@core/tournament/order';
import { compact, sortBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { formatDay, formatTimeOfDay } from '@/services/format';
import { formatMinutes, withAnotherDay, withCourtCount } from '@/services/tournaments/orderOfPlay';
import { AppText, Callout, ItemRow, Panel } from '../../common';

interface Props {
  shortfall: Shortfall;
  tried: OrderForm;
  timeZone: string;
  onChoose: (changes: Partial<OrderForm>) => void;
}

function remediesFor({ shortfall, tried, timeZone }: Props): [string, Partial<OrderForm>][] {
  const { courts, matchMinutes, restMinutes, minutesOver } = shortfall;
  const days = sortBy(tried.days, ['day']);
  const last = days[days.length - 1];
  const end = wallTimeIn(timeZone, instantOfMinute(periodOf(timeZone, last).to + minutesOver));
  return compact([
    end.day === last.day && [
      t('Play until {time} on {day}', {
        time: formatTimeOfDay(end.time),
        day: formatDay(last.day),
      }),
      { days: [...days.slice(0, -1), { ...last, to: end.time }] },
    ],
    courts !== null && [
      t('Use {count} courts', { count: courts }),
      { courts: withCourtCount(tried.courts, courts) },
    ],
    matchMinutes !== null && [
      t('Shorten matches to {length}', { length: formatMinutes(matchMinutes) }),
      { matchMinutes },
    ],
    restMinutes !== null && [
      t('Shorten the rest to {length}', { length: formatMinutes(restMinutes) }),
      { restMinutes },
    ],
    days.length < MOST_ORDER_DAYS && [t('Try with another day'), { days: withAnotherDay(days) }],
  ]);
}

export default function ShortfallPanel(props: Props): ReactNode {
  const { minutesOver, matchesOver } = props.shortfall;
  return (
    <>
      <Callout
        tone="caution"
        text={t(
          'Play would run {length} past the last day’s hours, with {count, plural, one {# match} other {# matches}} to finish. Nothing was changed.',
          { length: formatMinutes(minutesOver), count: matchesOver },
        )}
      />
      <AppText variant="titleMedium">{t('What would make it fit')}</AppText>
      <Panel tight>
        {remediesFor(props).map(([title, changes]) => (
          <ItemRow key={title} title={title} onPress={() => props.onChoose(changes)} />
        ))}
      </Panel>
    </>
  );
}
