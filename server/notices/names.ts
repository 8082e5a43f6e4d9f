/** What a notice is about, and how each of those things is named for one reader. */
import type { Person } from '@core/api/fields';
import { listAll, t } from '@core/language';
import type { LocalInstant } from '@core/notices';
import { otherSide, scoreSeenBy, writeScore, type Side } from '@core/scoring';
import { callNames, firstName } from '@core/text';
import { compact } from 'es-toolkit';
import type { NamedQuotes, Quotes } from './quotes';

export interface Subjects extends Required<Quotes> {
  /** Named on reading, so that no name is stored. */
  actorId: string;
  when: LocalInstant;
}

/** The subject that each name in a sentence is made from. */
export interface NameSources {
  name: 'actorId';
  when: 'when';
  event: 'event';
  court: 'court';
  group: 'group';
  /** Empty if there is none. */
  fixtureCourt: 'fixtureCourt';
  others: 'others';
  /** "Ana v Marta · 6-4 6-3 · Lisbon Open". */
  result: 'match';
  /** The actor, or "An organiser" if there is none. */
  playerOrOrganiser: never;
}

export type Names<Used extends keyof NameSources = keyof NameSources> = Record<Used, string>;

// The app fills in "{name}" and "{when}" afterwards, so no quote may look like either.
const withoutMarks = (text: string): string => text.replace(/\{(\w+)\}/g, '($1)');

/** Undefined where there is no quote, or the gate put a stand-in for it. */
function readableName(
  key: 'event' | 'court' | 'group',
  whole: NamedQuotes,
  readable: NamedQuotes,
): string | undefined {
  const name = readable[key]?.name;
  return name && name === whole[key]?.name ? withoutMarks(name) : undefined;
}

/** The winner comes first. */
function writeResult(whole: NamedQuotes, readable: NamedQuotes): string {
  if (!whole.match || !readable.match) return '';
  const [{ sides, score }, wholeSides] = [readable.match, whole.match.sides];
  // A stand-in for a withheld name stays whole, as a guest's name does.
  const playersOn = (side: Side): Pick<Person, 'id' | 'name'>[] =>
    sides[side].map(({ id, name }, at) => ({
      id: name === wholeSides[side][at].name ? id : null,
      name,
    }));
  const nameOf = (side: Side): string =>
    withoutMarks(listAll(callNames(playersOn(side), playersOn(otherSide(side)))));
  const winner = score.winner ?? 'a';
  return compact([
    t('{first} v {second}', { first: nameOf(winner), second: nameOf(otherSide(winner)) }),
    writeScore(scoreSeenBy(winner, score)),
    readableName('event', whole, readable),
  ]).join(' · ');
}

interface Reading {
  whole: NamedQuotes;
  /** The same quotes, past the text gate. */
  readable: NamedQuotes;
  otherNames: string[];
  hasActor: boolean;
}

export function namesFor({ whole, readable, otherNames, hasActor }: Reading): Names {
  return {
    name: '{name}',
    when: '{when}',
    event: readableName('event', whole, readable) ?? t('in a sentence::an event'),
    court: readableName('court', whole, readable) ?? t('in a sentence::a court'),
    group: readableName('group', whole, readable) ?? t('in a sentence::a group'),
    fixtureCourt: withoutMarks(readable.fixtureCourt?.name ?? ''),
    others: withoutMarks(listAll(otherNames.map(firstName))) || t('someone'),
    result: writeResult(whole, readable),
    playerOrOrganiser: hasActor ? '{name}' : t('An organiser'),
  };
}
