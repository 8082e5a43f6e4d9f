import type { Plan } from './plan';

// The library escapes line feeds, but not a carriage return on its own.
const withLineFeeds = (text: string): string => text.replace(/\r\n?/g, '\n');

/** The plan in iCalendar form. The file of a moved match updates the event of the earlier one. */
export async function calendarFile(plan: Plan): Promise<string> {
  const { createEvent } = await import('ics');
  const { error, value } = createEvent({
    productId: 'Letcord',
    uid: `${plan.id}@letcord`,
    sequence: plan.version,
    title: withLineFeeds(plan.title),
    location: withLineFeeds(plan.place),
    description: withLineFeeds(plan.note),
    start: +plan.start,
    end: +plan.end,
  });
  if (!value) throw error;
  return value;
}
