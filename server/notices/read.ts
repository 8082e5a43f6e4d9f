import type { ReplyOf } from '@core/api/endpoint';
import { HIGHEST_BADGE, PAGE_SIZE, type Page } from '@core/api/fields';
import type { Notice, noticesApi } from '@core/api/notices';
import { and, desc, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { pick } from 'es-toolkit';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import type { Database } from '../db/connect';
import { olderThan, PAGE_LIMIT, toPage } from '../db/paging';
import { preparedOnce } from '../db/prepared';
import { nameOnly, personColumns, toPerson } from '../visibility/people';
import type { Onlooker } from '../visibility/reach';
import { IS_UNSEEN, notices } from './tables';

const reader = alias(users, 'reader');

const selectNotices = (db: Database, which: SQL | undefined, limit: number) =>
  db
    .select({
      ...pick(getTableColumns(notices), ['id', 'wording', 'when', 'link', 'isReminder']),
      at: notices.createdAt,
      isNew: sql<boolean>`${IS_UNSEEN}`,
      actor: personColumns,
      // A guardian and their child are named to each other, across the line.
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

function toNotice(viewer: Onlooker, { actor, isFamily, at, ...row }: NoticeRow): Notice {
  return {
    ...row,
    at: at.toISOString(),
    actor: actor && (isFamily ? nameOnly(actor.name) : toPerson(viewer, actor)),
  };
}

export async function listNotices(
  { db }: Context,
  viewer: Onlooker,
  cursor?: string,
): Promise<Page<Notice>> {
  const which = and(
    eq(notices.userId, viewer.id),
    olderThan(cursor, notices.createdAt, notices.id),
  );
  const rows = await selectNotices(db, which, PAGE_LIMIT);
  return toPage(
    rows.map((row) => toNotice(viewer, row)),
    ({ at, id }) => [at, id],
  );
}

const unseenQuery = preparedOnce((db) =>
  selectNotices(
    db,
    and(eq(notices.userId, sql.placeholder('id')), IS_UNSEEN),
    HIGHEST_BADGE,
  ).prepare('unseen_notices'),
);

export async function loadUnseenNotices(
  { db }: Context,
  viewer: Onlooker,
): Promise<ReplyOf<typeof noticesApi.unseen>> {
  const rows = await unseenQuery(db).execute({ id: viewer.id });
  return {
    count: rows.length,
    items: rows.slice(0, PAGE_SIZE).map((row) => toNotice(viewer, row)),
  };
}

export async function loadStillUnseen(
  { db }: Context,
  viewer: Onlooker,
  ids: string[],
): Promise<Notice[]> {
  const rows = await selectNotices(db, and(inArray(notices.id, ids), IS_UNSEEN), ids.length);
  return rows.map((row) => toNotice(viewer, row));
}
