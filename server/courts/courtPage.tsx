/** A court's page for anyone with its link. Youth share it too, so it has none of the manager's prose. */
import { courtsApi } from '@core/api/courts';
import type { CourtDetail } from '@core/api/courtShapes';
import { requestFor } from '@core/api/endpoint';
import { PARTNER_DISCOUNT_PERCENT } from '@core/club';
import { courtFeatures, writeHourlyPrice, writePeriod, writeRating } from '@core/courts';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { renderPublicPage } from '../http/publicPage';
import { courtLink } from './lookup';

const CSS = `
.photos{display:flex;gap:8px;overflow-x:auto;scroll-snap-type:x mandatory;margin-bottom:12px}
.photos img{width:min(88%,456px);flex:none;aspect-ratio:3/2;object-fit:cover;border-radius:16px;scroll-snap-align:start}
.card h2{margin-top:0}
.card p{margin:0 0 8px}
.open{display:block;padding:14px;border-radius:999px;background:var(--court);color:white;font-weight:700;text-align:center;text-decoration:none}`;

const photoPath = (id: string): string =>
  requestFor(courtsApi.photo, { params: { id }, query: { size: 'large' } }).url;

function Facts({ court }: { court: CourtDetail }): ReactNode {
  const { price, ratingCount } = court;
  return (
    <section className="card">
      {ratingCount > 0 && (
        <p>
          <strong>
            {t('★ {average} from {count, plural, one {# rating} other {# ratings}}', {
              average: writeRating(court.ratingAverage),
              count: ratingCount,
            })}
          </strong>
        </p>
      )}
      <p>{courtFeatures(court).join(' · ')}</p>
      {price && (
        <p>
          <strong>{writeHourlyPrice(price)}</strong>
        </p>
      )}
      {court.isPartner && (
        <p>
          {t('Letcord Club members get {percent}% off.', { percent: PARTNER_DISCOUNT_PERCENT })}
        </p>
      )}
      <a className="open" href={courtLink(court.id)}>
        {t('Offers, contact, forecast and reviews')}
      </a>
    </section>
  );
}

function Hours({ court }: { court: CourtDetail }): ReactNode {
  return (
    <section className="card">
      <h2>{t('Opening hours')}</h2>
      <table>
        <tbody>
          {court.hours
            .map((period) => writePeriod(period))
            .map(({ days, times }, index) => (
              <tr key={index}>
                <th scope="row">{days}</th>
                <td className="number">{times}</td>
              </tr>
            ))}
        </tbody>
      </table>
    </section>
  );
}

export function renderCourtPage(court: CourtDetail, publicUrl: string): string {
  return renderPublicPage({
    title: court.name,
    description: `${court.address} · ${court.city.name}`,
    imageUrl: court.coverId ? publicUrl + photoPath(court.coverId) : undefined,
    css: CSS,
    content: (
      <>
        {court.photoIds.length > 0 && (
          <section className="photos" aria-label={t('Photos')} tabIndex={0}>
            {court.photoIds.map((id, index) => (
              <img
                key={id}
                src={photoPath(id)}
                alt={t('Photo {number}', { number: index + 1 })}
                loading="lazy"
              />
            ))}
          </section>
        )}
        <Facts court={court} />
        {court.hours.length > 0 && <Hours court={court} />}
        {court.credit && <p>{t('Source: {credit}', { credit: court.credit })}</p>}
      </>
    ),
  });
}
