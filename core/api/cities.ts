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

export const citiesApi = {
  search: endpoint({
    method: 'GET',
    path: '/api/cities',
    summary: 'Find cities by name, optionally followed by a region or country',
    access: 'public',
    query: z.object({ name: text(100).default('') }),
    reply: z.object({ items: z.array(city) }),
  }),
  nearest: endpoint({
    method: 'GET',
    path: '/api/cities/nearest',
    summary: 'Suggest the city for a position',
    access: 'public',
    query: z.object({ lat: queryNumber.min(-90).max(90), lng: queryNumber.min(-180).max(180) }),
    reply: city,
  }),
};
