/** The app's identifier in both stores. */
export const APP_ID = 'app.letcord';

export const APP_SCHEME = 'letcord';

/**
 * The web addresses that open the installed app, by their first part. The public pages and the
 * legal texts are left to the browser. They are listed because Android can't say "all except".
 */
export const APP_LINK_PATHS = [
  '/account',
  '/americanos',
  '/blocked',
  '/chats',
  '/club',
  '/contacts',
  '/courts',
  '/guardian',
  '/history',
  '/invite',
  '/invites',
  '/join',
  '/log',
  '/matches',
  '/mirror',
  '/my-courts',
  '/notices',
  '/open-matches',
  '/operator',
  '/players',
  '/profile',
  '/ranking',
  '/schedule',
  '/scoreboard',
  '/settings',
  '/share',
  '/sign-in',
  '/sign-up',
  '/tournaments',
];
