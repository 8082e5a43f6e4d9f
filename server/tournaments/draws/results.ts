/** Entering, correcting and undoing a fixture's result. */
import { notFound, Refusal } from '@core/api/errors';
import { requireScore } from '@core/api/scores';
import type { ResultForm } from '@core/api/tournamentDraws';
import { t } from '@core/language';
import { playerIdsOf } from '@core/matches';
import {
  changeSince,
  fixtureViewer,
  likelyDay,
  recordResult,
  undoResult,
  type FixtureView,
  type Result,
} from '@core/tournament';
import { and, eq } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { lockPlayers } from '../../matches/lockPlayers';
import { ifVisible, loadVisible, organises, requireOrganiser } from '../access';
import { refreshScreens } from '../announce';
import { lockFixtures } from '../lock';
import { requireLiveDraw } from '../phases';
import { saveProgress } from '../lifecycle';
import { readableNames } from '../readText';
import { accountIdsOf, type StoredEvent } from '../stored';
import { fixtures } from '../tables';
import type { FixtureAddress } from './schedule';
import { lineUpBetween, sendToPlayers } from './sendToPlayers';
import { tellOfResult } from './tellOfResult';
import { whyNotThatDay } from './whyNotThatDay';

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

/** An organiser who saves a result as it stands sends it again, if it was disputed or expired. */
async function sendAgain(
  ctx: Context,
  organiser: Viewer,
  event: StoredEvent,
  no: number,
  form: ResultForm,
): Promise<void> {
  const [saved] = await ctx.db
    .select()
    .from(fixtures)
    .where(and(eq(fixtures.tournamentId, event.id), eq(fixtures.no, no)));
  await sendToPlayers(ctx, organiser, event, saved, form);
  refreshScreens(ctx, event);
}

export async function setResult(
  ctx: Context,
  viewer: Viewer,
  { id, no }: FixtureAddress,
  form: ResultForm,
): Promise<void> {
  await lockPlayers(ctx, playerIdsOf(lineUpBetween(await loadVisible(ctx, viewer, id), form.seen)));
  const event = await ifVisible(ctx, viewer, await lockFixtures(ctx, id));
  const draw = requireLiveDraw(event);
  if (!draw.fixtures[no]) throw notFound('match');
  const nameOf = await readableNames(ctx, viewer, event);
  const fixture = fixtureViewer(draw, nameOf)(no);
  if (!event.playersEnterResults || !playsIn(viewer, event, fixture))
    requireOrganiser(viewer, event);

  const result = toResult(event, form);
  const playedOn = result && (form.playedOn ?? likelyDay(fixture, event, ctx.now));
  const unseen = changeSince(form.seen, fixture);
  if (isEqual(result, draw.results[no]) && playedOn === fixture.playedOn) {
    if (result && !unseen && organises(viewer, event))
      await sendAgain(ctx, viewer, event, no, form);
    return;
  }
  if (unseen) throw new Refusal('conflict', unseen);
  if (!organises(viewer, event) && (draw.results[no] || result?.score?.ending !== 'completed')) {
    throw new Refusal(
      'forbidden',
      t('Ask the organiser for a correction, a retirement or a walkover.'),
    );
  }
  if (!organises(viewer, event) && fixture.state === 'lapsed')
    throw new Refusal(
      'forbidden',
      t('This round is closed. Ask the organiser to enter the result.'),
    );
  const wrongDay = playedOn && (await whyNotThatDay(ctx, playedOn, fixture, event));
  if (wrongDay) throw new Refusal('invalid', wrongDay, 'playedOn');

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
  const day = await sendToPlayers(ctx, viewer, event, saved, form);
  tellOfResult(ctx, event, changed.draw, { ...saved, playedOn: day });
  // A struck-out match may have given way to a new one, which a frame doesn't say.
  if (fixture.isStruckOut) refreshScreens(ctx, event);
  await saveProgress(ctx, event, changed.draw, { by: viewer });
}
