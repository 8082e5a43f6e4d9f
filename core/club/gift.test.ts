import { addDays, addMonths } from 'date-fns';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { placeGift } from './gift';

const at = (day) => new Date(`2027-${day}T12:00Z`);
const span = (from, until) => ({ from: at(from), until: at(until) });
const JUNE = span('06-01', '07-01');

test.each([
  ['runs on while nothing is paid', undefined, '06-10', JUNE],
  ['waits behind paid time', '06-01', '05-10', JUNE],
  ['moves behind a renewal', '07-01', '05-31', span('07-01', '07-31')],
  ['loses nothing to a renewal that is heard of late', '07-01', '06-04', span('07-01', '07-31')],
  ['keeps its rest when a plan is bought halfway', '07-21', '06-21', span('07-21', '07-31')],
  ['starts at once after a refund', '05-01', '05-10', span('05-10', '06-09')],
  ['stays over once it is used up', '09-01', '08-01', JUNE],
])('a gift %s', (_, paidUntil, today, expected) => {
  const paid = paidUntil && { plan: 'monthly', expiresAt: at(paidUntil) };
  expect(placeGift(JUNE, paid, at(today))).toEqual(expected);
});

test('any run of renewals, heard of early or late, leaves the whole gift', () => {
  const delays = fc.array(fc.integer({ min: -1, max: 20 }), { minLength: 1, maxLength: 24 });
  fc.assert(
    fc.property(delays, (daysLate) => {
      let gift = JUNE;
      for (const days of daysLate) {
        const paid = { plan: 'monthly', expiresAt: addMonths(gift.from, 1) };
        gift = placeGift(gift, paid, addDays(gift.from, days));
        expect(gift.from).toEqual(paid.expiresAt);
      }
      expect(gift.until - gift.from).toBe(JUNE.until - JUNE.from);
    }),
    { seed: 7 },
  );
});
