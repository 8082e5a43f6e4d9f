import { calendarFile, type CalendarEvent } from '@core/calendar';
import { saveFile } from '../device/share';

/** Saves a file that any calendar opens. */
export async function addToCalendar(plan: CalendarEvent): Promise<void> {
  await saveFile('letcord-match.ics', 'text/calendar', await calendarFile([plan]));
}
