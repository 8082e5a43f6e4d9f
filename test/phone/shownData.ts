/** For lists, pages and edit forms, a text in the server's answer that the screen has to show. */
import { firstName } from '@core/text';
import { screen } from '@testing-library/react-native';
import { get } from 'es-toolkit/compat';
import { RECORDING } from './standIn';

/** A route under /api, and the way into its answer or, in a list, into the first item that has one. */
const SHOWN: Record<string, string> = {
  '/players': 'players name',
  '/players?view=radar': 'radar name',
  '/players?view=open': 'open-matches court.name',
  '/players/:id': 'players/:id name',
  '/courts': 'courts name',
  '/courts/:id': 'courts/:id name',
  '/courts/:id/reviews': 'courts/:id/reviews author.name',
  '/courts/:id/edit': 'courts/:id name',
  '/my-courts': 'me/courts name',
  '/ranking': 'ranking player.name',
  '/profile': 'me name',
  '/profile/edit': 'me/profile name',
  '/settings': 'me email',
  '/chats': 'chats other.name',
  '/chats/:id': 'threads/:id/messages text',
  '/chats/with/:playerId': 'chats/with/:id other.name',
  '/contacts': 'contacts/:box invite.others.0.name',
  '/invites/:id': 'invites/:id court.name',
  '/schedule': 'schedule court.name',
  '/schedule/calendar': 'schedule/calendar-address url',
  '/notices': 'notices wording',
  '/contact': 'about operator.name',
  '/join/:code': 'links/:code sender.name',
  '/share/:kind/:id': 'me/links/:kind/:id code',
  '/matches/:id': 'matches/:id opponents.0.name',
  '/matches/:id/edit': 'matches/:id opponents.0.name',
  '/history': 'matches opponents.0.name',
  '/americanos/:id': 'americanos/:id players.1.person.name',
  '/americanos/:id/players': 'americanos/:id players.1.person.name',
  '/tournaments': 'tournaments name',
  '/tournaments/mine': 'me/tournaments name',
  '/tournaments/:id': 'tournaments/:id name',
  '/tournaments/:id/edit': 'tournaments/:id name',
  '/tournaments/:id/guests': 'tournaments/:id/guests listedAs.name',
  '/tournaments/:id/entrants': 'tournaments/:id entries.0.name',
  '/club/card': 'me name',
  '/club/perks': 'courts name',
  '/club/events': 'club/events title',
  '/club/events/:id': 'club/events/:id title',
  '/club/travel': 'club/trips city.name',
  '/club/travel/:id': 'club/trips/:id/members name',
  '/club/career': 'club/career rival.player.name',
  '/club/pulse': 'club/pulse courts.0.name',
  '/club/channel': 'threads/:id/messages text',
  '/club/groups': 'club/my-groups name',
  '/club/groups/:id': 'threads/:id/messages text',
  '/club/groups/:id/about': 'club/groups/:id about',
  '/club/groups/:id/edit': 'club/groups/:id name',
  '/guardian': 'guardian children.0.name',
  '/guardian/children/:id': 'guardian/children/:id/schedule others.0.name',
  '/guardian/children/:id/delete': 'guardian/children/:id name',
  '/guardian/children/:id/chats/:threadId': 'guardian/children/:id/chats/:threadId text',
  '/operator/reports': 'operator/reports accused.name',
  '/operator/reports/:id': 'operator/reports/:id accused.name',
  '/operator/appeals': 'operator/appeals text',
  '/operator/court-claims': 'operator/court-claims court.name',
  '/operator/accounts/:id': 'operator/accounts/:id name',
  '/operator/log': 'operator/actions text',
  '/operator/perks': 'operator/club/perks offer',
  '/operator/perks/:id': 'operator/club/perks/:id offer',
  '/operator/events': 'operator/club/events title',
  '/operator/events/:id': 'operator/club/events/:id title',
  '/operator/events/:id/edit': 'operator/club/events/:id title',
  '/operator/grants': 'operator/club/grants name',
};

/** What the screen in view should show and doesn't; null if nothing is missing. */
export function missingData(pattern: string, login: string): string | null {
  if (!SHOWN[pattern]) return null;
  const [route, way] = SHOWN[pattern].split(' ');
  const { data } = RECORDING[login].answers[`/api/${route}`];
  const value = (data.items ?? [data]).map((item) => get(item, way)).find(Boolean);
  if (!value) return `The demo has no ${way} in ${route}`;
  // Players who share a match may go by their first names, and the app rewrites a notice's gaps and score.
  const [text] = (/others|opponents/.test(way) ? firstName(value) : value)
    .split(/\{\w+\}|\d+-\d+/)
    .map((part) => part.trim())
    .sort((a, b) => b.length - a.length);
  const found = [
    ...screen.queryAllByText(text, { exact: false }),
    ...screen.queryAllByDisplayValue(text),
  ];
  return found.length > 0 ? null : text;
}
