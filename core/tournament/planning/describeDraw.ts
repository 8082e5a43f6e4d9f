import { groupBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { listAll, t } from '../../language';
import { makeDraw } from './makeDraw';
import { addsRounds, type DrawRules } from '../formats';

export interface DrawOutline {
  groupSizes: number[];
  groupFixtures: number;
  groupRounds: number;
  /** How many play the knockout; 0 when there is none. */
  qualifiers: number;
  byes: number;
  knockoutMatches: number;
  /** At most: it depends on who loses after a bye. */
  consolationMatches: number;
}

export function outlineDraw(entrantCount: number, rules: DrawRules): DrawOutline {
  const { groups, fixtures } = makeDraw(range(entrantCount).map(String), rules);
  const inGroups = fixtures.filter(({ stage }) => stage === 'group');
  const lines = fixtures
    .filter(({ stage, round }) => stage === 'knockout' && round === 0)
    .flatMap(({ a, b }) => [a, b]);
  const byes = lines.filter(({ kind }) => kind === 'bye').length;
  const consolation = fixtures.filter(({ stage }) => stage === 'consolation');
  return {
    groupSizes: groups.map(({ length }) => length),
    groupFixtures: inGroups.length,
    groupRounds: (inGroups.at(-1)?.round ?? -1) + 1,
    qualifiers: lines.length - byes,
    byes,
    knockoutMatches: fixtures.length - inGroups.length - consolation.length - byes,
    consolationMatches: consolation.filter(({ b }) => b.kind !== 'bye').length,
  };
}

function countSizes(groupSizes: number[]): { count: number; size: number }[] {
  return Object.values(groupBy(groupSizes, Number))
    .reverse()
    .map((sizes) => ({ count: sizes.length, size: sizes[0] }));
}

function describeGroups({ groupSizes, groupFixtures, groupRounds }: DrawOutline): string {
  const groups = countSizes(groupSizes).map((alike) =>
    t('{count, plural, one {# group} other {# groups}} of {size}', alike),
  );
  return t(
    '{groups}: {matches, plural, one {# match} other {# matches}} in {rounds, plural, one {# round} other {# rounds}}.',
    { groups: listAll(groups), matches: groupFixtures, rounds: groupRounds },
  );
}

function describeBoxes({ groupSizes, groupFixtures }: DrawOutline): string {
  const boxes = countSizes(groupSizes).map((alike) =>
    t('{count, plural, one {# box} other {# boxes}} of {size}', alike),
  );
  return t('{boxes}, by strength: {matches, plural, one {# match} other {# matches}} a round.', {
    boxes: listAll(boxes),
    matches: groupFixtures,
  });
}

function describeKnockout({ groupSizes, qualifiers, byes, knockoutMatches }: DrawOutline): string {
  const counts = { qualifiers, byes, matches: knockoutMatches };
  if (groupSizes.length > 0) {
    return byes > 0
      ? t(
          '{qualifiers} qualify for a knockout, with {byes, plural, one {# bye} other {# byes}}: {matches, plural, one {# match} other {# matches}}.',
          counts,
        )
      : t(
          '{qualifiers} qualify for a knockout: {matches, plural, one {# match} other {# matches}}.',
          counts,
        );
  }
  return byes > 0
    ? t(
        'A knockout of {qualifiers}, with {byes, plural, one {# bye} other {# byes}}: {matches, plural, one {# match} other {# matches}}.',
        counts,
      )
    : t('A knockout of {qualifiers}: {matches, plural, one {# match} other {# matches}}.', counts);
}

/** What the draw will be, a sentence for each stage. */
export function describeDraw(entrantCount: number, rules: DrawRules): string[] {
  const outline = outlineDraw(entrantCount, rules);
  if (addsRounds(rules)) return [describeBoxes(outline)];
  const sentences = [];
  if (outline.groupSizes.length > 0) sentences.push(describeGroups(outline));
  if (outline.qualifiers > 0) sentences.push(describeKnockout(outline));
  if (outline.consolationMatches > 0) {
    sentences.push(
      t('A consolation draw of up to {matches, plural, one {# match} other {# matches}}.', {
        matches: outline.consolationMatches,
      }),
    );
  }
  return sentences;
}
