/** Entering, correcting and undoing a fixture's result. */
import { notFound, Refusal } from '@core/api/errors';
import { requireScore } from '@core/api/scores';
import type { ResultForm } from '@core/api/tournamentDraws';
import { dayIn } from '@core/time';
import {
  changeSince,
  likelyDay,
  recordResult,
  undoResult,
  viewDraw,
  type FixtureView,
  type Result,
} from '@core/tournament';
import { isEqual } from 'es-toolkit';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { lockVisible, organises, requireOrganiser } from '../access';
import { requireLiveDraw } from '../phases';
import { saveProgress } from '../lifecycle';
import { withReadableText } from '../readText';
import { accountIdsOf, type StoredEvent } from '../stored';
import { fixtures } from '../tables';
import type { FixtureAddress } from './schedule';
import { sendToPlayers } from './sendToPlayers';

function toResult(
  { setFormat }: StoredEvent,
  { seen: { a, b }, result }: ResultForm,
): Result | null {
  if (result === null) return null;
  return { a, b, score: result === 'neither' ? null : requireScore(result, setFormat) };
}

function playsIn(viewer: Viewer, event: StoredEvent, { a, b }: FixtureView): boolean {
  const sides = event.entries.filter(({ id }) => id === a.id || id === b.id);
  return accountIdsOf(sides).includes(viewer.id);
}

export async function setResult(
  ctx: Context,
  viewer: Viewer,
  { id, no }: FixtureAddress,
  form: ResultForm,
): Promise<void> {
  const event = await lockVisible(ctx, viewer, id);
  const draw = requireLiveDraw(event);
  const { nameOf } = await withReadableText(ctx, viewer, event);
  const fixture = viewDraw(draw, nameOf).fixtures[no];
  if (!fixture) throw notFound('match');
  if (!event.playersEnterResults || !playsIn(viewer, event, fixture))
    requireOrganiser(viewer, event);

  const result = toResult(event, form);
  const playedOn = result && (form.playedOn ?? likelyDay(fixture, event, ctx.now));
  if (isEqual(result, draw.results[no]) && playedOn === fixture.playedOn) return;
  const unseen = changeSince(form.seen, fixture);
  if (unseen) throw new Refusal('conflict', unseen);
  if (!organises(viewer, event) && (draw.results[no] || result?.score?.ending !== 'completed')) {
    throw new Refusal(
      'forbidden',
      'Ask the organiser for a correction, a retirement or a walkover.',
    );
  }
  if (playedOn && playedOn > dayIn(event.timeZone, ctx.now)) {
    throw new Refusal('invalid', 'This date is in the future.', 'playedOn');
  }

  const changed = result
    ? recordResult(draw, no, result.score, nameOf)
    : undoResult(draw, no, nameOf);
  if (!changed.ok) throw new Refusal('conflict', changed.reason);
  const entered = { result, playedOn, version: fixture.version + 1 };
  const [saved] = await ctx.db
    .insert(fixtures)
    .values({ tournamentId: id, no, ...entered })
    .onConflictDoUpdate({ target: [fixtures.tournamentId, fixtures.no], set: entered })
    .returning();
  await sendToPlayers(ctx, viewer, event, saved, fixture.playedOn);
  await saveProgress(ctx, event, changed.draw);
}
