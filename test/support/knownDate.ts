/**
 * Runs before each Vitest file: `Date` starts at the same instant and runs on from there, so no test
 * meets a midnight, a weekend or a change of clocks by chance. PostgreSQL keeps the real time, which
 * the server asks it for only in the job queue.
 */
import { vi } from 'vitest';

const RealDate = Date.prototype.constructor as DateConstructor;
const origin = RealDate.parse('2027-01-06T15:30:00Z') - performance.now();
const now = () => Math.floor(origin + performance.now());

vi.stubGlobal(
  'Date',
  new Proxy(RealDate, {
    construct: (Real, values, Subclass) =>
      Reflect.construct(Real, values.length > 0 ? values : [now()], Subclass),
    get: (Real, key) => (key === 'now' ? now : Reflect.get(Real, key)),
  }),
);
