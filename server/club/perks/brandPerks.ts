import { notFound, Refusal } from '@core/api/errors';
import type { Page } from '@core/api/fields';
import type { EditablePerk, Perk, PerkForm } from '@core/api/club/perks';
import { t } from '@core/language';
import type { Day } from '@core/time';
import { and, desc, eq, getTableColumns, gte, isNull, or } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { Context } from '../../context';
import { olderThan, PAGE_LIMIT, toPage } from '../../db/paging';
import { requireVersion, versionOf } from '../../repeats/versions';
import { brandPerks } from '../tables';

const editableColumns = {
  ...getTableColumns(brandPerks),
  version: versionOf(...Object.values(omit(getTableColumns(brandPerks), ['createdAt']))),
};

function theOne<Found>([perk]: Found[]): Found {
  if (!perk) throw notFound('perk');
  return perk;
}

/** With a day, only those still on offer then. */
export async function listPerks({ db }: Context, cursor?: string, day?: Day): Promise<Page<Perk>> {
  const perks = await db
    .select()
    .from(brandPerks)
    .where(
      and(
        day ? or(isNull(brandPerks.lastDay), gte(brandPerks.lastDay, day)) : undefined,
        olderThan(cursor, brandPerks.createdAt, brandPerks.id),
      ),
    )
    .orderBy(desc(brandPerks.createdAt), desc(brandPerks.id))
    .limit(PAGE_LIMIT);
  return toPage(perks, (perk) => [perk.createdAt, perk.id]);
}

export async function requirePerk({ db }: Context, perkId: string): Promise<EditablePerk> {
  return theOne(await db.select(editableColumns).from(brandPerks).where(eq(brandPerks.id, perkId)));
}

function refuseEnded({ lastDay }: PerkForm, today: Day): void {
  if (lastDay && lastDay < today)
    throw new Refusal('invalid', t('That day has passed, so no member would see this.'), 'lastDay');
}

export async function publishPerk({ db, now }: Context, form: PerkForm, today: Day): Promise<Perk> {
  refuseEnded(form, today);
  const row = { ...form, lastDay: form.lastDay || null, createdAt: now };
  return theOne(await db.insert(brandPerks).values(row).returning());
}

export async function editPerk(
  { db }: Context,
  perkId: string,
  form: PerkForm,
  today: Day,
): Promise<Perk> {
  refuseEnded(form, today);
  const isThisOne = eq(brandPerks.id, perkId);
  const before = theOne(
    await db.select(editableColumns).from(brandPerks).where(isThisOne).for('update'),
  );
  requireVersion(form.version, before.version);
  const row = { ...form, lastDay: form.lastDay || null };
  return theOne(await db.update(brandPerks).set(row).where(isThisOne).returning());
}

export async function removePerk({ db }: Context, perkId: string): Promise<Perk> {
  return theOne(await db.delete(brandPerks).where(eq(brandPerks.id, perkId)).returning());
}
