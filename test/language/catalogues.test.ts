import { parse, TYPE } from '@formatjs/icu-messageformat-parser';
import { difference, isEqual, uniq } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { readCatalogues } from '../../scripts/language/catalogues';
import { findMessages } from '../../scripts/language/findMessages';

const everyPart = (parts) =>
  parts.flatMap((part) => [
    part,
    ...Object.values<any>(part.options ?? {}).flatMap(({ value }) => everyPart(value)),
  ]);
const partsOf = (message: string) => everyPart(parse(message, { ignoreTag: true }));

const valueNamesOf = (message: string) =>
  uniq(
    partsOf(message)
      .filter(({ type }) => type !== TYPE.literal && type !== TYPE.pound)
      .map(({ value }) => value),
  ).sort();

const choicesOf = (message: string) =>
  uniq(
    partsOf(message).flatMap(({ type, options }) =>
      type === TYPE.select ? Object.keys(options) : [],
    ),
  ).sort();

test('every text is written out, and is given the values that it names', () => {
  const faulty = ['core', 'src', 'server']
    .flatMap(findMessages)
    .filter(
      ({ message, valueNames }) =>
        !message || (valueNames && !isEqual(valueNames.sort(), valueNamesOf(message))),
    );
  expect(faulty).toEqual([]);
});

describe.each(readCatalogues())('$path', ({ messages, translations }) => {
  test('translates every text', () => {
    expect(messages.filter((message) => !translations[message])).toEqual([]);
  });

  test('holds nothing unused', () => {
    expect(difference(Object.keys(translations), messages)).toEqual([]);
  });

  test('keeps each text’s values and choices', () => {
    const changed = Object.entries(translations).filter(
      ([message, translation]) =>
        translation &&
        [valueNamesOf, choicesOf].some((of) => !isEqual(of(message), of(translation))),
    );
    expect(changed).toEqual([]);
  });
});
