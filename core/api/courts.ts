import { z } from 'zod';
import {
  COURT_STATUSES,
  MOST_COURT_PHOTOS,
  MOST_OPENING_PERIODS,
  SURFACES,
  TOO_MANY_PHOTOS,
} from '../courts';
import { SKIES } from '../forecast';
import { money } from '../money';
import { SPORTS } from '../profile';
import { city } from './cities';
import { contact, contactForm } from './contact';
import { endpoint } from './endpoint';
import {
  cityId,
  day,
  done,
  id,
  idParams,
  pageOf,
  pageQuery,
  queryCityId,
  queryFlag,
  queryNumber,
  requiredLine,
  sport,
  text,
  timeOfDay,
} from './fields';
import { photoQuery, photoUpload } from './photos';
import { reportForm } from './reports';
import { reviewForm } from './reviews';

const surface = z.enum(SURFACES, 'Choose a surface.');
const lat = z.number().min(-85).max(85);
const lng = z.number().min(-180).max(180);
const queryLat = queryNumber.pipe(lat);
const queryLng = queryNumber.pipe(lng);

const openingPeriod = z.object({
  weekdays: z.array(z.int().min(0).max(6)).min(1, 'Choose at least one day.').max(7),
  opens: timeOfDay,
  closes: timeOfDay,
});

const offer = z.object({ text: requiredLine(60, 'Say what the offer is.'), lastDay: day });
export type Offer = z.infer<typeof offer>;

/** A court as a match, an invite or an event names it. */
export const courtRef = z.object({ id, name: z.string() });
export type CourtRef = z.infer<typeof courtRef>;

export const courtForm = z.object({
  name: requiredLine(80, 'Enter the court’s name.'),
  about: text(600),
  sports: z.array(sport).min(1, 'Choose at least one sport.').max(SPORTS.length),
  surfaces: z.array(surface).min(1, 'Choose at least one surface.').max(SURFACES.length),
  isCovered: z.boolean(),
  isLit: z.boolean(),
  /** The cover first. */
  photoIds: z.array(id).max(MOST_COURT_PHOTOS, TOO_MANY_PHOTOS),
  cityId,
  pin: z.object({ lat, lng }, 'Place the pin.'),
  address: requiredLine(160, 'Enter the address.'),
  contact: contactForm,
  hours: z.array(openingPeriod).max(MOST_OPENING_PERIODS),
  /** For one court and one hour. */
  price: money.nullable(),
  offer: offer.nullable(),
  isPartner: z.boolean(),
  isPublished: z.boolean(),
});
export type CourtForm = z.output<typeof courtForm>;

const courtPin = courtRef.extend({ pin: courtForm.shape.pin });
export type CourtPin = z.infer<typeof courtPin>;

export const courtSummary = courtPin.extend({
  address: z.string(),
  sports: z.array(sport),
  surfaces: z.array(surface),
  isCovered: z.boolean(),
  isLit: z.boolean(),
  coverId: id.nullable(),
  /** 0 without a review. */
  ratingAverage: z.number(),
  ratingCount: z.int(),
  price: money.nullable(),
  /** Null once its last day has passed. */
  offer: offer.nullable(),
  isPartner: z.boolean(),
  status: z.enum(COURT_STATUSES),
});
export type CourtSummary = z.infer<typeof courtSummary>;

const courtDetail = courtSummary.extend({
  about: z.string(),
  city,
  photoIds: z.array(id),
  hours: z.array(openingPeriod),
  /** Null for youth. */
  contact: contact.nullable(),
  /** How many gave one star, two stars, and so on. */
  starCounts: z.array(z.int()),
  isMine: z.boolean(),
  myReview: reviewForm.nullable(),
});
export type CourtDetail = z.infer<typeof courtDetail>;

const courtFilters = z.object({
  /** The viewer's own unless given. */
  cityId: queryCityId.optional(),
  name: text(80).optional(),
  sport: sport.optional(),
  surface: surface.optional(),
  isCovered: queryFlag.optional(),
  isLit: queryFlag.optional(),
  isPartner: queryFlag.optional(),
});
export type CourtFilters = z.output<typeof courtFilters>;

const courtSearch = courtFilters
  .extend({ ...pageQuery.shape, lat: queryLat.optional(), lng: queryLng.optional() })
  .refine(
    (query) => (query.lat === undefined) === (query.lng === undefined),
    'A position needs both a latitude and a longitude.',
  );
export type CourtSearch = z.output<typeof courtSearch>;

const landmark = city.pick({ id: true, name: true, lat: true, lng: true });
export type Landmark = z.infer<typeof landmark>;

const dayWeather = z.object({
  day,
  sky: z.enum(SKIES),
  high: z.number(),
  low: z.number(),
  rainPercent: z.number().nullable(),
  rainMm: z.number().nullable(),
  windKmh: z.number().nullable(),
});

export const courtsApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/courts',
    summary: 'A city’s courts: the best rated first or, given a position, the nearest',
    access: 'active',
    query: courtSearch,
    reply: pageOf(courtSummary),
  }),
  pins: endpoint({
    method: 'GET',
    path: '/api/court-pins',
    summary: 'Where a city’s best rated courts are',
    access: 'active',
    query: courtFilters,
    reply: z.object({ items: z.array(courtPin) }),
  }),
  landmarks: endpoint({
    method: 'GET',
    path: '/api/landmarks',
    summary: 'The towns around a city, for a map without streets',
    access: 'active',
    query: z.object({ cityId: queryCityId }),
    reply: z.object({ items: z.array(landmark) }),
  }),
  mine: endpoint({
    method: 'GET',
    path: '/api/me/courts',
    summary: 'The courts that I manage',
    access: 'adult',
    reply: z.object({ items: z.array(courtSummary) }),
  }),
  lookalikes: endpoint({
    method: 'GET',
    path: '/api/court-lookalikes',
    summary: 'Listed courts that a new one with this name and pin may duplicate',
    access: 'adult',
    query: z.object({ name: text(80).default(''), lat: queryLat, lng: queryLng }),
    reply: z.object({ items: z.array(courtPin) }),
  }),
  get: endpoint({
    method: 'GET',
    path: '/api/courts/:id',
    summary: 'A published court, or one that I manage',
    access: 'active',
    params: idParams,
    reply: courtDetail,
  }),
  forecast: endpoint({
    method: 'GET',
    path: '/api/courts/:id/forecast',
    summary: 'The weather of a court’s next three days; no days when it is unavailable',
    access: 'active',
    params: idParams,
    reply: z.object({ days: z.array(dayWeather), credit: z.string() }),
  }),
  create: endpoint({
    method: 'POST',
    path: '/api/courts',
    summary: 'List a court, as its manager',
    access: 'adult',
    body: courtForm,
    reply: idParams,
  }),
  update: endpoint({
    method: 'PUT',
    path: '/api/courts/:id',
    summary: 'Change a court that I manage',
    access: 'adult',
    params: idParams,
    body: courtForm,
    reply: done,
  }),
  report: endpoint({
    method: 'POST',
    path: '/api/courts/:id/reports',
    summary: 'Report a court',
    access: 'active',
    params: idParams,
    body: reportForm,
    reply: done,
  }),
  uploadPhoto: endpoint({
    method: 'POST',
    path: '/api/court-photos',
    summary: 'Store a photo, to be named when a court is saved',
    access: 'adult',
    ...photoUpload,
    reply: idParams,
  }),
  photo: endpoint({
    method: 'GET',
    path: '/api/court-photos/:id',
    summary: 'A photo of a published court, or one of my own',
    access: 'public',
    params: idParams,
    query: photoQuery,
    produces: 'image/webp',
  }),
  publicPage: endpoint({
    method: 'GET',
    path: '/c/:id',
    summary: 'A published court’s page, to share',
    access: 'public',
    params: idParams,
    produces: 'text/html',
  }),
};
