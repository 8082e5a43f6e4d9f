import type { Americano } from '@core/api/americanos';
import { listAll, t } from '@core/language';
import { SIDES } from '@core/scoring';
import { pairName } from '@core/tournament';
import { pointsOf, viewTable } from '@core/tournament/americano';
import type { ReactNode } from 'react';

interface Props {
  americano: Americano;
  nameOf: (playerId: string) => string;
}

export const AMERICANO_PAGE_CSS = `
thead th{font-size:13px}
td:last-child{font-weight:700}
small{display:block;font-weight:400}
caption{text-align:left;padding:0 6px;font-size:13px}
.place{width:1%;white-space:nowrap}
.courts{display:grid;gap:0 12px;grid-template-columns:repeat(auto-fill,minmax(260px,1fr))}
.courts th{font-weight:400}`;

function Standings({ americano, nameOf }: Props): ReactNode {
  const { columns, lines } = viewTable(americano);
  return (
    <table>
      <thead>
        <tr>
          <th colSpan={2}>{t('Player')}</th>
          {columns.map((title) => (
            <th key={title} className="number">
              {title}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {lines.map(({ id, place, isWinner, note, cells }) => (
          <tr key={id}>
            <td className="place">{place}</td>
            <th scope="row">
              {nameOf(id)} {isWinner && <span className="tag">{t('Winner')}</span>}
              <small>{note}</small>
            </th>
            {cells.map((cell, at) => (
              <td key={at} className="number">
                {cell}
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}

export default function AmericanoPage({ americano, nameOf }: Props): ReactNode {
  const rounds = americano.rounds.map(({ matches, sittingOut }, round) => (
    <section key={round}>
      <h2>{t('Round {number}', { number: round + 1 })}</h2>
      <div className="courts">
        {matches.map(({ score, ...sides }, court) => (
          <div key={court} className="card">
            <table>
              <caption>{t('Court {number}', { number: court + 1 })}</caption>
              <tbody>
                {SIDES.map((side) => (
                  <tr key={side}>
                    <th scope="row">{pairName(sides[side].map(nameOf))}</th>
                    <td className="number">
                      {score === null ? '–' : pointsOf(americano, score)[side]}
                    </td>
                  </tr>
                ))}
              </tbody>
            </table>
          </div>
        ))}
      </div>
      {sittingOut.length > 0 && (
        <p>{t('Sitting out: {names}', { names: listAll(sittingOut.map(nameOf)) })}</p>
      )}
    </section>
  ));
  return (
    <>
      <div className="card">
        <Standings americano={americano} nameOf={nameOf} />
      </div>
      {rounds.toReversed()}
    </>
  );
}
