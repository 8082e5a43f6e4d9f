/** Every format. A new one is a strategy in this folder, and a line here. */
import { mapValues, pick } from 'es-toolkit/object';
import { translatedTable } from '../../language';
import { boxes } from './boxes';
import { groups } from './groups';
import { knockout } from './knockout';
import { league } from './league';
import type { FormatSettings, FormatStrategy } from './strategy';

export { groupName } from './letteredGroups';
export type { FormatSettings } from './strategy';

const STRATEGIES = { groups, knockout, league, boxes };

export type Format = keyof typeof STRATEGIES;
export const FORMATS = Object.keys(STRATEGIES) as Format[];
export const FORMAT_NAMES: Record<Format, string> = translatedTable(() =>
  mapValues(STRATEGIES, ({ name }) => name()),
);
export const LEAGUE_FORMATS = FORMATS.filter((format) => STRATEGIES[format].isLeague);

export const formatOf = ({ format }: { format: Format }): FormatStrategy => STRATEGIES[format];

export const addsRounds = (rules: { format: Format }): boolean => Boolean(formatOf(rules).reseed);

export interface DrawRules extends FormatSettings {
  format: Format;
}

export const USUAL_RULES: DrawRules = {
  format: 'groups',
  groupSize: 4,
  advancing: 2,
  promoted: 2,
  daysPerRound: 7,
  isTwiceRound: false,
  hasThirdPlace: false,
  hasConsolation: false,
};

const DRAW_RULES = Object.keys(USUAL_RULES) as (keyof DrawRules)[];

/** Settings that can't change while there is a draw. */
export const FIXED_BY_DRAW = [...DRAW_RULES, 'setFormat', 'seeding'] as const;

/** An event's draw rules, without its other settings. */
export const drawRulesOf = (event: DrawRules): DrawRules => pick(event, DRAW_RULES);

/** What choosing a format changes. */
export function usualRulesOf(format: Format): Partial<DrawRules> {
  return { ...STRATEGIES[format].usual, format };
}
