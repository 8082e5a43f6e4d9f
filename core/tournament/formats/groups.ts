import { t } from '../../language';
import { groupFixtures } from '../planning/groupFixtures';
import { knockoutFixtures } from '../planning/knockoutFixtures';
import { placeQualifiers } from '../planning/placeQualifiers';
import { splitIntoGroups } from '../planning/splitIntoGroups';
import { describeGroupSize, groupName } from './letteredGroups';
import { rankByFinal, rankByTables } from './ranking';
import type { FormatStrategy } from './strategy';

export const groups: FormatStrategy = {
  name: () => t('Groups + knockout'),
  settings: () => ({
    groupSize: t('Group size'),
    advancing: t('Through from each'),
    hasThirdPlace: t('Third-place match'),
  }),
  usual: { groupSize: 4 },
  describe: (settings) => [
    describeGroupSize(settings),
    t('Top {count} through', { count: settings.advancing }),
    settings.hasThirdPlace && t('Third-place match'),
  ],
  isLeague: false,
  plan(entrants, { groupSize, advancing, hasThirdPlace }) {
    const split = splitIntoGroups(entrants, groupSize);
    const inGroups = groupFixtures(split, false);
    const lines = placeQualifiers(split, advancing);
    const bracket = knockoutFixtures(lines, inGroups.length, hasThirdPlace);
    return { groups: split, fixtures: [...inGroups, ...bracket] };
  },
  groupName,
  // One group that sends one through leaves nobody to play a final.
  rank: (draw, progress) =>
    (draw.fixtures.at(-1)?.stage === 'group' ? rankByTables : rankByFinal)(draw, progress),
};
