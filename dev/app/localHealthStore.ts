/** Lets a browser stand in for a phone. Its prompt stands where the platform's permission sheet would. */
import { Refusal } from '@core/api/errors';
import { dayOf } from '@core/time';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import type { HealthStore } from '@/services/health/healthStore';
import { ask } from '@/stores/prompts';
import { madeUpSamples } from '../demo/healthSamples';

const TUESDAY_AND_SATURDAY = [2, 6];

export const localHealthStore: HealthStore = {
  name: 'Test watch',

  async requestAccess() {
    const isAllowed = await ask({
      title: 'Test watch',
      message: 'Allow Letcord to read made-up workouts, steps and sleep?',
      confirmLabel: 'Allow',
      cancelLabel: 'Don’t allow',
    });
    if (!isAllowed) throw new Refusal('forbidden', 'Nothing was allowed, so nothing was read.');
  },

  async read(start, end) {
    const wholeDays = eachDayOfInterval({ start, end }).map(dayOf).slice(0, -1);
    return madeUpSamples(
      wholeDays,
      (day) => TUESDAY_AND_SATURDAY.includes(new Date(day).getUTCDay()),
      Intl.DateTimeFormat().resolvedOptions().timeZone,
    );
  },
};
