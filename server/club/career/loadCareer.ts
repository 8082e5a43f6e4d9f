import type { Career, CareerRanking } from '@core/api/club/career';
import { SPORTS, usualDiscipline } from '@core/profile';
import { uniqBy } from 'es-toolkit';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { loadPlacings } from '../../ranking/placings';
import { titlesOf } from '../../tournaments/lookup';
import { findRival } from './rival';
import { listBestWins, listClassesReached } from './story';
import { listWorthInviting } from './worthInviting';

export async function loadCareer(
  ctx: Context,
  viewer: Viewer,
  wanted: Partial<CareerRanking>,
): Promise<Career> {
  const unplayed = (viewer.isPlayer ? viewer.sports : [SPORTS[0]]).map((sport) => ({
    sport,
    discipline: usualDiscipline(sport),
    points: 0,
    position: null,
  }));
  const rankings = uniqBy(
    [...(await loadPlacings(ctx, viewer.id)), ...unplayed],
    ({ sport, discipline }) => sport + discipline,
  );
  const chosen =
    rankings.find(
      ({ sport, discipline }) => sport === wanted.sport && discipline === wanted.discipline,
    ) ?? rankings[0];
  const contest = { ...chosen, pool: viewer.pool };

  const [worthInviting, rival, classesReached, bestWins, titles] = await Promise.all([
    listWorthInviting(ctx, viewer, contest, chosen.points),
    findRival(ctx, viewer),
    listClassesReached(ctx, viewer, contest),
    listBestWins(ctx, viewer, contest),
    titlesOf(ctx, viewer.id),
  ]);
  return { ...chosen, rankings, worthInviting, rival, classesReached, bestWins, titles };
}
