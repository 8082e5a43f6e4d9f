import { expect, test } from 'vitest';
import { underPseudonym } from './pseudonym';

const will = { id: '4f2a0000', name: 'Will Sá', email: 'w.sa+1@example.org', phone: null };
const HIDDEN = '[#4F2A]';

test.each([
  ['the whole name in any case', will, 'I am WILL  sá.', `I am ${HIDDEN}.`],
  ['a part of the name', will, 'Ask for Mr Sá, or Will', `Ask for Mr ${HIDDEN}, or ${HIDDEN}`],
  ['the e-mail', will, 'Write to W.Sa+1@example.org!', `Write to ${HIDDEN}!`],
  ['no plain word that looks like it', will, 'Willow will find you', 'Willow will find you'],
  [
    'the phone number however it is typed',
    { ...will, email: null, phone: '+351912345678' },
    'Call 912 345 678 or +351912345678, not 912345679',
    `Call ${HIDDEN} or ${HIDDEN}, not 912345679`,
  ],
  [
    'a name in a script without spaces',
    { ...will, name: '田中' },
    '私は田中です',
    `私は${HIDDEN}です`,
  ],
  ['a name that reads as a pattern', { ...will, name: '(a+ [' }, 'hi (a+ [', `hi ${HIDDEN}`],
])('hides %s', (_, user, text, hidden) => {
  expect(underPseudonym(text, user)).toBe(hidden);
});
