import type { Draw } from '../draw';
import { drawRulesOf, formatOf, type DrawRules } from '../formats';

/** The fixtures that an event starts with, for entrants in seed order. */
export function makeDraw(entrants: string[], rules: DrawRules): Draw {
  const { groups, fixtures } = formatOf(rules).plan(entrants, rules);
  const results = fixtures.map(() => null);
  return { rules: drawRulesOf(rules), entrants, groups, fixtures, results, withdrawn: [] };
}
