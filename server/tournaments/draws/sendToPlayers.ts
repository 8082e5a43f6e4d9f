import type { Day } from '@core/time';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { recordFixtureResult, withdrawFixtureResult } from '../../matches/fixtureResults';
import { accountIdsOf, type StoredEvent } from '../stored';
import type { fixtures } from '../tables';

/** Null if the entry has a guest. */
function accountHoldersOf(event: StoredEvent, entryId: string | undefined): string[] | null {
  const entry = event.entries.find(({ id }) => id === entryId);
  return entry?.players.every(({ account }) => account) ? accountIdsOf([entry]) : null;
}

/** Keeps the players' match in step with a fixture: a completed result between account holders is one. */
export async function sendToPlayers(
  ctx: Context,
  enteredBy: Viewer,
  event: StoredEvent,
  { id: fixtureId, result, playedOn }: typeof fixtures.$inferSelect,
  earlierDay: Day | null,
): Promise<void> {
  const [a, b] = [accountHoldersOf(event, result?.a), accountHoldersOf(event, result?.b)];
  const score = result?.score;
  const isMatch = a && b && playedOn && score?.ending === 'completed';
  if (earlierDay && (!isMatch || earlierDay !== playedOn))
    await withdrawFixtureResult(ctx, fixtureId);
  if (!isMatch) return;
  await recordFixtureResult(ctx, {
    fixtureId,
    event: { name: event.name, link: `/tournaments/${event.id}` },
    enteredById: enteredBy.id,
    cityId: event.cityId,
    pool: event.pool,
    sport: event.sport,
    courtId: event.courtId,
    format: event.setFormat,
    sides: { a, b },
    playedOn,
    score,
  });
}
