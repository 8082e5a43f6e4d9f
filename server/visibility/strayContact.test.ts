import { expect, test } from 'vitest';
import { refuseStrayContact } from './strayContact';

test.each([
  ['PT', 'Book on 912 345 678'],
  ['PT', 'WhatsApp +44 7911 123456'],
  ['US', 'Call (213) 373-4253.'],
  ['AQ', 'Write to desk@example.org'],
])('in %s, "%s" is refused', (country, about) => {
  expect(() => refuseStrayContact({ name: 'Jamor', about }, country)).toThrow(
    expect.objectContaining({ field: 'about' }),
  );
});

test.each([
  ['PT', 'Avenida de Brasília 210, 1300-501 Lisboa'],
  ['US', '1200 N Rexford Dr, Beverly Hills, CA 90210-1234'],
  ['DE', 'Ostra-Ufer 2, 01067 Dresden. Open 08-22, from 01.05.2027'],
  ['BR', 'Av. Paulista, 1578 - 01310-200'],
  ['GB', 'Doubles @ 18.30, season 2026-2027, £12 an hour'],
])('in %s, "%s" passes', (country, about) => {
  expect(() => refuseStrayContact({ about }, country)).not.toThrow();
});
