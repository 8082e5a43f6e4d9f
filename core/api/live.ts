/** What the server pushes to a user's open apps. */
export type LiveEvent =
  /** Something that the user can see has changed: the app reloads what is on screen. */
  | { type: 'changed' }
  /** Some of the user's sign-ins ended: each socket checks its own, and closes if it is gone. */
  | { type: 'sessions-ended' };
