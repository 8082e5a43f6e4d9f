/** Version 1.0.0 stored sentences, which the migration turns into kinds and values. */
import { noticesApi } from '@core/api/notices';
import { loadViewer } from '@server/accounts/viewer';
import { inLanguage } from '@server/language/inLanguage';
import { loadStillUnseen } from '@server/notices/read';
import { wordAction } from '@server/reports/actionKinds';
import { reasonForSuspension } from '@server/moderation/standing';
import { escapeLiteral } from 'pg';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { RELEASES, restoreDatabase, rowsOf, upgradeServer } from '../../released/releases';
import {
  RELEASED_LOG_ENTRIES,
  RELEASED_NOTICES,
  RELEASED_REMOVALS,
} from '../../released/sentences';
import { clientFor } from '../../support/client';

const [release] = RELEASES;
const { ana, tiago: youth } = release.users;
const { url, drop } = await restoreDatabase(release);
const [suspended] = await rowsOf(url, `select id from users where standing = 'suspended'`);
const [event] = await rowsOf(url, 'select id, organiser_id from tournaments');
// Or the gate would hide from Ana the names of things that are gone.
await rowsOf(url, 'delete from blocks');

function insert(table: string, columns: string, rows: object[]) {
  const stored = rows.map((row) => ({ ...row, created_at: release.capturedAt }));
  return rowsOf(
    url,
    `insert into ${table} (${columns}, created_at) select ${columns}, created_at
    from jsonb_populate_recordset(null::${table}, ${escapeLiteral(JSON.stringify(stored))})`,
  );
}

async function storeNotices(user: { id: string }, sentences = RELEASED_NOTICES) {
  const rows = Object.entries(sentences).flatMap(([link, own]) =>
    own.map((sentence) => {
      const [wording, expected = wording] = [sentence].flat();
      return {
        id: crypto.randomUUID(),
        user_id: user.id,
        actor_id: wording.includes('{name}') ? event.organiser_id : null,
        when: wording.includes('{when}') ? { at: release.capturedAt, timeZone: 'UTC' } : undefined,
        link: link.replace(':id', event.id),
        wording,
        expected,
      };
    }),
  );
  await insert('notices', 'id, user_id, actor_id, "when", link, wording', rows);
  return rows;
}

const ofAdult = await storeNotices(ana);
const ofYouth = (await storeNotices(youth)).filter(({ link }) => link.startsWith('/tournaments'));
const entries = [...RELEASED_LOG_ENTRIES, ...RELEASED_REMOVALS];
await insert(
  'operator_actions',
  'wording, note',
  entries.map((wording) => ({ wording, note: 'Added' })),
);

const server = await upgradeServer(release, url);
afterAll(() => server.stop().then(drop));

async function wordingsOf(user: { id: string }, rows: { id: string }[]) {
  const ids = rows.map(({ id }) => id);
  const read = await server.act((ctx) => loadStillUnseen(ctx, user, ids));
  return ids.map((id) => read.find((notice) => notice.id === id)?.wording);
}

test('every released sentence has a kind', async () => {
  const unknown = `select "values" from notices where kind = 'verbatim'
    union select "values" from operator_actions where kind = 'verbatim'`;
  expect(await rowsOf(url, unknown)).toEqual([]);
});

test('a notice reads as it did, and in other languages', async () => {
  const english = ofAdult.map(({ expected }) => expected);
  expect(await wordingsOf(ana, ofAdult)).toEqual(english);
  for (const language of ['pt', 'es'] as const) {
    const translated = await inLanguage(language, () => wordingsOf(ana, ofAdult));
    expect(translated.filter((wording) => english.includes(wording))).toEqual([]);
  }
});

test('a youth’s notices lose the organiser’s words, and an adult’s know whose they are', async () => {
  expect(await wordingsOf(youth, ofYouth)).toEqual(
    ofYouth.map(({ expected }) =>
      expected
        .replace(/^Taça d’Ouro/, 'An event')
        .replace('Taça d’Ouro', 'an event')
        .replace(', by the bar, ask for Zé', ''),
    ),
  );
  const quoting = `select distinct user_id from notices where notices::text ~ 'Taça d’Ouro|ask for Zé'`;
  expect(await rowsOf(url, quoting)).toEqual([{ user_id: ana.id }]);
  const writers = `select distinct quotes->'event'->>'organiserId' as id from notices
    where quotes->'event'->>'id' = '${event.id}'`;
  expect(await rowsOf(url, writers)).toEqual([{ id: event.organiser_id }]);
});

test('any block hides the name of an event whose organiser is no longer known', async () => {
  const calledOff = ofAdult.filter(({ link }) => link === '/tournaments');
  await insert('blocks', 'blocker_id, blocked_id', [
    { blocker_id: ana.id, blocked_id: event.organiser_id },
  ]);
  onTestFinished(() => rowsOf(url, 'delete from blocks'));
  expect(await wordingsOf(ana, calledOff)).toEqual(['An event was called off.']);
});

test('a stored notice about a result gains its players and score', async () => {
  await rowsOf(
    url,
    `update notices set created_at = created_at - interval '80 days' where id = any('{${ofAdult.map(({ id }) => id)}}')`,
  );
  const { items } = await clientFor(server.url, ana.token).call(noticesApi.list);
  expect(items.map(({ wording }) => wording)).toContainEqual(
    expect.stringMatching(/to confirm\. .+ v .+ · \d-\d/),
  );
});

test('a log entry reads as it did, and a suspension keeps its reason', async () => {
  const rows = await rowsOf(url, `select * from operator_actions where note = 'Added' order by id`);
  expect(rows.map((row) => wordAction(row, '{name}'))).toEqual([
    ...RELEASED_LOG_ENTRIES,
    ...RELEASED_REMOVALS.map((removal) => `${removal} by {name}`),
  ]);
  const reason = await server.act(async (ctx) =>
    reasonForSuspension(ctx, await loadViewer(ctx, suspended.id)),
  );
  expect(reason).toMatch(/\w/);
});
