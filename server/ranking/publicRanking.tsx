/** A city's adult ranking as a page that needs no account. */
import { requestFor } from '@core/api/endpoint';
import { notFound } from '@core/api/errors';
import { rankingApi } from '@core/api/ranking';
import { DISCIPLINES, SPORTS } from '@core/profile';
import { classForPoints, contestName } from '@core/ranking';
import { shortName } from '@core/text';
import { eq } from 'drizzle-orm';
import type { ReactNode } from 'react';
import { cities } from '../cities/tables';
import type { Context } from '../context';
import { renderPublicPage } from '../http/publicPage';
import { PRIVATE_PLAYER, readLadder, type Ladder, type Rung } from './ladder';

type Address = Omit<Ladder, 'band'>;

const CSS = `
nav{display:flex;flex-wrap:wrap;gap:8px;margin-bottom:16px}
nav a{padding:10px 14px;border:1px solid var(--court);border-radius:8px;font-weight:700;text-decoration:none}
nav a[aria-current=true]{background:var(--court);color:white}
th,td:first-child{white-space:nowrap}`;

const linkTo = (params: Address, cursor?: string): string =>
  requestFor(rankingApi.publicPage, { params, query: { cursor } }).url;

const publicName = ({ user }: Rung): string =>
  user.isHidden || user.standing !== 'active' ? PRIVATE_PLAYER : shortName(user.name);

function OtherRankings({ shown }: { shown: Address }): ReactNode {
  return (
    <nav aria-label="Rankings">
      {SPORTS.flatMap((sport) =>
        DISCIPLINES.map((discipline) => {
          const href = linkTo({ ...shown, sport, discipline });
          return (
            <a key={href} href={href} aria-current={href === linkTo(shown)}>
              {contestName({ sport, discipline })}
            </a>
          );
        }),
      )}
    </nav>
  );
}

function Rungs({ rungs }: { rungs: Rung[] }): ReactNode {
  if (rungs.length === 0) return <p>Nobody has played a ranked match here yet.</p>;
  return (
    <table>
      <thead>
        <tr>
          <th>#</th>
          <th>Player</th>
          <th className="number">Class</th>
          <th className="number">Points</th>
        </tr>
      </thead>
      <tbody>
        {rungs.map((rung) => (
          <tr key={rung.position}>
            <td>{rung.position}</td>
            <td>{publicName(rung)}</td>
            <td className="number">{classForPoints(rung.points)}</td>
            <td className="number">{rung.points}</td>
          </tr>
        ))}
      </tbody>
    </table>
  );
}

export async function renderPublicRanking(
  ctx: Context,
  address: Address,
  cursor?: string,
): Promise<string> {
  const [city] = await ctx.db
    .select({ name: cities.name })
    .from(cities)
    .where(eq(cities.id, address.cityId));
  if (!city) throw notFound('ranking');
  const { items, next } = await readLadder(ctx, { ...address, band: 'adult' }, { cursor });
  return renderPublicPage({
    title: `${contestName(address)} in ${city.name}`,
    description: 'The ranking of adult amateurs, from matches that both sides confirmed.',
    css: CSS,
    content: (
      <>
        <div className="card">
          <Rungs rungs={items} />
        </div>
        {next && (
          <nav aria-label="Pages">
            <a href={linkTo(address, next)}>Next players</a>
          </nav>
        )}
        <h2>All rankings in {city.name}</h2>
        <OtherRankings shown={address} />
      </>
    ),
  });
}
