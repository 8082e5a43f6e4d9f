import { expect, test } from 'vitest';
import { noticeText } from '.';

test.each(['Marta', '{when}', '$& $1'])('the name %s is put in as it is', (name) => {
  const notice = {
    wording: '{name} invited you on {when}.',
    actor: { name },
    when: { at: '2027-03-10T18:00:00Z', timeZone: 'Asia/Tokyo' },
  };
  expect(noticeText(notice, (_, timeZone) => timeZone)).toBe(`${name} invited you on Asia/Tokyo.`);
});
