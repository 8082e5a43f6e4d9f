import type { OrderForm } from '@core/api/orderOfPlay';
import { t } from '@core/language';
import { MOST_ORDER_DAYS } from '@core/tournament/order';
import close from '@iconify-icons/mdi/close';
import plus from '@iconify-icons/mdi/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { withAnotherDay } from '@/services/tournaments/orderOfPlay';
import { Action, Column, FieldMessage, IconAction, Panel, Row, WhenField } from '../../common';

type Days = OrderForm['days'];

interface Props {
  value: Days;
  onChange: (days: Days) => void;
  error?: string;
}

export default function HoursField({ value: days, onChange, error }: Props): ReactNode {
  const field = (at: number, name: keyof Days[number]) => ({
    value: days[at][name],
    onChange: (value: string) =>
      onChange(days.map((hours, other) => (other === at ? { ...hours, [name]: value } : hours))),
  });
  return (
    <>
      {days.map((_, at) => (
        <Panel key={at}>
          <Row>
            <Column grow>
              <WhenField
                mode="date"
                label={t('Day {number}', { number: at + 1 })}
                {...field(at, 'day')}
              />
            </Column>
            {days.length > 1 && (
              <IconAction
                icon={close}
                label={t('Remove day {number}', { number: at + 1 })}
                onPress={() => onChange(days.filter((hours) => hours !== days[at]))}
              />
            )}
          </Row>
          <Row wrap>
            <Column style={styles.time}>
              <WhenField mode="time" label={t('hours of play::From')} {...field(at, 'from')} />
            </Column>
            <Column style={styles.time}>
              <WhenField mode="time" label={t('hours of play::Until')} {...field(at, 'to')} />
            </Column>
          </Row>
        </Panel>
      ))}
      <FieldMessage error={error} />
      {days.length < MOST_ORDER_DAYS && (
        <Action
          kind="quiet"
          icon={plus}
          label={t('Add a day')}
          onPress={() => onChange(withAnotherDay(days))}
        />
      )}
    </>
  );
}

// Any narrower, and a browser cuts off "AM".
const styles = StyleSheet.create({ time: { flexGrow: 1, flexBasis: 144 } });
