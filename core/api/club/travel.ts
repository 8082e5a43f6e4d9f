import { z } from 'zod';
import { t } from '../../language';
import { daysAfter } from '../../time';
import { city } from '../cities';
import { endpoint } from '../endpoint';
import { cityId, day, done, id, idParams, pageOf, pageQuery, sport, text } from '../fields';
import { playerSummary } from '../players';
import { prose } from '../texts';

const LONGEST_TRIP_DAYS = 90;

export const tripForm = z
  .object({ cityId, firstDay: day, lastDay: day, note: text(200).default('') })
  .refine(({ firstDay, lastDay }) => firstDay <= lastDay, {
    path: ['lastDay'],
    error: () => t('The last day can’t be before the first.'),
  })
  .refine(({ firstDay, lastDay }) => lastDay < daysAfter(firstDay, LONGEST_TRIP_DAYS), {
    path: ['lastDay'],
    error: () =>
      t('A trip lasts {days} days at most. For longer, change your city.', {
        days: LONGEST_TRIP_DAYS,
      }),
    when: ({ issues }) => issues.length === 0,
  });
export type TripForm = z.output<typeof tripForm>;

const stay = z.object({ id, firstDay: day, lastDay: day, note: prose('trip') });

const trip = stay.extend({ city });
export type Trip = z.infer<typeof trip>;

const visit = stay.extend({ player: playerSummary, sport });
export type Visit = z.infer<typeof visit>;

export const travelApi = {
  trips: endpoint({
    method: 'GET',
    path: '/api/club/trips',
    summary: 'My trips that aren’t over',
    access: 'member',
    topics: ['club'],
    reply: z.object({ items: z.array(trip) }),
  }),
  plan: endpoint({
    method: 'POST',
    path: '/api/club/trips',
    summary: 'Plan a trip, and show as visiting to that city’s members',
    access: 'member',
    topics: ['club'],
    body: tripForm,
    reply: z.object({ id }),
  }),
  trip: endpoint({
    method: 'GET',
    path: '/api/club/trips/:id',
    summary: 'One of my trips',
    access: 'member',
    topics: ['club'],
    params: idParams,
    reply: trip,
  }),
  cancel: endpoint({
    method: 'DELETE',
    path: '/api/club/trips/:id',
    summary: 'Cancel a trip',
    access: 'member',
    topics: ['club'],
    params: idParams,
    reply: done,
  }),
  hosts: endpoint({
    method: 'GET',
    path: '/api/club/trips/:id/members',
    summary: 'The members who live where a trip goes',
    access: 'member',
    topics: ['club'],
    params: idParams,
    query: pageQuery.extend({ sport, name: text(60).optional() }),
    reply: pageOf(playerSummary),
  }),
  visitors: endpoint({
    method: 'GET',
    path: '/api/club/visitors',
    summary: 'Members who are visiting my city or are about to',
    access: 'member',
    topics: ['club'],
    query: pageQuery,
    reply: pageOf(visit),
  }),
};
