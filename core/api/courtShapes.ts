/** What travels to and from the court routes. */
import { z } from 'zod';
import { COURT_STATUSES, MOST_COURT_PHOTOS, MOST_OPENING_PERIODS, SURFACES } from '../courts';
import { SKIES } from '../forecast';
import { tError } from '../language';
import { money } from '../money';
import { SPORTS } from '../profile';
import { city } from './cities';
import { contact, contactForm } from './contactDetails';
import {
  cityId,
  day,
  editVersion,
  id,
  pageQuery,
  queryCityId,
  queryFlag,
  queryNumber,
  requiredLine,
  seenVersion,
  sport,
  text,
  timeOfDay,
} from './fields';
import { reviewForm } from './reviews';
import { courtAddress, courtName, ownText, photosOf, prose, proseOrNull } from './texts';

const surface = z.enum(SURFACES, tError('Choose a surface.'));
const lat = z.number().min(-85).max(85);
const lng = z.number().min(-180).max(180);
export const queryLat = queryNumber.pipe(lat);
export const queryLng = queryNumber.pipe(lng);

const openingPeriod = z.object({
  weekdays: z.array(z.int().min(0).max(6)).min(1, tError('Choose at least one day.')).max(7),
  opens: timeOfDay,
  closes: timeOfDay,
});

const offer = z.object({ text: requiredLine(60, tError('Say what the offer is.')), lastDay: day });
export type Offer = z.infer<typeof offer>;

/** A court as a match, an invite or an event names it. */
export const courtRef = z.object({ id, name: courtName });
export type CourtRef = z.infer<typeof courtRef>;

export const courtForm = z.object({
  name: requiredLine(80, tError('Enter the court’s name.')),
  about: text(600),
  sports: z.array(sport).min(1, tError('Choose at least one sport.')).max(SPORTS.length),
  surfaces: z.array(surface).min(1, tError('Choose at least one surface.')).max(SURFACES.length),
  isCovered: z.boolean(),
  isLit: z.boolean(),
  /** The cover first. */
  photoIds: z
    .array(id)
    .max(
      MOST_COURT_PHOTOS,
      tError('A court can have at most {most} photos.', { most: MOST_COURT_PHOTOS }),
    ),
  cityId,
  pin: z.object({ lat, lng }, tError('Place the pin.')),
  address: requiredLine(160, tError('Enter the address.')),
  contact: contactForm,
  hours: z.array(openingPeriod).max(MOST_OPENING_PERIODS),
  /** For one court and one hour. */
  price: money.nullable(),
  offer: offer.nullable(),
  isPartner: z.boolean(),
  isPublished: z.boolean(),
  version: seenVersion,
});
export type CourtForm = z.output<typeof courtForm>;

export const courtPin = courtRef.extend({ pin: courtForm.shape.pin });
export type CourtPin = z.infer<typeof courtPin>;

export const courtSummary = courtPin.extend({
  address: courtAddress,
  sports: z.array(sport),
  surfaces: z.array(surface),
  isCovered: z.boolean(),
  isLit: z.boolean(),
  coverId: photosOf('court', id.nullable()),
  /** 0 without a review. */
  ratingAverage: z.number(),
  ratingCount: z.int(),
  price: money.nullable(),
  /** Null once its last day has passed. */
  offer: proseOrNull('court', offer),
  isPartner: z.boolean(),
  status: z.enum(COURT_STATUSES),
});
export type CourtSummary = z.infer<typeof courtSummary>;

export const courtDetail = courtSummary.extend({
  about: prose('court'),
  city,
  photoIds: photosOf('court', z.array(id)),
  hours: z.array(openingPeriod),
  contact: proseOrNull('court', contact),
  /** How many gave one star, two stars, and so on. */
  starCounts: z.array(z.int()),
  isMine: z.boolean(),
  version: editVersion,
  myReview: reviewForm.extend({ text: ownText }).nullable(),
});
export type CourtDetail = z.infer<typeof courtDetail>;

export const courtFilters = z.object({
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

export const courtSearch = courtFilters
  .extend({ ...pageQuery.shape, lat: queryLat.optional(), lng: queryLng.optional() })
  .refine(
    (query) => (query.lat === undefined) === (query.lng === undefined),
    tError('A position needs both a latitude and a longitude.'),
  );
export type CourtSearch = z.output<typeof courtSearch>;

export const landmark = city.pick({ id: true, name: true, lat: true, lng: true });
export type Landmark = z.infer<typeof landmark>;

export const dayWeather = z.object({
  day,
  sky: z.enum(SKIES),
  high: z.number(),
  low: z.number(),
  rainPercent: z.number().nullable(),
  rainMm: z.number().nullable(),
  windKmh: z.number().nullable(),
});
