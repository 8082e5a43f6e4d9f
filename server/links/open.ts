/** Following a link. Every kind passes the same checks: the youth line, its sender's standing and blocks. */
import { Refusal } from '@core/api/errors';
import type { Acceptance, LinkPreview } from '@core/api/links';
import { t } from '@core/language';
import { joinPath } from '@core/links';
import { shortName } from '@core/text';
import { eq } from 'drizzle-orm';
import { digest } from '../accounts/secrets';
import { isActiveAdult, loadViewer, type Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { markLinksSeen } from '../seen';
import { blockedWith } from '../visibility/reach';
import { links, type Link } from '../visibility/tables';
import { TARGETS } from './targets';
import { deadLink, type Target } from './targets/target';

interface OpenLink {
  link: Link;
  sender: Viewer;
  target: Target;
  /** The reader sent it, or is in what it leads to. */
  isIn: boolean;
}

export const guestDigestOf = ({ guestName }: Pick<Target, 'guestName'>): string =>
  guestName ? digest(guestName) : '';

export async function openLink(
  ctx: Context,
  reader: Viewer | null,
  code: string,
): Promise<OpenLink> {
  if (reader?.pool === 'youth') throw new Refusal('forbidden', t('This is for adults only.'));
  const [link] = await ctx.db.select().from(links).where(eq(links.code, code));
  const sender = link && (await loadViewer(ctx, link.senderId));
  if (!sender || !isActiveAdult(sender)) throw deadLink();
  const target = await TARGETS[link.kind](ctx, sender, link, reader).catch((error: unknown) => {
    throw error instanceof Refusal ? deadLink() : error;
  });
  const { memberIds, fellowIds = [] } = target;
  const isIn = reader !== null && [sender.id, ...memberIds].includes(reader.id);
  if (!isIn) {
    const blocked = reader ? await blockedWith(ctx, [reader.id], [sender.id, ...fellowIds]) : [];
    const isGuestGone = target.guestName === null || guestDigestOf(target) !== link.guestDigest;
    if (blocked.length > 0 || isGuestGone) throw deadLink();
  }
  return { link, sender, target, isIn };
}

/** No more than its sender chose to show. */
export function previewOf({ link, sender, target, isIn }: OpenLink): LinkPreview {
  const { sport, what, when = '', version = 0, event } = target.shown;
  const { cityName = '', court = null } = link.showsPlace ? target.shown : {};
  return {
    kind: link.kind,
    sender: link.showsName
      ? {
          id: sender.id,
          name: shortName(sender.name),
          guestName: shortName(target.guestName ?? ''),
        }
      : null,
    sport,
    what,
    when,
    cityName,
    court,
    event: event ? { ...event, venue: link.showsPlace ? event.venue : '' } : null,
    version,
    closedReason: target.closedReason ?? null,
    opensId: isIn ? target.opensId : null,
  };
}

/** Returns the id of what to open. */
export async function acceptLink(
  ctx: Context,
  viewer: Viewer,
  code: string,
  acceptance: Acceptance,
): Promise<string> {
  const { target, isIn } = await openLink(ctx, viewer, code);
  if (!isIn) await target.accept(viewer, acceptance);
  await markLinksSeen(ctx, viewer.id, [joinPath(code)]);
  return target.opensId;
}
