import { z } from 'zod';
import { endpoint } from './endpoint';
import { cityId, queryNumber, text } from './fields';
import { appText } from './texts';

export const city = z.object({
  id: cityId,
  name: appText,
  region: appText,
  /** ISO 3166 code. */
  country: appText,
  countryName: appText,
  timeZone: appText,
  lat: z.number(),
  lng: z.number(),
});
export type City = z.infer<typeof city>;

/** A place of the list, with the metro area that it is part of. */
const town = city.extend({ cityId, cityName: appText });
export type Town = z.infer<typeof town>;

export const townRef = city.pick({ id: true, name: true });
export type TownRef = z.infer<typeof townRef>;

export const citiesApi = {
  search: endpoint({
    method: 'GET',
    path: '/api/cities',
    summary: 'Find towns by name, optionally followed by a region or country',
    access: 'public',
    topics: [],
    query: z.object({ name: text(100).default('') }),
    reply: z.object({ items: z.array(town) }),
  }),
  nearest: endpoint({
    method: 'GET',
    path: '/api/cities/nearest',
    summary: 'Suggest the town for a position',
    access: 'public',
    topics: [],
    query: z.object({ lat: queryNumber.min(-90).max(90), lng: queryNumber.min(-180).max(180) }),
    reply: town,
  }),
};
