import { Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { SPORT_NAMES } from '@core/profile';
import { dayIn } from '@core/time';
import { kindOfEvent, whyClosed } from '@core/tournament';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { writeDays } from '../../http/pageDates';
import { isPaused, loadVisible } from '../../tournaments/access';
import { audiencesOf } from '../../tournaments/audience';
import { readCategories } from '../../tournaments/categories/read';
import { askToJoin } from '../../tournaments/entries/join';
import { accountIdsOf, type StoredEvent } from '../../tournaments/stored';
import type { LoadTarget, Target } from './target';

export async function loadShareable(
  ctx: Context,
  sender: Viewer,
  id: string,
): Promise<StoredEvent> {
  const event = await loadVisible(ctx, sender, id);
  if (isPaused(event)) throw new Refusal('conflict', t('This event isn’t taking requests.'));
  if (event.pool === 'youth') throw new Refusal('forbidden', t('A youth event has no links.'));
  return event;
}

export function showEvent(event: StoredEvent, needsChoice: boolean = false): Target['shown'] {
  const { id, name, venue, sport, town } = event;
  return {
    sport,
    cityName: town.name,
    what: event.categories.length > 1 ? SPORT_NAMES[sport] : kindOfEvent(event),
    when: writeDays(event.startDay, event.endDay),
    event: { id, name, venue, needsChoice },
  };
}

export const eventTarget: LoadTarget = async (ctx, sender, { subjectId }, reader) => {
  const { eventId } = await loadVisible(ctx, sender, subjectId);
  const event = await loadShareable(ctx, sender, eventId);
  if (event.status === 'draft') throw new Refusal('conflict', t('This event isn’t published yet.'));
  const isEarly =
    reader?.id !== sender.id &&
    !audiencesOf(reader ?? { isMember: false }).includes(event.audience);
  const today = dayIn(event.timeZone, ctx.now);
  const hasRoom = (await readCategories(ctx, event)).some(
    (category) => !whyClosed(category, today),
  );
  const whyNoRoom = hasRoom ? null : whyClosed(event, today);
  return {
    opensId: event.id,
    subjectId: event.id,
    memberIds: [event.organiserId, ...accountIdsOf(event.entries)],
    fellowIds: [event.organiserId],
    closedReason: isEarly ? t('This event isn’t open to everyone yet.') : whyNoRoom,
    shown: isEarly
      ? { sport: event.sport, what: kindOfEvent(event) }
      : showEvent(event, event.discipline === 'doubles' || event.categories.length > 1),
    accept: (viewer) => askToJoin(ctx, viewer, event.id, {}),
  };
};
