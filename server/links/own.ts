/** What a sender does with their links. */
import { requestFor } from '@core/api/endpoint';
import { Refusal } from '@core/api/errors';
import { linksApi, type LinkChoices, type OwnLink } from '@core/api/links';
import { t } from '@core/language';
import { joinPath } from '@core/links';
import { and, eq } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { withdrawNotices } from '../notices/notify';
import { guestDigestOf, previewOf } from './open';
import { links, type Link } from '../visibility/tables';
import { TARGETS } from './targets';
import { deadLink, type Subject } from './targets/target';

const CODE_BYTES = 12;

/** In hex, since chat apps cut a last dash off an address and read underscores as italics. */
const newCode = (): string => randomBytes(CODE_BYTES).toString('hex');

/** Ends the old address, and takes back the notice that carried it. */
export async function renew(ctx: Context, link: Link, changes: Partial<Link> = {}): Promise<Link> {
  const renewed = { ...link, code: newCode(), recipientId: null, ...changes };
  await ctx.db.update(links).set(renewed).where(eq(links.code, link.code));
  if (link.recipientId) await withdrawNotices(ctx, [link.recipientId], joinPath(link.code));
  return renewed;
}

/** A sender has one link to each thing, which is made when they first ask for it. */
async function ensureLink(
  ctx: Context,
  wanted: Subject & Pick<Link, 'senderId' | 'guestDigest'>,
): Promise<Link> {
  const keys = ['senderId', 'kind', 'subjectId', 'position'] as const;
  const read = () =>
    ctx.db
      .select()
      .from(links)
      .where(and(...keys.map((key) => eq(links[key], wanted[key]))));
  const [known] = await read();
  if (known?.guestDigest === wanted.guestDigest) return known;
  if (known) await renew(ctx, known, wanted);
  else
    await ctx.db
      .insert(links)
      .values({ ...wanted, code: newCode() })
      .onConflictDoNothing();
  // Another device may have been first.
  return (await read())[0];
}

export async function loadOwnLink(
  ctx: Context,
  sender: Viewer,
  subject: Subject,
): Promise<OwnLink> {
  const target = await TARGETS[subject.kind](ctx, sender, subject, sender);
  if (target.guestName === null)
    throw new Refusal('not_found', t('This place is no longer a guest’s.'));
  const guestDigest = guestDigestOf(target);
  const { subjectId = subject.subjectId } = target;
  const link = await ensureLink(ctx, { ...subject, subjectId, senderId: sender.id, guestDigest });
  return {
    ...link,
    url: ctx.settings.PUBLIC_URL + requestFor(linksApi.page, { params: link }).url,
    preview: previewOf({ link, sender, target, isIn: true }),
  };
}

export async function lockOwnLink({ db }: Context, sender: Viewer, code: string): Promise<Link> {
  const [link] = await db
    .select()
    .from(links)
    .where(and(eq(links.code, code), eq(links.senderId, sender.id)))
    .for('update');
  if (!link) throw deadLink();
  return link;
}

export async function replaceLink(ctx: Context, sender: Viewer, code: string): Promise<void> {
  await renew(ctx, await lockOwnLink(ctx, sender, code));
}

export async function chooseWhatShows(
  ctx: Context,
  sender: Viewer,
  code: string,
  choices: Partial<LinkChoices>,
): Promise<void> {
  const link = await lockOwnLink(ctx, sender, code);
  await ctx.db
    .update(links)
    .set({ ...link, ...choices })
    .where(eq(links.code, code));
}
