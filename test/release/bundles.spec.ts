import { expect, test } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DEMO_PASSWORD } from '../../dev/demo/logins';

/** Words that only the test logins and stand-ins hold. */
const DEV_WORDS = [DEMO_PASSWORD, 'letcord.test', 'Test store', 'Test watch'];

const textIn = (folder: string, ending: RegExp) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => ending.test(name))
    .map((name) => readFileSync(join(folder, name), 'utf8'))
    .join('\n');

const devWordsIn = (text: string) => DEV_WORDS.filter((word) => text.includes(word));

test('the words that give a stand-in away are still its words', () => {
  expect(devWordsIn(textIn('dev', /\.tsx?$/))).toEqual(DEV_WORDS);
});

for (const bundle of [
  'server',
  'web',
  'phones/_expo/static/js/ios',
  'phones/_expo/static/js/android',
]) {
  test(`dist/${bundle} holds no stand-in or test login`, () => {
    const script = textIn(join('dist', bundle), /\.js$/);
    expect(script.includes('Sign in to continue.')).toBe(true);
    expect(devWordsIn(script)).toEqual([]);
  });
}

test('the native projects have the widget, the lock screen and the camera', () => {
  const android = textIn('android/app/src/main', /AndroidManifest\.xml$/);
  for (const part of ['NextMatch', 'permission.CAMERA', 'permission.RECORD_AUDIO'])
    expect(android).toContain(part);
  const ios = textIn('ios', /Info\.plist$|NextMatch\.swift$/);
  for (const part of ['NextMatch', 'NSSupportsLiveActivities', 'The court mirror watches'])
    expect(ios).toContain(part);
});
