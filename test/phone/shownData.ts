/** For lists, pages and edit forms, a text in the server's answer that the screen has to show. */
import { screen } from '@testing-library/react-native';
import { get } from 'es-toolkit/compat';
import { RECORDING } from './standIn';

/** A route under /api, and the way into its answer. */
const SHOWN: Record<string, string> = {
  '/players': 'players items.0.name',
  '/players?view=radar': 'radar items.0.name',
  '/players?view=open': 'open-matches items.0.others.0.name',
  '/players/:id': 'players/:id name',
  '/courts': 'courts items.0.name',
  '/courts/:id': 'courts/:id name',
  '/courts/:id/reviews': 'courts/:id/reviews items.0.author.name',
  '/courts/:id/edit': 'courts/:id name',
  '/my-courts': 'me/courts items.0.name',
  '/ranking': 'ranking items.0.player.name',
  '/profile': 'me name',
  '/profile/edit': 'me/profile name',
  '/settings': 'me email',
  '/chats': 'chats items.0.other.name',
  '/chats/:id': 'threads/:id/messages items.0.text',
  '/chats/with/:playerId': 'chats/with/:id other.name',
  '/contacts': 'contacts/:box items.0.invite.others.0.name',
  '/invites/:id': 'invites/:id others.0.name',
  '/schedule': 'schedule items.0.others.0.name',
  '/schedule/calendar': 'schedule/calendar-address url',
  '/notices': 'notices items.0.wording',
  '/contact': 'about operator.name',
  '/join/:code': 'links/:code sender.name',
  '/share/:kind/:id': 'me/links/:kind/:id code',
  '/matches/:id': 'matches/:id opponents.0.name',
  '/matches/:id/edit': 'matches/:id opponents.0.name',
  '/history': 'matches items.0.opponents.0.name',
  '/mirror/sessions/:id': 'mirror/sessions/:id counts.forehand',
  '/americanos/:id': 'americanos/:id players.1.person.name',
  '/americanos/:id/players': 'americanos/:id players.1.person.name',
  '/tournaments': 'tournaments items.0.name',
  '/tournaments/mine': 'me/tournaments items.0.name',
  '/tournaments/:id': 'tournaments/:id name',
  '/tournaments/:id/edit': 'tournaments/:id name',
  '/tournaments/:id/guests': 'tournaments/:id/guests items.0.listedAs.name',
  '/tournaments/:id/entrants': 'tournaments/:id entries.0.name',
  '/tournaments/:id/draw': 'tournaments/:id entries.0.name',
  '/club/card': 'me name',
  '/club/perks': 'courts items.0.name',
  '/club/events': 'club/events items.0.title',
  '/club/events/:id': 'club/events/:id title',
  '/club/travel': 'club/trips items.0.city.name',
  '/club/travel/:id': 'club/trips/:id/members items.0.name',
  '/club/health': 'club/health link.storeName',
  '/club/career': 'club/career rival.player.name',
  '/club/pulse': 'club/pulse courts.0.name',
  '/club/channel': 'threads/:id/messages items.0.text',
  '/club/groups': 'club/my-groups items.0.name',
  '/club/groups/:id': 'threads/:id/messages items.0.text',
  '/club/groups/:id/about': 'club/groups/:id about',
  '/club/groups/:id/edit': 'club/groups/:id name',
  '/guardian': 'guardian children.0.name',
  '/guardian/children/:id': 'guardian/children/:id name',
  '/guardian/children/:id/delete': 'guardian/children/:id name',
  '/guardian/children/:id/chats/:threadId': 'guardian/children/:id/chats/:threadId items.0.text',
  '/operator/reports': 'operator/reports items.0.accused.name',
  '/operator/reports/:id': 'operator/reports/:id accused.name',
  '/operator/appeals': 'operator/appeals items.0.text',
  '/operator/court-claims': 'operator/court-claims items.0.court.name',
  '/operator/accounts/:id': 'operator/accounts/:id name',
  '/operator/log': 'operator/actions items.0.text',
  '/operator/perks': 'operator/club/perks items.0.offer',
  '/operator/perks/:id': 'operator/club/perks/:id offer',
  '/operator/events': 'operator/club/events items.0.title',
  '/operator/events/:id': 'operator/club/events/:id title',
  '/operator/events/:id/edit': 'operator/club/events/:id title',
  '/operator/grants': 'operator/club/grants items.0.name',
};

/** What the screen in view should show and doesn't; null if nothing is missing. */
export function missingData(pattern: string, login: string): string | null {
  if (!SHOWN[pattern]) return null;
  const [route, way] = SHOWN[pattern].split(' ');
  const value = get(RECORDING[login].answers[`/api/${route}`]?.data, way);
  if (!value) return `The demo has no ${way} in ${route}`;
  // A notice's wording has gaps that the app fills.
  const [text] = String(value)
    .split(/\{\w+\}/)
    .map((part) => part.trim())
    .sort((a, b) => b.length - a.length);
  const found = [
    ...screen.queryAllByText(text, { exact: false }),
    ...screen.queryAllByDisplayValue(text),
  ];
  return found.length > 0 ? null : text;
}
