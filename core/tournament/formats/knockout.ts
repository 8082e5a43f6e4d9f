import { t } from '../../language';
import { entrantSource } from '../draw';
import { consolationFixtures } from '../planning/consolationFixtures';
import { knockoutFixtures } from '../planning/knockoutFixtures';
import { placeInBracket } from '../planning/placeInBracket';
import { groupName } from './letteredGroups';
import { rankByFinal } from './ranking';
import type { FormatStrategy } from './strategy';

export const knockout: FormatStrategy = {
  name: () => t('Knockout'),
  settings: () => ({
    hasThirdPlace: t('Third-place match'),
    hasConsolation: t('Consolation draw for first-match losers'),
  }),
  usual: {},
  describe: ({ hasThirdPlace, hasConsolation }) => [
    hasThirdPlace && t('Third-place match'),
    hasConsolation && t('Consolation draw'),
  ],
  isLeague: false,
  plan(entrants, { hasThirdPlace, hasConsolation }) {
    const main = knockoutFixtures(placeInBracket(entrants.map(entrantSource)), 0, hasThirdPlace);
    // Among four, the third-place match is the consolation.
    const isNeeded = hasConsolation && entrants.length >= (hasThirdPlace ? 5 : 4);
    return { groups: [], fixtures: isNeeded ? [...main, ...consolationFixtures(main)] : main };
  },
  groupName,
  rank: rankByFinal,
};
