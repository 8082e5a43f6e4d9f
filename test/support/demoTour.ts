/** Turns the pattern of any screen or route into an address in the demo city, and says who opens it. */
import type { Endpoint } from '@core/api/endpoint';
import { openSession } from '@server/accounts/sessions';
import { AREAS } from '@server/areas';
import type { Context } from '@server/context';
import { signSeat } from '@server/notices/answerLink';
import { signUserId } from '@server/unsubscribe/link';
import { sql } from 'drizzle-orm';
import { readdirSync, readFileSync } from 'node:fs';
import { z } from 'zod';
import { LISBON } from '../../dev/demo/addPerson';
import { DEMO_LOGINS } from '../../dev/demo/logins';

export type Login = keyof typeof DEMO_LOGINS;

const OPENERS: [RegExp, Login][] = [
  [/operator/, 'operator'],
  [/guardian/, 'guardian'],
  [/club|card/, 'member'],
  [/open-matches\/:id/, 'organiser'],
  [/courts\/:id\/edit|my-courts|me\/courts|tournaments\/(mine|:id\/)/, 'organiser'],
];

export const loginFor = (pattern: string): Login =>
  OPENERS.find(([opens]) => opens.test(pattern))?.[1] ?? 'player';

/** The first of these that a pattern matches picks its thing; `me` is whoever opens it, and `now` the server's time. */
const THINGS: [RegExp, string][] = [
  [/(share|links)\/:kind/, "'profile' as kind, id from users where id = me"],
  [
    /(\/j|join|links)\/:code/,
    'code from links order by subject_id in (select invite_id from seats where user_id = me)',
  ],
  [
    /children.*chats\//,
    'user_id, thread_id from thread_members join users on id = user_id where guardian_id = me order by last_number desc',
  ],
  [/children\//, 'id from users where guardian_id = me order by created_at'],
  [/portraits/, 'photo_id from users where id = me and photo_id is not null'],
  [/accounts.*photo/, 'owner_id from photos join users on photo_id = photos.id'],
  [
    /players\/|with\/|accounts\//,
    'other_id from thread_members where user_id = me and other_id is not null union all select accused_id from reports',
  ],
  [
    /court-photos\//,
    'photo_id from court_photos join courts on id = court_id order by rating_count desc',
  ],
  [/(courts|\/c)\//, 'id from courts order by manager_id = me desc nulls last, rating_count desc'],
  [
    /\/t\//,
    'public_slug from tournaments order by public_slug is null, organiser_id = me desc, entrant_count desc',
  ],
  [/\/a\//, 'public_slug from americanos where public_slug is not null order by started_at'],
  [/americanos\//, 'id from americanos where starter_id = me order by started_at desc'],
  [/next-round/, "id from tournaments where format = 'boxes' order by organiser_id = me desc"],
  [
    /tournaments.*(edit|entrants|guests|import|draw|seeds)/,
    "id from tournaments where status = 'open' order by organiser_id = me desc, entrant_count desc",
  ],
  [
    /tournaments\//,
    "id from tournaments where status = 'running' order by organiser_id = me desc, entrant_count desc",
  ],
  [/open-matches\//, 'id from invites where host_id = me and is_group and starts_at > now'],
  [
    /matches\/:id\/edit/,
    "id from matches where reporter_id = me and status <> 'confirmed' order by created_at desc",
  ],
  [
    /matches\/|log\//,
    'match_id from match_players where user_id = me and has_won order by played_on desc',
  ],
  [
    /invites\//,
    'invite_id from seats where user_id = me and starts_at > now order by invite_id in (select id from invites where host_id = me and is_group) desc, starts_at',
  ],
  [
    /chats\/|threads\//,
    'thread_id from thread_members where user_id = me and other_id is not null order by last_number desc',
  ],
  [/asked-date/, "invite_id from seats where user_id = me and answer = 'asked'"],
  [/calendars\//, 'secret from calendar_addresses where user_id = me'],
  [/sessions\//, 'id from mirror_sessions where user_id = me'],
  [/card\//, 'card_code from memberships where user_id = me'],
  [/perks\//, 'id from brand_perks'],
  [
    /events\//,
    'club_events.id from club_events join users using (city_id) where users.id = me and starts_at > now order by starts_at',
  ],
  [/travel\/|trips\//, 'id from trips where user_id = me'],
  [/groups\//, 'id from club_groups order by host_id = me desc'],
  [/reports\//, 'id from reports where closed_at is null'],
];

const FIXED_VALUES: Record<string, unknown> = {
  sport: 'tennis',
  discipline: 'singles',
  cityId: LISBON,
  box: 'received',
  no: 1,
  lat: 38.72,
  lng: -9.14,
};

async function idsFor(ctx: Context, pattern: string, userId: string): Promise<string[]> {
  if (pattern.startsWith('/unsubscribe/')) return Object.values(await signUserId(ctx, userId));
  if (pattern.startsWith('/answer/')) {
    const [id] = await idsFor(ctx, 'asked-date', userId);
    return id ? Object.values(await signSeat(ctx, { id, playerId: userId })) : [];
  }
  const [, query] = THINGS.find(([names]) => names.test(pattern)) ?? [];
  if (!query) throw new Error(`The tour has nothing to open ${pattern} with`);
  const { rows } = await ctx.db.execute<Record<string, string>>(
    sql`select things.* from (select ${userId}::uuid as me, ${ctx.now}::timestamptz as now) as opener, lateral (select ${sql.raw(query)} limit 1) as things`,
  );
  return Object.values(rows[0] ?? {});
}

/** Null where this user has no such thing. */
export async function addressFor(ctx: Context, pattern: string, userId: string) {
  const fixed = pattern.replace(/:(\w+)/g, (name, key) => String(FIXED_VALUES[key] ?? name));
  if (!fixed.includes(':')) return fixed;
  const ids = await idsFor(ctx, pattern, userId);
  return ids.length > 0 ? fixed.replace(/:\w+/g, () => ids.shift()!) : null;
}

export const READS = AREAS.flatMap(({ routes }) => routes.map(({ contract }) => contract)).filter(
  ({ method }) => method === 'GET',
);

/** The same for a route, with the query that it can't do without. */
export async function requestOf(ctx: Context, { path, query }: Endpoint, userId: string) {
  const address = await addressFor(ctx, path, userId);
  const needed = query && z.toJSONSchema(query, { io: 'input', unrepresentable: 'any' }).required;
  if (!address || !needed?.length) return address;
  const [someone] = await idsFor(ctx, 'players/', userId);
  return `${address}?${needed.map((name) => `${name}=${FIXED_VALUES[name] ?? someone}`).join('&')}`;
}

/** Read from the source, since the tables of screens load only in the app. */
export const SCREEN_PATTERNS = [
  ...['players', 'courts', 'tournaments', 'ranking', 'profile'],
  ...['players?view=radar', 'players?view=open'],
  ...readdirSync('src/screens', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('routes.ts'))
    .flatMap((file) => readFileSync(`src/screens/${file}`, 'utf8').match(/(?<=path: ')[^']+/g)!),
].map((path) => `/${path}`);

export async function signInToDemo(ctx: Context, login: Login) {
  const { rows } = await ctx.db.execute<{ id: string }>(
    sql`select id from users where email = ${DEMO_LOGINS[login].email}`,
  );
  return { id: rows[0].id, token: await openSession(ctx, rows[0].id) };
}
