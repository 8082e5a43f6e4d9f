/** A draw's tables in words. */
import { memoize } from 'es-toolkit/function';
import { currentLocale, t } from '../language';
import { groupsByRound, type Draw } from './draw';
import { hasLostPlace } from './DrawReader';
import { addsRounds, formatOf } from './formats';
import { shareWon, type TableRow, type TieBreak } from './groupTable';
import { nameOfGroup } from './names';

export type Move = 'up' | 'down';

export interface RowView extends TableRow {
  name: string;
  qualifies: boolean;
  /** Between boxes: as it happened or, in the current round, as things stand. */
  move: Move | null;
  /** What broke their tie, or that they withdrew. */
  note: string;
}

export interface GroupView {
  name: string;
  rows: RowView[];
}

const percentFormat = memoize(
  (locale: string) => new Intl.NumberFormat(locale, { style: 'percent', maximumFractionDigits: 1 }),
);
const percent = (share: number): string => percentFormat(currentLocale()).format(share);

const TIE_NOTES: Record<TieBreak, (row: TableRow) => string> = {
  played: ({ played }) => t('By matches played: {count}', { count: played }),
  'head-to-head': () => t('By head to head'),
  sets: ({ sets }) => t('By sets won: {percent}', { percent: percent(shareWon(sets)) }),
  games: ({ games }) => t('By games won: {percent}', { percent: percent(shareWon(games)) }),
  seed: () => t('By seed'),
};

function tieNote(row: TableRow): string {
  return row.tieBreak && row.won + row.lost > 0 ? TIE_NOTES[row.tieBreak](row) : '';
}

/** Who is in a higher or a lower box than before. */
export function movesBetween(before: string[][], after: string[][]): Map<string, Move> {
  const earlier = new Map(before.flatMap((ids, box) => ids.map((id) => [id, box])));
  const moves = new Map<string, Move>();
  after.forEach((ids, box) => {
    for (const id of ids) {
      const from = earlier.get(id) ?? box;
      if (from !== box) moves.set(id, box < from ? 'up' : 'down');
    }
  });
  return moves;
}

/** The groups that would follow these tables if everyone stayed. */
function groupsAfter({ rules }: Draw, tables: TableRow[][]): string[][] {
  const { reseed, plan } = formatOf(rules);
  if (!reseed) return [];
  const everyone = tables.flat().map(({ id }) => id);
  return plan(reseed(tables, everyone, rules), rules).groups;
}

/** Each closed round's tables, and last the current ones. */
export function viewTables(
  draw: Draw,
  tables: TableRow[][],
  nameOf: (id: string) => string,
): GroupView[][] {
  const qualifying = new Set<string>();
  for (const { a, b } of draw.fixtures) {
    for (const source of [a, b]) {
      if (source.kind === 'place') qualifying.add(`${source.group}:${source.place}`);
    }
  }
  const isOneTable = tables.length === 1 && qualifying.size === 0 && !addsRounds(draw.rules);
  const membersOf = (group: number): string[] => draw.groups[group];

  return groupsByRound(draw).map((groups, round, rounds) => {
    const next =
      rounds[round + 1]?.map(membersOf) ??
      groupsAfter(
        draw,
        groups.map((group) => tables[group]),
      );
    const moves = movesBetween(groups.map(membersOf), next);
    const { withdrawn } = draw.closedRounds?.[round] ?? draw;
    return groups.map((group) => ({
      name: isOneTable ? t('standings::Table') : nameOfGroup(draw, group),
      rows: tables[group].map((row, place) => ({
        ...row,
        name: nameOf(row.id),
        qualifies: qualifying.has(`${group}:${place}`) && !hasLostPlace(draw, row.id),
        move: moves.get(row.id) ?? null,
        note: withdrawn.includes(row.id) ? t('entry::Withdrew') : tieNote(row),
      })),
    }));
  });
}
