/** A drawn event of three categories, where some play in two. */
import { categorySettings } from '@core/api/tournamentShapes';
import { blankEvent } from '@core/tournament/blankEvent';
import type { Context } from '@server/context';
import { addCategory } from '@server/tournaments/categories/organise';
import { drawTournament } from '@server/tournaments/draws/make';
import { addEntrants } from '@server/tournaments/entries/organise';
import type { Cast } from './cast';
import { asGuests, openDemoEvent } from './eventDesk';

const MEN = [
  'Luís Amaral',
  'Paulo Seixas',
  'Noah Berg',
  'Ivo Mendes',
  'Gil Prata',
  'Jorge Valente',
];
const WOMEN = ['Emma Keller', 'Vera Dias', 'Raquel Sá', 'Chiara Conti', 'Lia Torres', 'Eva Lind'];
const PAIRS = MEN.slice(0, 4).map((man, at) => `${WOMEN[at]} / ${man}`);

const LATER_CATEGORIES = [
  [{ categoryName: 'Women B' }, WOMEN],
  [{ categoryName: 'Mixed 40+', discipline: 'doubles', format: 'knockout' }, PAIRS],
] as const;

export async function addClubWeekend(ctx: Context, { organiser }: Cast): Promise<void> {
  const eventId = await openDemoEvent(ctx, organiser, {
    name: 'Monsanto Club Weekend',
    categoryName: 'Men A',
    days: [5, 6],
    guests: MEN,
  });
  await drawTournament(ctx, organiser, eventId);
  for (const [changes, entrants] of LATER_CATEGORIES) {
    const form = { ...categorySettings.parse(blankEvent()), ...changes };
    const { id } = await addCategory(ctx, organiser, eventId, form);
    await addEntrants(ctx, organiser, id, entrants.map(asGuests));
    await drawTournament(ctx, organiser, id);
  }
}
