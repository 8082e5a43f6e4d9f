/** What an app lacks of an event. Its cursor says what it holds, so the server keeps nothing about it. */
import type { Tournament } from '@core/api/tournamentShapes';
import {
  tournamentParts,
  type TournamentParts,
  type TournamentUpdate,
} from '@core/api/tournamentUpdates';
import { oncePerObject } from '@core/oncePerObject';
import { entrantNumbers, packPlan } from '@core/tournament/following/packedPlan';
import { packResult } from '@core/tournament/following/packedResult';
import { createHash } from 'node:crypto';
import type { Viewer } from '../accounts/viewer';
import { compiled } from '../compiled';
import type { Context } from '../context';
import { limitText } from '../visibility/text/limitText';
import { showTournament } from './present';
import { lastChangeOf, resultCountOf, type StoredEvent } from './stored';

const packedPlanOf = oncePerObject(packPlan);
const packedResultOf = oncePerObject(packResult);

function partsOf({ entries, draw, ...details }: Tournament): TournamentParts {
  const { withdrawn = [], keptPlace, roundDays = [], bookings: all = [] } = draw ?? {};
  const bookings = all
    .filter((row) => row.court || row.startsAt || row.plannedOn || row.isStruckOut)
    .map(({ no, court, startsAt, isAgreed, plannedOn, bookingVersion, isStruckOut }) => {
      return { no, court, startsAt, isAgreed, plannedOn, bookingVersion, isStruckOut };
    });
  return {
    id: details.id,
    details: compiled(tournamentParts.shape.details).parse(details) as TournamentParts['details'],
    entries,
    schedule: { withdrawn, keptPlace, roundDays, bookings },
  };
}

const hashOf = (part: unknown): string =>
  createHash('sha256').update(JSON.stringify(part)).digest('base64url').slice(0, 16);

function resultsSince({ plan, fixtures }: StoredEvent, changeNo: number): number[][] {
  if (!plan) return [];
  const numberOf = entrantNumbers(plan);
  return fixtures
    .filter((fixture) => fixture.version > 0 && fixture.changeNo > changeNo)
    .map((fixture) => packedResultOf(fixture, numberOf));
}

export async function showUpdate(
  ctx: Context,
  viewer: Viewer,
  event: StoredEvent,
  since: string = '',
): Promise<TournamentUpdate> {
  const { id, drawId, plan } = event;
  const whole = partsOf(await showTournament(ctx, viewer, event));
  // Hashed as this reader gets them, so that a new block or language counts as a change.
  const parts = await limitText(ctx, viewer, tournamentParts, whole);
  const [details, entries, schedule] = [parts.details, parts.entries, parts.schedule].map(hashOf);
  const [heldDrawId, heldChangeNo, ...held] = since.split('.');
  const holdsDraw = heldDrawId === drawId;
  return {
    id,
    drawId,
    cursor: [drawId, lastChangeOf(event), details, entries, schedule].join('.'),
    ...(!held.includes(details) && { details: parts.details }),
    ...(!held.includes(entries) && { entries: parts.entries }),
    ...(!held.includes(schedule) && { schedule: parts.schedule }),
    ...(!holdsDraw && { plan: plan && packedPlanOf(plan) }),
    resultCount: resultCountOf(event),
    results: resultsSince(event, (holdsDraw && Number(heldChangeNo)) || 0),
  };
}
