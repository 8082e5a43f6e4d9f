/** The people of the demo city. */
import { GOALS, PACES, STYLES, type Gender, type Sport } from '@core/profile';
import { users } from '@server/accounts/tables';
import type { Viewer } from '@server/accounts/viewer';
import type { Context } from '@server/context';
import { subMonths } from 'date-fns/subMonths';
import { addPerson, LISBON, type PersonDraft } from './addPerson';
import { chance } from './chance';
import { DEMO_LOGINS } from './logins';

export type Cast = Record<keyof typeof DEMO_LOGINS, Viewer> & {
  /** Every adult player, the test logins first. All play tennis. */
  adults: Viewer[];
  youths: Viewer[];
};

const FIRST_NAMES =
  'Inês Tomás Joana Miguel Sofia Diogo Beatriz André Carolina Pedro Leonor Nuno Rita Hugo Clara Bruno Amélie Vasco Priya Lukas Yara Duarte Mafalda'.split(
    ' ',
  );
const LAST_NAMES =
  'Costa Alves Pires Fonseca Carvalho Moreira Lopes Teixeira Barros Nogueira Cunha Ramos Vieira Machado Tavares Pinto Antunes'.split(
    ' ',
  );
const ABOUT = [
  'Back on court after ten years. Happy to rally or play sets.',
  'Lefty with a slice. I bring new balls.',
  'Looking for a regular weekday partner near the river.',
  'Training for the club league, and always up for a third set.',
  '',
];
/** Half live in Lisbon itself, and the rest in Amadora, Oeiras and Almada. */
const TOWN_IDS = [LISBON, 2271772, LISBON, 2265464, LISBON, 2271961];
const SPORT_MIXES: Sport[][] = [
  ['tennis'],
  ['tennis', 'padel'],
  ['padel', 'tennis'],
  ['tennis', 'padel', 'beach-tennis'],
];

/** Women's and men's first names alternate. Every fifth player states no gender. */
function genderAt(index: number): Gender | null {
  if (index % 5 === 4) return null;
  return (index % FIRST_NAMES.length) % 2 === 0 ? 'woman' : 'man';
}

const oneOf = <Item>(items: readonly Item[]): Item => items[chance.int(0, items.length - 1)];
const nameAt = (index: number): string =>
  `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`;

function anyGame(): Omit<PersonDraft, 'name'> {
  return {
    level: oneOf([2, 2.5, 3, 3, 3.5, 3.5, 3.5, 4, 4, 4.5, 5]),
    style: oneOf(STYLES),
    pace: oneOf(PACES),
    goals: [oneOf(GOALS), oneOf(GOALS)],
    availability: Array.from({ length: chance.int(3, 6) }, () => {
      const weekday = chance.int(0, 6);
      const startHour = oneOf(weekday % 6 === 0 ? [9, 9, 15] : [18, 18, 18, 6]);
      return { weekday, startHour, endHour: startHour + 3 };
    }),
  };
}

export async function addCast(today: Context): Promise<Cast> {
  const ctx = { ...today, now: subMonths(today.now, 6) };
  const login = (
    role: keyof typeof DEMO_LOGINS,
    draft: Omit<PersonDraft, 'name'>,
  ): Promise<Viewer> =>
    addPerson(ctx, { ...draft, name: DEMO_LOGINS[role].name, email: DEMO_LOGINS[role].email });

  const player = await login('player', {
    ...anyGame(),
    gender: 'woman',
    level: 3.5,
    sports: ['tennis', 'padel'],
  });
  const member = await login('member', {
    ...anyGame(),
    gender: 'woman',
    level: 3.5,
    sports: ['tennis', 'padel'],
    about: ABOUT[1],
  });
  const organiser = await login('organiser', {
    ...anyGame(),
    gender: 'man',
    level: 4,
    sports: ['tennis', 'padel'],
  });
  const guardian = await login('guardian', { sports: [], age: 46 });
  const operator = await login('operator', { sports: [] });
  const youth = await login('youth', { ...anyGame(), age: 15, guardian });

  const adults = [player, member, organiser];
  for (let index = 0; index < 48; index++) {
    adults.push(
      await addPerson(ctx, {
        ...anyGame(),
        name: nameAt(index),
        gender: genderAt(index),
        onlyConnectionsSeeHours: index % 8 === 6,
        cityId: TOWN_IDS[index % TOWN_IDS.length],
        age: chance.int(21, 62),
        sports: oneOf(SPORT_MIXES),
        about: oneOf(ABOUT),
      }),
    );
  }
  const youths = [youth];
  for (const [index, age] of [15, 14, 14, 15, 13, 13, 16, 17, 16].entries()) {
    const parent = await addPerson(ctx, { name: nameAt(100 + index), sports: [] });
    youths.push(
      await addPerson(ctx, { ...anyGame(), name: nameAt(49 + index), age, guardian: parent }),
    );
  }
  // Or the terminal would fill with mail about the demo's own past.
  await ctx.db.update(users).set({ wantsNoticeMail: false });
  return { player, member, organiser, guardian, operator, youth, adults, youths };
}
