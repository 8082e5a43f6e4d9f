import type { ReplyOf } from '@core/api/endpoint';
import { HIGHEST_BADGE, PAGE_SIZE, type Page, type Person } from '@core/api/fields';
import { notice, type Notice, type noticesApi } from '@core/api/notices';
import { t } from '@core/language';
import { playerIdsOf } from '@core/matches';
import { and, desc, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { omit, pick } from 'es-toolkit';
import { z } from 'zod';
import { users } from '../accounts/tables';
import { loadViewer, type Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import type { Database } from '../db/connect';
import { lastRowOf, olderThanRow, PAGE_LIMIT, toPage, type LastRow } from '../db/paging';
import { preparedOnce, preparedQuery, type Given } from '../db/prepared';
import { describePeople, nameOnly, personColumns, toPerson } from '../visibility/people';
import type { ViewerRef } from '../visibility/reach';
import { limitText } from '../visibility/text/limitText';
import { wordNotice } from './kinds';
import { namesFor } from './names';
import { namedQuotes, withPlayersNamed } from './quotes';
import { IS_UNSEEN, notices } from './tables';

const reader = alias(users, 'reader');

const selectNotices = (db: Database, which: SQL | undefined, limit: number) =>
  db
    .select({
      ...pick(getTableColumns(notices), [
        'id',
        'kind',
        'values',
        'quotes',
        'when',
        'link',
        'isReminder',
      ]),
      at: notices.createdAt,
      isNew: sql<boolean>`${IS_UNSEEN}`,
      actor: personColumns,
      otherNames: sql<string[]>`array(select other.name
        from jsonb_array_elements_text(${notices.quotes}->'others') as quoted (id)
        cross join lateral (select name from users other
          where other.id = quoted.id::uuid and other.standing <> 'deleted' limit 1) as other)`,
      // A child is named to their guardian, though they are in different pools.
      isFamily: sql<boolean>`${users.standing} <> 'deleted'
        and (${users.guardianId} = ${reader.id} or ${reader.guardianId} = ${users.id})`,
    })
    .from(notices)
    .innerJoin(reader, eq(reader.id, notices.userId))
    .leftJoin(users, eq(users.id, notices.actorId))
    .where(which)
    .orderBy(desc(notices.createdAt), desc(notices.id))
    .limit(limit);

type NoticeRow = Awaited<ReturnType<typeof selectNotices>>[number];

const quotingNotices = z.array(notice.omit({ wording: true }).extend({ quotes: namedQuotes }));

function actorOf(viewer: ViewerRef, { actor, isFamily }: NoticeRow): Person | null {
  if (!actor) return null;
  if (!isFamily) return toPerson(viewer, actor);
  return nameOnly(viewer.pool === 'youth' ? t('Your guardian') : actor.name);
}

async function toNotices(ctx: Context, viewer: Viewer, rows: NoticeRow[]): Promise<Notice[]> {
  if (rows.length === 0) return [];
  const playerIds = rows.flatMap(({ quotes }) =>
    quotes.match ? playerIdsOf(quotes.match.lineUp) : [],
  );
  const personOf = await describePeople(ctx, viewer, playerIds);
  const whole = rows.map((row) => ({
    ...omit(row, ['kind', 'values', 'otherNames']),
    at: row.at.toISOString(),
    actor: actorOf(viewer, row),
    quotes: withPlayersNamed(row.quotes, personOf),
  }));
  const limited = await limitText(ctx, viewer, quotingNotices, whole, { isAimed: true });
  return limited.map(({ quotes: readable, ...rest }, at) => {
    const { kind, values, otherNames, actor } = rows[at];
    const names = namesFor({
      whole: whole[at].quotes,
      readable,
      otherNames,
      hasActor: actor !== null,
    });
    return { ...rest, wording: wordNotice(kind, names, values) };
  });
}

const findPage = preparedQuery((db, { userId, ...last }: Given<LastRow & { userId: string }>) =>
  selectNotices(
    db,
    and(eq(notices.userId, userId), olderThanRow(last, notices.createdAt, notices.id)),
    PAGE_LIMIT,
  ),
);

export async function listNotices(
  ctx: Context,
  viewer: Viewer,
  cursor?: string,
): Promise<Page<Notice>> {
  const rows = await findPage(ctx.db, { userId: viewer.id, ...lastRowOf(cursor) });
  return toPage(await toNotices(ctx, viewer, rows), ({ at, id }) => [at, id]);
}

const unseenQuery = preparedOnce((db) =>
  selectNotices(
    db,
    and(eq(notices.userId, sql.placeholder('id')), IS_UNSEEN),
    HIGHEST_BADGE,
  ).prepare('unseen_notices'),
);

export async function loadUnseenNotices(
  ctx: Context,
  viewer: Viewer,
): Promise<ReplyOf<typeof noticesApi.unseen>> {
  const rows = await unseenQuery(ctx.db).execute({ id: viewer.id });
  return {
    count: rows.length,
    items: await toNotices(ctx, viewer, rows.slice(0, PAGE_SIZE)),
    earlier: rows
      .slice(PAGE_SIZE)
      .map(({ id, link, at, isNew }) => ({ id, link, isNew, at: at.toISOString() })),
  };
}

export async function loadStillUnseen(
  ctx: Context,
  user: { id: string },
  ids: string[],
): Promise<Notice[]> {
  const rows = await selectNotices(ctx.db, and(inArray(notices.id, ids), IS_UNSEEN), ids.length);
  return toNotices(ctx, await loadViewer(ctx, user.id), rows);
}
