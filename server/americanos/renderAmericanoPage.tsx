/** The page behind an Americano's public link. One player shares it for all, so it has no surnames. */
import { americano as americanoShape } from '@core/api/americanos';
import { notFound } from '@core/api/errors';
import { t } from '@core/language';
import { SPORT_NAMES } from '@core/profile';
import { shortName } from '@core/text';
import { dayIn } from '@core/time';
import { isOver, ROTATING_FORMAT_NAMES } from '@core/tournament/americano';
import { eq } from 'drizzle-orm';
import { isActiveAdult, loadViewer, type Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { writeDays } from '../http/pageDates';
import { renderPublicPage } from '../http/publicPage';
import { limitText, pageReader } from '../visibility/text/limitText';
import AmericanoPage, { AMERICANO_PAGE_CSS } from './AmericanoPage';
import { presentAmericano } from './present';
import { readAmericano } from './stored';
import { americanos } from './tables';

const REFRESH_SECONDS = 15;

export async function renderAmericanoPage(
  ctx: Context,
  viewer: Viewer | null,
  slug: string,
  refresh?: string,
): Promise<string> {
  const stored = await readAmericano(ctx, eq(americanos.publicSlug, slug));
  const starter = await loadViewer(ctx, stored.starterId);
  if (viewer?.pool === 'youth' || !isActiveAdult(starter)) throw notFound('event');
  const americano = await limitText(
    ctx,
    pageReader(viewer, 'adult', starter.city.country),
    americanoShape,
    await presentAmericano(ctx, starter, stored),
  );

  function nameOf(playerId: string): string {
    const { person } = americano.players.find(({ id }) => id === playerId)!;
    return person.id || person.isGuest ? shortName(person.name) : person.name;
  }

  const day = dayIn(starter.city.timeZone, stored.startedAt);
  const refreshes = refresh !== 'off' && !isOver(americano);
  return renderPublicPage({
    title: ROTATING_FORMAT_NAMES[americano.format],
    description: [
      SPORT_NAMES[americano.sport],
      writeDays(day, day),
      t('{total} points a match', { total: americano.pointTotal }),
    ].join(' · '),
    imageUrl: `${ctx.settings.PUBLIC_URL}/icons/512.png`,
    css: AMERICANO_PAGE_CSS,
    refreshSeconds: refreshes ? REFRESH_SECONDS : undefined,
    content: (
      <>
        <AmericanoPage americano={americano} nameOf={nameOf} />
        {refreshes && (
          <p>
            {t('This page refreshes by itself.')} <a href="?refresh=off">{t('Stop refreshing')}</a>
          </p>
        )}
      </>
    ),
  });
}
