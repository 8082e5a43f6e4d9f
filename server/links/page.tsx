/** A link's page, which chat apps read for their preview. It only shows: the app does the rest. */
import { linkPreview } from '@core/api/links';
import { t } from '@core/language';
import { guestNote, joinPath, LINK_ACTIONS, linkInvitation, linkPlace } from '@core/links';
import { APP_SCHEME } from '@core/appLinks';
import { compact } from 'es-toolkit';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { renderPublicPage } from '../http/publicPage';
import { limitText, pageReader } from '../visibility/text/limitText';
import { openLink, previewOf } from './open';

const CSS = `
.card h2{margin-top:0}
.card a{display:block;padding:14px;font-weight:700;text-align:center}
.card .open{border-radius:999px;background:var(--court);color:white;text-decoration:none}`;

export async function linkPage(ctx: Context, viewer: Viewer | null, code: string): Promise<string> {
  const opened = await openLink(ctx, viewer, code);
  const reader = pageReader(viewer, 'adult', opened.sender.city.country);
  const preview = await limitText(ctx, reader, linkPreview, previewOf(opened));
  const { kind, event, what, when, closedReason } = preview;
  const invitation = linkInvitation(preview);
  const title = kind === 'profile' ? invitation : (event?.name ?? what);
  const note = guestNote(preview);
  return renderPublicPage({
    title,
    description: compact([title !== what && what, when, linkPlace(preview), closedReason]).join(
      ' · ',
    ),
    imageUrl: `${ctx.settings.PUBLIC_URL}/icons/192.png`,
    css: CSS,
    content: (
      <section className="card">
        {title !== invitation && <h2>{invitation}</h2>}
        {note && <p>{note}</p>}
        <p>{closedReason ?? t('New to Letcord? An account is free, and takes a minute.')}</p>
        <a className="open" href={joinPath(code)}>
          {closedReason ? t('Open Letcord') : LINK_ACTIONS[kind]}
        </a>
        <a href={`${APP_SCHEME}:/${joinPath(code)}`}>{t('I have the app')}</a>
      </section>
    ),
  });
}
