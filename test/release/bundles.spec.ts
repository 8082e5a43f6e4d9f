import { expect, test } from '@playwright/test';
import { spawnSync } from 'node:child_process';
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

const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;
const BYTECODE_MAGIC = 'c61fbc03c103191f';

for (const system of ['ios', 'android']) {
  test(`the ${system} bundle compiles to Hermes bytecode`, () => {
    test.skip(process.platform === 'linux' && process.arch !== 'x64', 'No compiler for Arm Linux');
    test.slow();
    const folder = `dist/phones/_expo/static/js/${system}`;
    const [bundle] = readdirSync(folder);
    const bytecode = `dist/phones/${system}.hbc`;
    const flags = ['-emit-binary', '-O', '-w', '-out', bytecode];
    const { status, stderr } = spawnSync(HERMESC, [...flags, join(folder, bundle)]);
    expect(status, String(stderr)).toBe(0);
    expect(readFileSync(bytecode).toString('hex', 0, 8)).toBe(BYTECODE_MAGIC);
  });
}

test('the Android bundle asks for no module that only iOS links', () => {
  const asksFor = (system: string) => {
    const script = textIn(`dist/phones/_expo/static/js/${system}`, /\.js$/);
    return ['ExpoWidgets', 'ExpoUI'].filter((name) => new RegExp(`['"]${name}['"]`).test(script));
  };
  expect(asksFor('ios')).toEqual(['ExpoWidgets', 'ExpoUI']);
  expect(asksFor('android')).toEqual([]);
});
