/** What a partner sees on scanning a card. */
import { formatMemberNumber, PARTNER_DISCOUNT_PERCENT } from '@core/club';
import { currentLocale, t } from '@core/language';
import { shortName } from '@core/text';
import { and, eq, gt } from 'drizzle-orm';
import type { ReactNode } from 'react';
import { users } from '../../accounts/tables';
import { cities } from '../../cities/tables';
import type { Context } from '../../context';
import { renderPublicPage } from '../../http/publicPage';
import { memberships } from '../tables';

const CSS = `
.card{max-width:420px;margin:16px auto;padding:32px 24px;text-align:center}
.card h2{margin:16px 0 4px;font-size:26px}
.card p{margin:8px 0}
.verdict{width:96px;height:96px;padding:20px;border-radius:50%;background:var(--ball);fill:none;stroke:var(--ink);stroke-width:3;stroke-linecap:round;stroke-linejoin:round}
.refused{background:firebrick;stroke:white}`;

function renderVerdict(isValid: boolean, details: ReactNode): string {
  return renderPublicPage({
    title: isValid ? t('card::Valid') : t('card::Not valid'),
    description: t('Letcord Club card'),
    css: CSS,
    content: (
      <section className="card">
        <svg className={isValid ? 'verdict' : 'verdict refused'} viewBox="0 0 24 24" aria-hidden>
          <path d={isValid ? 'M4 13l5 5L20 7' : 'M6 6l12 12M18 6L6 18'} />
        </svg>
        {details}
      </section>
    ),
  });
}

export async function renderCardCheck({ db, now }: Context, cardCode: string): Promise<string> {
  const [holder] = await db
    .select({ name: users.name, number: memberships.number, timeZone: cities.timeZone })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .innerJoin(cities, eq(cities.id, users.cityId))
    .where(
      and(
        eq(memberships.cardCode, cardCode),
        eq(users.standing, 'active'),
        gt(users.memberUntil, now),
      ),
    );

  if (!holder) {
    return renderVerdict(
      false,
      <>
        <h2>{t('No current membership')}</h2>
        <p>{t('This card gives no member benefits. If it was just renewed, scan it again.')}</p>
      </>,
    );
  }
  const checkedAt = now.toLocaleString(currentLocale(), {
    dateStyle: 'medium',
    timeStyle: 'long',
    timeZone: holder.timeZone,
  });
  return renderVerdict(
    true,
    <>
      <h2>{shortName(holder.name)}</h2>
      <p>{t('Member {number}', { number: formatMemberNumber(holder.number) })}</p>
      <p className="tag">
        {t('{percent}% off with partners', { percent: PARTNER_DISCOUNT_PERCENT })}
      </p>
      <p>{t('Checked {when}', { when: checkedAt })}</p>
    </>,
  );
}
