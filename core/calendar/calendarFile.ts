import type { CalendarEntry } from './plan';

// The library escapes line feeds, but not a carriage return on its own.
const withLineFeeds = (text: string): string => text.replace(/\r\n?/g, '\n');

/** Plans in iCalendar form. A moved match updates its earlier event. Only a subscription has a name. */
export async function calendarFile(plans: CalendarEntry[], name?: string): Promise<string> {
  const { createEvents } = await import('ics');
  const { error, value } = createEvents(
    plans.map((plan) => ({
      uid: `${plan.id}@letcord`,
      sequence: plan.version,
      title: withLineFeeds(plan.title),
      location: withLineFeeds(plan.place),
      description: withLineFeeds(plan.note),
      start: +plan.start,
      end: +plan.end,
    })),
    { productId: 'Letcord', calName: name },
  );
  if (!value) throw error;
  return value;
}
