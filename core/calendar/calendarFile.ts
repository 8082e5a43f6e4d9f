/** The little of iCalendar (RFC 5545) that a match needs. Its libraries take 25 ms for a season's feed. */
import type { CalendarEvent } from './plan';

const LONGEST_LINE_BYTES = 75;

const asText = (text: string): string =>
  text.replace(/[\\;,]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');

const asInstant = (at: Date): string => at.toISOString().replace(/[-:]|\.\d+/g, '');

const bytesOf = (code: number): number =>
  1 + Number(code > 0x7f) + Number(code > 0x7ff) + Number(code > 0xffff);

/** A long line goes on in the next, after a space. */
function folded(line: string): string {
  let [text, bytes] = ['', 0];
  for (const character of line) {
    const size = bytesOf(character.codePointAt(0)!);
    if (bytes + size > LONGEST_LINE_BYTES) [text, bytes] = [`${text}\r\n `, 1];
    text += character;
    bytes += size;
  }
  return text;
}

/** Nothing for an empty text. */
const textLine = (name: string, text: string): string => text && folded(`${name}:${asText(text)}`);

/** A moved match updates its earlier event. Only a subscription has a name. */
export function calendarFile(plans: CalendarEvent[], now: Date, name: string = ''): string {
  const stamp = asInstant(now);
  const events = plans.flatMap((plan) => [
    'BEGIN:VEVENT',
    `UID:${plan.id}@letcord`,
    `SEQUENCE:${plan.version}`,
    `DTSTAMP:${stamp}`,
    `DTSTART:${asInstant(plan.start)}`,
    `DTEND:${asInstant(plan.end)}`,
    textLine('SUMMARY', plan.title),
    textLine('LOCATION', plan.place),
    textLine('DESCRIPTION', plan.note),
    'END:VEVENT',
  ]);
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:Letcord',
    'METHOD:PUBLISH',
    textLine('X-WR-CALNAME', name),
    'X-PUBLISHED-TTL:PT1H',
    ...events,
    'END:VCALENDAR',
  ];
  return `${lines.filter(Boolean).join('\r\n')}\r\n`;
}
