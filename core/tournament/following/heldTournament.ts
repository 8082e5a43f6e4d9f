/** What an app holds of an event, and the two ways in which it keeps up: updates and single results. */
import type { ResultFrame } from '../../api/resultFrame';
import type { TournamentUpdate } from '../../api/tournamentUpdates';
import type { PackedResult } from './packedResult';

/** Every part, and every result. It stays packed, so that the largest event fits the offline store. */
export type HeldTournament = Required<TournamentUpdate>;

function withResults(held: PackedResult[], newer: PackedResult[]): PackedResult[] {
  if (newer.length === 0) return held;
  const replaced = new Set(newer.map((result) => result[0]));
  return held.filter((result) => !replaced.has(result[0])).concat(newer);
}

/** Asks only for what has changed, and gives back `held` itself if nothing has. */
export async function catchUp(
  held: HeldTournament | undefined,
  ask: (query: { since?: string }) => Promise<TournamentUpdate>,
): Promise<HeldTournament> {
  if (!held) return (await ask({})) as HeldTournament;
  const update = await ask({ since: held.cursor });
  if (update.cursor === held.cursor && update.resultCount === held.resultCount) return held;
  const results = withResults(update.drawId === held.drawId ? held.results : [], update.results);
  // They differ only if the server has lost results, as when its database was restored.
  const isWhole = results.reduce((sum, result) => sum + result[1], 0) === update.resultCount;
  return isWhole ? { ...held, ...update, results } : catchUp(undefined, ask);
}

/** Null unless the frame is the very next change or an old one: the holder must then catch up. */
export function withResultFrame(
  held: HeldTournament,
  { drawId, resultCount, result }: ResultFrame,
): HeldTournament | null {
  if (drawId !== held.drawId || resultCount > held.resultCount + 1) return null;
  if (resultCount <= held.resultCount) return held;
  return { ...held, resultCount, results: withResults(held.results, [result]) };
}
