import { saveFile } from '../device/share';
import { calendarFile } from './calendarFile';
import type { Plan } from './plan';

/** Saves a file that any calendar opens. */
export async function addToCalendar(plan: Plan): Promise<void> {
  await saveFile('letcord-match.ics', 'text/calendar', await calendarFile(plan));
}
