/** A draw in words, as the app, the public page and the sheet of results all show it. */
import { groupBy, sortBy } from 'es-toolkit/array';
import { DrawReader, isUnplayed } from './DrawReader';
import { roundName } from './names';
import { fixtureViewer, type FixtureView, type ScheduledDraw } from './viewFixture';
import { viewTables, type GroupView } from './viewTables';

export interface RoundView extends Pick<FixtureView, 'name' | 'stage' | 'round' | 'day'> {
  fixtures: FixtureView[];
}

export interface DrawView {
  /** By fixture number. */
  fixtures: FixtureView[];
  rounds: RoundView[];
  /** Of the current round, in a format that adds rounds. */
  groups: GroupView[];
  pastRounds: { name: string; groups: GroupView[] }[];
}

export function viewDraw(draw: ScheduledDraw, nameOf: (id: string) => string): DrawView {
  const reader = new DrawReader(draw);
  const viewFixture = fixtureViewer(draw, nameOf, reader);
  const fixtures = draw.fixtures.map((_, no) => viewFixture(no));
  const tables = draw.groups.map((_, group) => reader.group(group).table);

  const rounds = Object.values(groupBy(fixtures, ({ stage, round }) => `${stage} ${round}`)).map(
    (own): RoundView => {
      const [{ no, stage, round }] = own;
      const day = draw.roundDays[round] ?? null;
      return { name: roundName(draw, draw.fixtures[no]), stage, round, day, fixtures: own };
    },
  );

  const byRound = viewTables(draw, tables, nameOf);
  const pastRounds = byRound
    .slice(0, -1)
    .map((groups, round) => ({ name: rounds[round].name, groups }));
  return { fixtures, rounds, groups: byRound[pastRounds.length], pastRounds };
}

export function involves(fixture: FixtureView, entryIds: string[]): boolean {
  return entryIds.some((id) => id === fixture.a.id || id === fixture.b.id);
}

/** An entrant's first unplayed fixture. One with a time comes before those without. */
export function nextFixtureOf({ fixtures }: DrawView, entryId: string): FixtureView | undefined {
  const toPlay = fixtures.filter((fixture) => isUnplayed(fixture) && involves(fixture, [entryId]));
  const timed = toPlay.filter(({ startsAt }) => startsAt);
  return sortBy(timed, ['startsAt'])[0] ?? toPlay[0];
}
