/** A city's adult ranking and season tables, as pages that need no account. */
import { requestFor } from '@core/api/endpoint';
import { notFound } from '@core/api/errors';
import { person } from '@core/api/fields';
import { rankingApi } from '@core/api/ranking';
import { STAND_INS } from '@core/api/texts';
import { t } from '@core/language';
import { DISCIPLINES, SPORTS } from '@core/profile';
import {
  classForPoints,
  contestName,
  formatWonLost,
  recentSeasons,
  seasonRule,
  tableName,
} from '@core/ranking';
import { shortName } from '@core/text';
import { dayIn } from '@core/time';
import { eq } from 'drizzle-orm';
import type { ReactNode } from 'react';
import { z } from 'zod';
import type { Viewer } from '../accounts/viewer';
import { areaOf } from '../cities/columns';
import { cities } from '../cities/tables';
import type { Context } from '../context';
import { renderPublicPage } from '../http/publicPage';
import { limitText, pageReader } from '../visibility/text/limitText';
import { readRankingRows, type RankingScope, type RankingRow } from './rankingRows';
import { ALL_TIME } from './tables';

type Address = Omit<RankingScope, 'band' | 'season'> & { season?: number };

const PEOPLE = z.array(person);
const CONTESTS = SPORTS.flatMap((sport) =>
  DISCIPLINES.map((discipline) => ({ sport, discipline })),
);

const CSS = `
nav{display:flex;flex-wrap:wrap;gap:8px;margin-bottom:16px}
nav a{padding:10px 14px;border:1px solid var(--court);border-radius:8px;font-weight:700;text-decoration:none}
nav a[aria-current=true]{background:var(--court);color:white}
small{display:block}
th,td:first-child{white-space:nowrap}`;

const linkTo = ({ season, ...params }: Address, cursor?: string): string =>
  requestFor(rankingApi.publicPage, { params, query: { season, cursor } }).url;

const publicName = ({ user }: RankingRow): string =>
  user.isHidden || user.standing !== 'active' || user.name === STAND_INS.player
    ? t('Private player')
    : shortName(user.name);

interface ChoicesProps {
  label: string;
  shown: Address;
  choices: Partial<Address>[];
  nameOf: (address: Address) => string;
}

function Choices({ label, shown, choices, nameOf }: ChoicesProps): ReactNode {
  return (
    <nav aria-label={label}>
      {choices.map((choice) => {
        const href = linkTo({ ...shown, ...choice });
        return (
          <a key={href} href={href} aria-current={href === linkTo(shown)}>
            {nameOf({ ...shown, ...choice })}
          </a>
        );
      })}
    </nav>
  );
}

function RankingTable({
  rows,
  hasClasses,
}: {
  rows: RankingRow[];
  hasClasses: boolean;
}): ReactNode {
  if (rows.length === 0) return <p>{t('Nobody has played a ranked match here yet.')}</p>;
  return (
    <table>
      <thead>
        <tr>
          <th>#</th>
          <th>{t('Player')}</th>
          {hasClasses && <th className="number">{t('Class')}</th>}
          <th className="number">{t('Points')}</th>
        </tr>
      </thead>
      <tbody>
        {rows.map((row) => (
          <tr key={row.position}>
            <td>{row.position}</td>
            <td>
              {publicName(row)}
              <small>{formatWonLost(row)}</small>
            </td>
            {hasClasses && <td className="number">{classForPoints(row.points)}</td>}
            <td className="number">{row.points}</td>
          </tr>
        ))}
      </tbody>
    </table>
  );
}

/** Any town's address shows its area's ranking. */
export async function renderPublicRanking(
  ctx: Context,
  viewer: Viewer | null,
  asked: Address,
  cursor?: string,
): Promise<string> {
  const [city] = await ctx.db
    .select({
      id: cities.id,
      name: cities.name,
      country: cities.country,
      timeZone: cities.timeZone,
    })
    .from(cities)
    .where(eq(cities.id, areaOf(asked.cityId)));
  if (!city || viewer?.pool === 'youth') throw notFound('ranking');
  const address = { ...asked, cityId: city.id };
  const { season = ALL_TIME } = address;
  const seasons = [undefined, ...recentSeasons(dayIn(city.timeZone, ctx.now))];
  const { items, next } = await readRankingRows(
    ctx,
    { ...address, season, band: 'adult' },
    { cursor },
  );
  const reader = pageReader(viewer, 'adult', city.country);
  const people = await limitText(
    ctx,
    reader,
    PEOPLE,
    items.map(({ user }) => user),
  );
  const rows = items.map((row, index) => ({
    ...row,
    user: { ...row.user, name: people[index].name },
  }));
  const contest = contestName(address);
  return renderPublicPage({
    title: season
      ? t('{contest} in {city}, {season} season', { contest, city: city.name, season })
      : t('{contest} in {city}', { contest, city: city.name }),
    description: t('The ranking of adult amateurs, from matches that both sides confirmed.'),
    css: CSS,
    content: (
      <>
        <Choices
          label={t('Tables')}
          shown={address}
          choices={seasons.map((year) => ({ season: year }))}
          nameOf={(choice) => tableName(choice.season)}
        />
        {season !== ALL_TIME && <p>{seasonRule()}</p>}
        <div className="card">
          <RankingTable rows={rows} hasClasses={season === ALL_TIME} />
        </div>
        {next && (
          <nav aria-label={t('Pages')}>
            <a href={linkTo(address, next)}>{t('Next players')}</a>
          </nav>
        )}
        <h2>{t('All rankings in {city}', { city: city.name })}</h2>
        <Choices label={t('Rankings')} shown={address} choices={CONTESTS} nameOf={contestName} />
      </>
    ),
  });
}
