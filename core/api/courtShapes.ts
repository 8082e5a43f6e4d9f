/** What travels to and from the court routes. */
import { z } from 'zod';
import {
  COURT_STATUSES,
  LONGEST_COURT_ADDRESS,
  LONGEST_COURT_NAME,
  MOST_COURT_PHOTOS,
  MOST_OPENING_PERIODS,
  SURFACES,
  WIDEST_MAP_METRES,
} from '../courts';
import { SKIES } from '../forecast';
import { tError } from '../language';
import { money } from '../money';
import { SPORTS } from '../profile';
import { city, townRef } from './cities';
import { contact, contactForm } from './contactDetails';
import {
  cityId,
  courtRef,
  day,
  editVersion,
  id,
  line,
  pageQuery,
  queryCityId,
  queryFlag,
  queryNumber,
  requiredLine,
  seenVersion,
  sport,
  text,
  timeOfDay,
  webAddress,
} from './fields';
import { reviewForm } from './reviews';
import { appText, courtAddress, ownText, photosOf, prose, proseOrNull } from './texts';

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
export const courtForm = z.object({
  name: requiredLine(LONGEST_COURT_NAME, tError('Enter the court’s name.')),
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
  pin: z.object({ lat, lng }, tError('Give the court’s position.')),
  address: requiredLine(LONGEST_COURT_ADDRESS, tError('Enter the address.')),
  contact: contactForm,
  /** Where to book online. Left out, it stays as it is. */
  bookingUrl: webAddress.optional(),
  hours: z.array(openingPeriod).max(MOST_OPENING_PERIODS),
  /** For one court and one hour. */
  price: money.nullable(),
  offer: offer.nullable(),
  isPartner: z.boolean(),
  isPublished: z.boolean(),
  version: seenVersion,
});
export type CourtForm = z.output<typeof courtForm>;

/** What any adult can say of a court that has no manager. */
export const publicCourtForm = courtForm
  .pick({
    name: true,
    sports: true,
    isCovered: true,
    isLit: true,
    cityId: true,
    pin: true,
    version: true,
  })
  .extend({
    surfaces: z.array(surface).max(SURFACES.length),
    address: line(LONGEST_COURT_ADDRESS),
  });
export type PublicCourtForm = z.output<typeof publicCourtForm>;

export const courtPin = courtRef.extend({ pin: courtForm.shape.pin });
export type CourtPin = z.infer<typeof courtPin>;

/** On a crowded map, a court's pin also stands for `others` around it. */
export const mapPin = courtPin.extend({ others: z.int().optional() });
export type MapPin = z.infer<typeof mapPin>;

export const courtSummary = courtPin.extend({
  address: courtAddress,
  town: townRef,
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
  bookingUrl: prose('court'),
  /** The source of an imported court; else empty. */
  credit: appText,
  /** How many gave one star, two stars, and so on. */
  starCounts: z.array(z.int()),
  hasManager: z.boolean(),
  /** I manage it. */
  isMine: z.boolean(),
  /** I can correct it, until it has a manager. */
  isAddedByMe: z.boolean(),
  isClaimedByMe: z.boolean(),
  /** Agreed matches, for its manager alone. */
  plannedMatches: z.object({ recent: z.int(), coming: z.int() }).nullable(),
  version: editVersion,
  myReview: reviewForm.extend({ text: ownText }).nullable(),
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
  onlyMyTown: queryFlag.optional(),
});
export type CourtFilters = z.output<typeof courtFilters>;

export const courtSearch = courtFilters
  .extend({ ...pageQuery.shape, lat: queryLat.optional(), lng: queryLng.optional() })
  .refine(
    (query) => (query.lat === undefined) === (query.lng === undefined),
    tError('A position needs both a latitude and a longitude.'),
  );
export type CourtSearch = z.output<typeof courtSearch>;

/** With a square, given by its middle and the metres to its edge, the city is ignored. */
export const pinSearch = courtFilters
  .extend({
    lat: queryLat.optional(),
    lng: queryLng.optional(),
    metres: queryNumber.pipe(z.number().positive().max(WIDEST_MAP_METRES)).optional(),
  })
  .refine(
    (query) => [query.lat, query.lng].every((part) => (part === undefined) === !query.metres),
    tError('Give lat, lng and metres together.'),
  );
export type PinSearch = z.output<typeof pinSearch>;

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
