/** An event's text as one reader may have it, for a page, a sheet or a refusal. */
import { courtLabel, formerUser } from '@core/api/texts';
import { namedEntry, tournament } from '@core/api/tournamentShapes';
import { z } from 'zod';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { limitText, pageReader, type Reader } from '../visibility/text/limitText';
import { notesOf } from './access';
import { nameEntry } from './naming';
import type { StoredEvent } from './stored';

const eventText = tournament
  .pick({
    id: true,
    name: true,
    categoryName: true,
    fullName: true,
    categories: true,
    venue: true,
    about: true,
  })
  .extend({
    entries: z.array(namedEntry),
    courts: z.array(courtLabel()),
  });

export interface ReadableEvent extends StoredEvent {
  nameOf: (entryId: string) => string;
}

/** Entrants are named as for the viewer, and as for the public without one. */
export async function withReadableText(
  ctx: Context,
  viewer: Viewer | null,
  event: StoredEvent,
  reader: Reader = viewer ?? pageReader(null, event.pool, event.country),
): Promise<ReadableEvent> {
  const { entries, courts, ...text } = await limitText(ctx, reader, eventText, {
    ...event,
    about: notesOf(event),
    courts: event.fixtures.map(({ court }) => court),
    entries: event.entries.map((entry) => nameEntry(viewer, event, entry)),
  });
  const names = new Map(entries.map(({ id, name }) => [id, name]));
  return {
    ...event,
    ...text,
    fixtures: event.fixtures.map((fixture, at) => ({ ...fixture, court: courts[at] })),
    nameOf: (entryId) => names.get(entryId) ?? formerUser(),
  };
}
