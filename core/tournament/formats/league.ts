import { t } from '../../language';
import { groupFixtures } from '../planning/groupFixtures';
import { splitIntoGroups } from '../planning/splitIntoGroups';
import { LARGEST_GROUP } from '../rules';
import { describeGroupSize, groupName } from './letteredGroups';
import { rankByTables } from './ranking';
import type { FormatStrategy } from './strategy';

export const league: FormatStrategy = {
  name: () => t('League'),
  settings: () => ({
    groupSize: t('Group size'),
    daysPerRound: t('Days between rounds'),
    isTwiceRound: t('Everyone meets twice'),
  }),
  usual: { groupSize: LARGEST_GROUP, daysPerRound: 7 },
  describe: (settings) => [
    describeGroupSize(settings),
    settings.isTwiceRound ? t('Everyone meets twice') : t('Everyone meets once'),
  ],
  isLeague: true,
  plan(entrants, { groupSize, isTwiceRound }) {
    const groups = splitIntoGroups(entrants, groupSize);
    return { groups, fixtures: groupFixtures(groups, isTwiceRound) };
  },
  groupName,
  roundDay: (round, { daysPerRound }) => round * daysPerRound,
  rank: rankByTables,
};
