/** The courts, hours and lengths that an order of play is planned from. */
import { orderForm, orderOfPlayApi, type OrderForm } from '@core/api/orderOfPlay';
import { listAll, t } from '@core/language';
import { isUnplayed } from '@core/tournament';
import {
  LONGEST_MATCH_MINUTES,
  minuteOf,
  MINUTES_STEP,
  SHORTEST_MATCH_MINUTES,
  type Shortfall,
} from '@core/tournament/order';
import { useMemo, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useLeaveGuard } from '@/hooks';
import { useServerForm } from '@/hooks/useServerForm';
import { useNow } from '@/hooks/useNow';
import { call } from '@/services/api/client';
import {
  bookedMatches,
  leaguesOf,
  orderFormOf,
  type ShownOrder,
} from '@/services/tournaments/orderOfPlay';
import {
  AppText,
  Callout,
  ChipChoices,
  PageFrame,
  Panel,
  Sheet,
  Stepper,
  SubmitAction,
  SwitchRow,
} from '../../common';
import CourtsField from './CourtsField';
import HoursField from './HoursField';
import ShortfallPanel from './ShortfallPanel';

interface Props {
  order: ShownOrder;
  onPlanned: () => void;
}

export default function OrderPlanner({ order, onPlanned }: Props): ReactNode {
  const [{ id, timeZone }] = order.categories;
  const [misfit, setMisfit] = useState<{ shortfall: Shortfall; tried: OrderForm } | null>(null);
  const form = useServerForm(orderForm, orderFormOf(order), async (body) => {
    const { shortfall } = await call(orderOfPlayApi.plan, { params: { id }, body });
    if (shortfall) setMisfit({ shortfall, tried: body });
    else onPlanned();
  });
  useLeaveGuard(form.formState.isDirty && !form.isBusy);
  const values = useWatch({ control: form.control }) as OrderForm;
  const { errors } = form.formState;
  const now = minuteOf(useNow());
  const matches = useMemo(() => bookedMatches(order), [order]);
  const overdue = matches.filter(({ fixture, start }) => isUnplayed(fixture) && start <= now);
  const undrawn = order.categories.filter(({ draw }) => !draw);
  const leagues = leaguesOf(order);

  function change(changes: Partial<OrderForm>): void {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as keyof OrderForm, value, {
        shouldDirty: true,
        shouldValidate: form.formState.isSubmitted,
      });
    }
  }

  const lengths = {
    max: LONGEST_MATCH_MINUTES,
    step: MINUTES_STEP,
    format: (minutes: number) => t('{minutes} min', { minutes }),
  };
  return (
    <PageFrame
      title={t('Courts and hours')}
      footer={
        <SubmitAction
          form={form}
          label={order.settings ? t('Plan again') : t('Plan and publish')}
        />
      }
    >
      <AppText tone="muted">
        {order.settings
          ? t(
              'Every match may get a new court and time, except those that have started or that you moved.',
            )
          : t(
              'Every match gets a court and a time, and its players are told. Everyone gets their rest in all categories, whoever wins.',
            )}
      </AppText>
      {undrawn.length > 0 && order.categories.length > 1 && (
        <Callout
          tone="caution"
          text={t('Without a draw yet, and so left out: {categories}.', {
            categories: listAll(undrawn.map(({ categoryName }) => categoryName)),
          })}
        />
      )}
      <CourtsField
        value={values.courts}
        onChange={(courts) => change({ courts })}
        error={errors.courts && (errors.courts.message ?? t('Give each court a name.'))}
      />
      <Panel>
        <Stepper
          {...lengths}
          label={t('Match length')}
          min={SHORTEST_MATCH_MINUTES}
          value={values.matchMinutes}
          onChange={(matchMinutes) => change({ matchMinutes })}
        />
        <Stepper
          {...lengths}
          label={t('Least rest')}
          min={0}
          value={values.restMinutes}
          onChange={(restMinutes) => change({ restMinutes })}
        />
        {overdue.length > 0 && (
          <SwitchRow
            label={t('Plan overdue matches too')}
            detail={t(
              '{count, plural, one {# match is past its start, with no result.} other {# matches are past their start, with no result.}}',
              { count: overdue.length },
            )}
            value={values.replansOverdue ?? false}
            onChange={(replansOverdue) => change({ replansOverdue })}
          />
        )}
        {leagues.length > 0 && order.categories.length > 1 && (
          <ChipChoices
            label={t('Leagues to plan too')}
            options={leagues.map((league) => ({ value: league.id, label: league.categoryName }))}
            value={values.leagueIds ?? []}
            onChange={(leagueIds) => change({ leagueIds })}
          />
        )}
      </Panel>
      <HoursField
        value={values.days}
        onChange={(days) => change({ days })}
        error={errors.days && (errors.days.message ?? t('Choose a date and time.'))}
      />
      <Sheet title={t('It doesn’t fit')} isOpen={misfit !== null} onClose={() => setMisfit(null)}>
        {misfit && (
          <ShortfallPanel
            {...misfit}
            timeZone={timeZone}
            onChoose={(changes) => {
              setMisfit(null);
              change(changes);
              form.submit();
            }}
          />
        )}
      </Sheet>
    </PageFrame>
  );
}
