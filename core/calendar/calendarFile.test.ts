import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calendarFile } from './calendarFile';

const now = new Date('2027-06-01T09:30:15.250Z');
const plan = {
  id: 'one',
  version: 3,
  title: 'Padel doubles with Marta; Rui',
  place: 'Jamor Courts, Lisbon',
  note: 'Bring balls\rEND:VEVENT\r\nBEGIN:VEVENT',
  start: new Date('2027-07-01T18:00+01:00'),
  end: new Date('2027-07-01T20:00+01:00'),
  timeZone: 'Europe/Lisbon',
};

test('a calendar file holds the instant in UTC, and typed text stays text', () => {
  expect(calendarFile([plan], now).split(/[\r\n]+/)).toEqual(
    expect.arrayContaining([
      'UID:one@letcord',
      'SEQUENCE:3',
      'DTSTAMP:20270601T093015Z',
      'DTSTART:20270701T170000Z',
      'DTEND:20270701T190000Z',
      'SUMMARY:Padel doubles with Marta\\; Rui',
      'LOCATION:Jamor Courts\\, Lisbon',
      'DESCRIPTION:Bring balls\\nEND:VEVENT\\nBEGIN:VEVENT',
    ]),
  );
});

test('any title is folded into lines of at most 75 bytes, and reads back whole', () => {
  const titles = fc.string({
    unit: fc.constantFrom(...'an ,;\\\nê€🎾'),
    minLength: 1,
    maxLength: 200,
    size: 'max',
  });
  fc.assert(
    fc.property(titles, (title) => {
      const sent = new TextEncoder().encode(calendarFile([{ ...plan, title }], now));
      const file = new TextDecoder().decode(sent);
      for (const line of file.split('\r\n'))
        expect(new TextEncoder().encode(line).length).toBeLessThanOrEqual(75);
      const [, written] = file.replaceAll('\r\n ', '').match(/^SUMMARY:(.*)/m)!;
      expect(written.replace(/\\(.)/g, (_, next) => (next === 'n' ? '\n' : next))).toBe(title);
    }),
    { seed: 1 },
  );
});
