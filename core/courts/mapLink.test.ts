import { expect, test } from 'vitest';
import { readMapLink } from './mapLink';

test.each([
  'https://www.google.com/maps/place/Jamor/@38.1,-9.9,17z/data=!4m6!8m2!3d38.75!4d-9.25!16s',
  'Jamor 100% https://www.google.com/maps/@38.75,-9.25,15z',
  'https://www.google.com/maps/search/?api=1&query=38.75%2C-9.25',
  'https://www.google.com/maps/search/38.75,+-9.25',
  'https://maps.apple.com/?sll=38.1,-9.9&ll=38.75,-9.25&q=Jamor',
  'https://maps.apple.com/place?coordinate=38.75,-9.25',
  'https://www.openstreetmap.org/?mlat=38.75&mlon=-9.25#map=17/38.1/-9.9',
  'https://www.openstreetmap.org/#map=17/38.75/-9.25',
  'https://www.bing.com/maps?cp=38.75%7E-9.25',
  'geo:38.75,-9.25',
  ' (38.75, -9.25) ',
  '38,75, -9,25',
  '38°45\'00.0"N 9°15\'00.0"W',
  '38.75° N, 9.25° W',
])('%s', (pasted) => expect(readMapLink(pasted)).toEqual({ lat: 38.75, lng: -9.25 }));

test.each(['https://maps.app.goo.gl/Xy12', 'Rua do Ouro 12, 3', '138.75, -9.25', ''])(
  '“%s” holds no position',
  (pasted) => expect(readMapLink(pasted)).toBeNull(),
);
