import { Refusal } from '@core/api/errors';
import type { CalendarEvent } from '@core/calendar';
import { t } from '@core/language';
import { knownZone } from '@core/time';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

// Elsewhere the system's own form adds the event, and the app needs no access to the calendar.
const needsPermission = Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;

/** Opens the phone's form for a new event, filled in. */
export async function addToCalendar(plan: CalendarEvent): Promise<void> {
  if (needsPermission && !(await requestCalendarPermissionsAsync()).granted)
    throw new Refusal(
      'forbidden',
      t('Allow the calendar for Letcord in your settings to use this.'),
    );
  await createEventInCalendarAsync({
    title: plan.title,
    location: plan.place,
    notes: plan.note,
    startDate: plan.start,
    endDate: plan.end,
    timeZone: knownZone(plan.timeZone),
  });
}
