/** The kinds of thing that a read shows and a write changes. The app reloads where the two meet. */
export type Topic =
  /** What every read depends on: who the user is, whom they may see, and names that show everywhere. */
  | 'everything'
  /** The user's own settings. */
  | 'account'
  | 'americanos'
  /** Chats between two, and a game's. */
  | 'chat'
  /** Members' events, perks, trips and fees. */
  | 'club'
  /** Connections, and requests for them. */
  | 'contacts'
  | 'courts'
  /** The Club's groups and channels. */
  | 'groups'
  | 'guardians'
  | 'health'
  /** Planned matches: invites, open matches and weekly games. */
  | 'invites'
  | 'links'
  /** Results, with the rankings and levels that follow from them. */
  | 'matches'
  | 'mirror'
  | 'moderation'
  /** Also whether anything else is marked as new. */
  | 'notices'
  | 'tournaments';

export type Topics = readonly Topic[];

export const EVERYTHING: Topics = ['everything'];

export function isOutdatedBy(changed: Topics, shown: Topics): boolean {
  return changed.some((topic) => topic === 'everything' || shown.includes(topic));
}
