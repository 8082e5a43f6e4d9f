import { users } from '@server/accounts/tables';
import { contextOf, inTransaction, type Runtime } from '@server/context';
import { measureStaleLevels } from '@server/matches/strengths';
import { addDemoAmericanos } from './americanos';
import { addDemoBoxes } from './boxes';
import { addCast } from './cast';
import { rewindChance } from './chance';
import { addDemoChat } from './chat';
import { addDemoClub } from './club';
import { addDemoCourts } from './courts';
import { addDemoInvites } from './invites';
import { addDemoLinks } from './links';
import { addDemoMatches } from './matches';
import { addDemoMirror } from './mirror';
import { addDemoOrderOfPlay } from './orderOfPlay';
import { addDemoSchedule } from './schedule';
import { addDemoTournaments } from './tournaments';
import { addDemoWeeklyGame } from './weeklyGame';
import { addDemoYouth } from './youth';

const STEPS = [
  addDemoCourts,
  addDemoMatches,
  addDemoInvites,
  addDemoLinks,
  addDemoWeeklyGame,
  addDemoChat,
  addDemoTournaments,
  addDemoBoxes,
  addDemoOrderOfPlay,
  addDemoAmericanos,
  addDemoSchedule,
  addDemoMirror,
  addDemoClub,
  addDemoYouth,
];

/** Fills an empty database with Lisbon, all at once or not at all. */
export function loadDemoCity(runtime: Runtime): Promise<void> {
  return inTransaction(contextOf(runtime), async (ctx) => {
    if ((await ctx.db.$count(users)) > 0) return;
    rewindChance();
    const cast = await addCast(ctx);
    for (const step of STEPS) await step(ctx, cast);
    await measureStaleLevels(ctx);
  });
}
