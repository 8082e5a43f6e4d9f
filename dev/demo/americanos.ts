import type { AmericanoForm } from '@core/api/americanos';
import { planNextRound } from '@core/tournament/americano';
import type { Viewer } from '@server/accounts/viewer';
import { saveChange, setAmericanoLink } from '@server/americanos/change';
import { createAmericano } from '@server/americanos/start';
import type { Context } from '@server/context';
import { subDays } from 'date-fns/subDays';
import { randomUUID } from 'node:crypto';
import { Random } from 'random';
import type { Cast } from './cast';

const FRIENDS = ['Bia', 'Caio', 'Dora', 'Edu', 'Filipa', 'Gil', 'Helena', 'Ivo'];

type Evening = Pick<AmericanoForm, 'format' | 'roundCount'> & {
  friends: number;
  /** Fewer than there are leaves it running. */
  matchesPlayed: number;
};

async function playEvening(ctx: Context, starter: Viewer, evening: Evening): Promise<void> {
  const luck = new Random(evening.format);
  const guests = FRIENDS.slice(0, evening.friends).map((name) => ({ name, userId: null }));
  const people = [{ name: starter.name, userId: starter.id }, ...guests];
  const [id, courts] = [randomUUID(), 2];
  let americano = await createAmericano(ctx, starter, {
    ...evening,
    id,
    courts,
    gameId: null,
    sport: 'padel',
    pointTotal: 24,
    players: people.map((person) => ({ ...person, id: randomUUID() })),
  });
  for (let played = 0; played < evening.matchesPlayed; played++) {
    const round = Math.floor(played / courts);
    if (round === americano.rounds.length) {
      const matches = planNextRound(americano);
      americano = await saveChange(ctx, starter, id, { kind: 'round', round, matches });
    }
    const { a, b } = americano.rounds[round].matches[played % courts];
    const entered = { round, a, b, score: luck.int(7, 18), seenScore: null };
    americano = await saveChange(ctx, starter, id, { kind: 'score', ...entered });
  }
  await setAmericanoLink(ctx, starter, id, true);
}

export async function addDemoAmericanos(ctx: Context, { player }: Cast): Promise<void> {
  const lastWeek = { ...ctx, now: subDays(ctx.now, 6) };
  await playEvening(lastWeek, player, {
    format: 'americano',
    friends: 7,
    roundCount: 7,
    matchesPlayed: 14,
  });
  await playEvening(ctx, player, {
    format: 'mexicano',
    friends: 8,
    roundCount: 9,
    matchesPlayed: 7,
  });
}
