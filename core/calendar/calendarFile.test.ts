import { expect, test } from 'vitest';
import { calendarFile } from './calendarFile';

test('a calendar file holds the instant in UTC, and typed text stays text', async () => {
  const file = await calendarFile([
    {
      id: 'one',
      version: 3,
      title: 'Padel doubles with Marta; Rui',
      place: 'Jamor Courts, Lisbon',
      note: 'Bring balls\rEND:VEVENT\r\nBEGIN:VEVENT',
      start: new Date('2027-07-01T18:00+01:00'),
      end: new Date('2027-07-01T20:00+01:00'),
    },
  ]);
  expect(file.split(/[\r\n]+/)).toEqual(
    expect.arrayContaining([
      'UID:one@letcord',
      'SEQUENCE:3',
      'DTSTART:20270701T170000Z',
      'DTEND:20270701T190000Z',
      'SUMMARY:Padel doubles with Marta\\; Rui',
      'LOCATION:Jamor Courts\\, Lisbon',
      'DESCRIPTION:Bring balls\\nEND:VEVENT\\nBEGIN:VEVENT',
    ]),
  );
});
