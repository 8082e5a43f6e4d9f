/** What migrations change on purpose. Any other released row must still be there, value for value. */
import { omit } from 'es-toolkit';

type Row = Record<string, any>;

/** For a table whose rows are now kept elsewhere, or among new ones: a query that finds them. */
export const MOVED: Record<string, string> = {
  rank_tallies: 'select * from rank_tallies where season = 0',
};

/** What a released row of a table becomes, given all the released tables. */
export const REWRITTEN: Record<string, (row: Row, released: Record<string, Row[]>) => Row> = {
  // A code that is sent again by another process joins the first.
  challenges: ({ code_hash, ...challenge }) => ({
    ...challenge,
    code_hashes: code_hash ? [code_hash] : [],
  }),

  // The user's health link has the same id.
  health_days: (day) => omit(day, ['consent_id']),

  // A repeat is found by comparing matches, and a match is in the city of its court or its plan.
  // Levels are measured from the scores, and no longer moved match by match.
  matches(match, { courts }) {
    const court = match.fixture_id ? undefined : courts.find(({ id }) => id === match.court_id);
    return { ...omit(match, ['identity', 'strength_shifts']), city_id: (court ?? match).city_id };
  },

  // Bands follow the account's own day of review.
  rank_entries: (entry) => omit(entry, ['band_ends_at']),

  // Sentences became kinds and values, which test/server/notices/released.test.ts reads back.
  notices: (notice) => omit(notice, ['wording']),
  operator_actions: (action) => omit(action, ['wording']),
};

/** Addresses that a user may no longer read. */
export const CLOSED_READS: Record<string, RegExp> = {
  // To a youth, adults look as if they did not exist.
  tiago: /^\/r\//,
};
