/** What the home-screen widget says, now and at each later change, with no app to ask. */
import type { Invite } from '@core/api/invites';
import { placeName } from '@core/calendar';
import { plannedLink } from '@core/invites';
import { t, translatedTable } from '@core/language';
import { contestName } from '@core/ranking';
import { widgetTimeline } from '@core/schedule';
import { dayIn } from '@core/time';
import { LINK_PREFIX } from '@/navigation/openPath';
import { formatDay, formatTime } from '../format';
import { formatOtherPlayers } from '../invites/words';

/** As the build's settings name it. */
export const WIDGET_NAME = 'NextMatch';

export interface WidgetCard {
  label: string;
  headline: string;
  company: string;
  place: string;
  link: string;
}

export interface TimedCard {
  /** In milliseconds since 1970. */
  from: number;
  card: WidgetCard;
}

export const NO_MATCH: WidgetCard = translatedTable(() => ({
  label: 'Letcord',
  headline: t('widget::No match'),
  company: t('widget::in the next 24 hours'),
  place: t('widget::Find a partner'),
  link: `${LINK_PREFIX}players`,
}));

// A date, not "Tomorrow", which would still be showing after midnight.
function cardOf(match: Invite): WidgetCard {
  const { startsAt, city } = match;
  return {
    label: formatDay(dayIn(city.timeZone, startsAt)),
    headline: formatTime(startsAt, city.timeZone),
    company: formatOtherPlayers(match),
    place: placeName(match) || `${contestName(match)} · ${city.name}`,
    link: LINK_PREFIX + plannedLink(match).slice(1),
  };
}

export function cardsFor(schedule: Invite[], now: Date): TimedCard[] {
  return widgetTimeline(schedule, now).map(({ from, match }) => ({
    from: +from,
    card: match ? cardOf(match) : NO_MATCH,
  }));
}
