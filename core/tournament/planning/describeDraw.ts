import { groupBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { counted } from '../../text';
import { makeDraw } from './makeDraw';
import type { DrawRules } from '../rules';

export interface DrawOutline {
  groupSizes: number[];
  groupFixtures: number;
  groupRounds: number;
  /** How many play the knockout; 0 when there is none. */
  qualifiers: number;
  byes: number;
  knockoutMatches: number;
}

export function outlineDraw(entrantCount: number, rules: DrawRules): DrawOutline {
  const { groups, fixtures } = makeDraw(range(entrantCount).map(String), rules);
  const inGroups = fixtures.filter(({ stage }) => stage === 'group');
  const lines = fixtures
    .filter(({ stage, round }) => stage === 'knockout' && round === 0)
    .flatMap(({ a, b }) => [a, b]);
  const byes = lines.filter(({ kind }) => kind === 'bye').length;
  return {
    groupSizes: groups.map(({ length }) => length),
    groupFixtures: inGroups.length,
    groupRounds: (inGroups.at(-1)?.round ?? -1) + 1,
    qualifiers: lines.length - byes,
    byes,
    knockoutMatches: fixtures.length - inGroups.length - byes,
  };
}

const matches = (count: number): string => counted(count, 'match', 'matches');

/** What the draw will be, a sentence for each stage. */
export function describeDraw(entrantCount: number, rules: DrawRules): string[] {
  const outline = outlineDraw(entrantCount, rules);
  const { groupSizes, qualifiers, byes } = outline;
  const sentences = [];
  if (groupSizes.length > 0) {
    const groups = Object.values(groupBy(groupSizes, Number))
      .reverse()
      .map((sizes) => `${counted(sizes.length, 'group')} of ${sizes[0]}`)
      .join(' and ');
    const rounds = counted(outline.groupRounds, 'round');
    sentences.push(`${groups}: ${matches(outline.groupFixtures)} in ${rounds}.`);
  }
  if (qualifiers > 0) {
    const who =
      groupSizes.length > 0
        ? `${qualifiers} qualify for a knockout`
        : `A knockout of ${qualifiers}`;
    const resting = byes > 0 ? `, with ${counted(byes, 'bye')}` : '';
    sentences.push(`${who}${resting}: ${matches(outline.knockoutMatches)}.`);
  }
  return sentences;
}
