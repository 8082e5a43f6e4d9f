import fc from 'fast-check';
import { expect, test } from 'vitest';
import { maskContacts } from './maskContacts';

test.each([
  ['PT', 'Court 2, message me on 912 345 678', 'Court 2, message me on •••'],
  ['PT', 'Jamor +351 21 414 60 41', 'Jamor •••'],
  ['PT', 'Jamor ９１２３４５６７８', 'Jamor •••'],
  ['PT', 'Jamor 9.1.2.3.4.5.6.7.8', 'Jamor •••'],
  ['PT', 'Court 912 row 345 seat 678', 'Court ••• row ••• seat •••'],
  ['PT', 'Rua Nova, 91 - 2345-678 Porto', 'Rua Nova, ••• Porto'],
  ['BR', 'Arena (11) 98765-4321', 'Arena •••'],
  ['US', 'Open (415) 555-0132', 'Open •••'],
  ['PT', 'DM @coach', 'DM •••'],
  ['PT', 'Open coach_rui', 'Open •••'],
  ['PT', 'Open, insta: coachrui', 'Open, •••'],
  ['PT', 'Open, coachrui on Snapchat', 'Open, •••'],
  ['PT', 'Write to rui@example.org now', 'Write to ••• now'],
  ['PT', 'Write to rui (at) example (dot) org', 'Write to •••'],
  ['PT', 'Write to rui @ example.org', 'Write to •••'],
  ['PT', 'Join https://chat.example/abc', 'Join •••'],
  ['PT', 'Join t.me/coach', 'Join •••'],
  ['PT', 'Join (discord.gg/abc)', 'Join •••'],
  ['PT', 'See COACH.PT', 'See •••'],
  ['PT', 'See coach dot com', 'See •••'],
  ['PT', 'See coach\u200d.\u200dcom', 'See •••'],
])('in %s, “%s” reads “%s”', (country, text, masked) => {
  expect(maskContacts(text, country)).toBe(masked);
});

test.each([
  ['PT', 'Rua de Cedofeita, 22 - 4050-174 Porto'],
  ['PT', 'R. 25 de Abril 123, 2.º Esq, 1495-751 Cruz Quebrada'],
  ['BR', 'Av. Brasil, 113 - 01431-000'],
  ['BR', 'Av.Paulista 1578, 01310-200 São Paulo'],
  ['DE', 'Saison 01.04.2027 - 30.09.2027'],
  ['DE', 'TC 1899 e.V., Waldmeisterstr. 10-20, 14193 Berlin'],
  ['US', '1200 Main St. Suite 4, San Francisco, CA 94110-1234'],
  ['US', '21250 Stevens Creek Blvd, Cupertino, CA 95014'],
  ['ES', 'C/ Mayor 12, 28013 Madrid'],
  ['GB', 'U16 League 2026/2027 @ St. John’s, Court #3'],
  ['PT', 'Torneio Instalações Igreja Nova'],
  ['IT', 'Via Dottor Rossi 4'],
])('in %s, “%s” stays whole', (country, text) => {
  expect(maskContacts(text, country)).toBe(text);
});

test('no way of spacing a mobile number leaves its digits', () => {
  const gap = fc.constantFrom('', '', ' ', '-', '.', ' - ', ', ', '/', ' x ', '*');
  fc.assert(
    fc.property(
      fc.integer({ min: 910_000_000, max: 919_999_999 }),
      fc.array(gap, { minLength: 9, maxLength: 9 }),
      (number, gaps) => {
        const spaced = [...String(number)].map((digit, at) => digit + gaps[at]).join('');
        expect(maskContacts(`Club ${spaced}`, 'PT').replace(/\D/g, '').length).toBeLessThan(3);
      },
    ),
    { seed: 14, numRuns: 500 },
  );
});
