/** An order of play's settings. Days are stored as counts from the event's first, so they move with it. */
import type { OrderOfPlay, OrderSettings } from '@core/api/orderOfPlay';
import { daysAfter, type Day } from '@core/time';
import { differenceInCalendarDays, parseISO } from 'date-fns';

export type Order = OrderSettings & Pick<OrderOfPlay, 'closed' | 'version'>;

export interface StoredOrder extends Omit<Order, 'days' | 'closed'> {
  days: { day: number; from: string; to: string }[];
  closed: { day: number; court: string }[];
}

export function readOrder(stored: StoredOrder, startDay: Day): Order {
  return {
    ...stored,
    days: stored.days.map((hours) => ({ ...hours, day: daysAfter(startDay, hours.day) })),
    closed: stored.closed.map(({ day, court }) => ({ court, day: daysAfter(startDay, day) })),
  };
}

export function writeOrder(order: Order, startDay: Day): StoredOrder {
  const count = (day: Day): number => differenceInCalendarDays(parseISO(day), parseISO(startDay));
  return {
    ...order,
    days: order.days.map((hours) => ({ ...hours, day: count(hours.day) })),
    closed: order.closed.map(({ day, court }) => ({ court, day: count(day) })),
  };
}
