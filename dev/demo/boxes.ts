import { dayIn } from '@core/time';
import { proposeDeadline, proposeNextRound, usualRulesOf } from '@core/tournament';
import type { Context } from '@server/context';
import { startRound } from '@server/tournaments/draws/laterRounds';
import { drawTournament } from '@server/tournaments/draws/make';
import { requireDraw } from '@server/tournaments/phases';
import { loadEvent } from '@server/tournaments/load';
import { subDays } from 'date-fns/subDays';
import type { Cast } from './cast';
import { openDemoEvent, playDemoFixtures } from './eventDesk';

const GUESTS =
  'Abel Faria, Bia Couto, Caio Reis, Dora Maia, Elias Pinto, Flor Neto, Gaspar Luz, Helga Storm, Iago Vaz, Joana Cruz, Kai Moreno, Lara Bento';

/** A box league in its second round, with the top box played. */
export async function addDemoBoxes(ctx: Context, { organiser }: Cast): Promise<void> {
  const id = await openDemoEvent(ctx, organiser, {
    ...usualRulesOf('boxes'),
    name: 'Monthly Boxes',
    about:
      'Three matches a month against players of your strength. Newcomers are welcome any time.',
    days: [-40, -40],
    groupSize: 4,
    playersEnterResults: true,
    places: 20,
    guests: GUESTS.split(', '),
  });
  await drawTournament(ctx, organiser, id);
  const atDeadline = { ...ctx, now: subDays(ctx.now, 11) };
  await playDemoFixtures(atDeadline, organiser, id, () => true);
  const event = await loadEvent(ctx, id);
  const draw = requireDraw(event);
  await startRound(
    atDeadline,
    organiser,
    { id, round: 1 },
    {
      entryIds: proposeNextRound(draw, draw.entrants),
      lastDay: proposeDeadline(draw, dayIn(event.timeZone, atDeadline.now)),
    },
  );
  await playDemoFixtures(ctx, organiser, id, ({ group }) => group === draw.groups.length);
}
