/** An event's text as one reader may have it, for a page, a sheet or a refusal. */
import { courtLabel, formerUser } from '@core/api/texts';
import { namedEntry, tournament } from '@core/api/tournamentShapes';
import { pick } from 'es-toolkit';
import { z } from 'zod';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { limitText, pageReader, type Reader } from '../visibility/text/limitText';
import { notesOf } from './access';
import { nameEntry } from './naming';
import type { StoredEvent } from './stored';

const eventText = tournament.pick({
  id: true,
  name: true,
  categoryName: true,
  fullName: true,
  categories: true,
  venue: true,
  about: true,
});
const textWithCourts = eventText.extend({ courts: z.array(courtLabel()) });
const namedEntries = z.array(namedEntry);

export interface ReadableEvent extends StoredEvent {
  nameOf: (entryId: string) => string;
}

const readerOf = (viewer: Viewer | null, { pool, country }: StoredEvent): Reader =>
  viewer ?? pageReader(null, pool, country);

/** Entrants are named as for the viewer, and as for the public without one. */
export async function readableNames(
  ctx: Context,
  viewer: Viewer | null,
  event: StoredEvent,
  reader: Reader = readerOf(viewer, event),
): Promise<ReadableEvent['nameOf']> {
  const named = event.entries.map((entry) => nameEntry(viewer, event, entry));
  const entries = await limitText(ctx, reader, namedEntries, named);
  const names = new Map(entries.map(({ id, name }) => [id, name]));
  return (entryId) => names.get(entryId) ?? formerUser();
}

export async function withReadableText(
  ctx: Context,
  viewer: Viewer | null,
  event: StoredEvent,
  reader: Reader = readerOf(viewer, event),
): Promise<ReadableEvent> {
  const { courts, ...text } = await limitText(ctx, reader, textWithCourts, {
    ...pick(event, eventText.keyof().options),
    about: notesOf(event),
    courts: event.fixtures.map(({ court }) => court),
  });
  return {
    ...event,
    ...text,
    fixtures: event.fixtures.map((fixture, at) => ({ ...fixture, court: courts[at] })),
    nameOf: await readableNames(ctx, viewer, event, reader),
  };
}
