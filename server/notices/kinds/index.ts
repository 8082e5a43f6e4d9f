/**
 * Every kind of notice. A kind is a function from names and values to a sentence, and its parameters
 * are what a sender must give. Kinds and their values are stored, so renaming one takes a migration.
 */
import { upperFirst } from 'es-toolkit';
import type { Names, NameSources, Subjects } from '../names';
import { ACCOUNT_NOTICES } from './accounts';
import { CLUB_NOTICES } from './club';
import { COURT_NOTICES } from './courts';
import { ENTRY_NOTICES } from './entries';
import { GAME_NOTICES } from './games';
import { INVITE_NOTICES } from './invites';
import { LINK_NOTICES } from './links';
import { MATCH_NOTICES } from './matches';
import { MODERATION_NOTICES } from './moderation';
import { RETIRED_NOTICES } from './retired';
import { TOURNAMENT_NOTICES } from './tournaments';

const NOTICES = {
  ...ACCOUNT_NOTICES,
  ...CLUB_NOTICES,
  ...COURT_NOTICES,
  ...ENTRY_NOTICES,
  ...GAME_NOTICES,
  ...INVITE_NOTICES,
  ...LINK_NOTICES,
  ...MATCH_NOTICES,
  ...MODERATION_NOTICES,
  ...TOURNAMENT_NOTICES,
};
const STORED_NOTICES = { ...NOTICES, ...RETIRED_NOTICES };

type NoticeKind = keyof typeof NOTICES;
export type StoredKind = keyof typeof STORED_NOTICES;

type ParametersOf<Kind extends NoticeKind> = Parameters<(typeof NOTICES)[Kind]>;

type SubjectsOf<Kind extends NoticeKind> =
  ParametersOf<Kind> extends [infer Used, ...unknown[]]
    ? NameSources[keyof Used & keyof NameSources]
    : never;

type ValuesOf<Kind extends NoticeKind> =
  ParametersOf<Kind> extends [unknown, infer Values] ? { values: Values } : { values?: never };

/** A kind with all that its sentence needs, less the subjects that a helper adds. */
export type NoticeContent<Added extends keyof Subjects = never> = {
  [Kind in NoticeKind]: { kind: Kind } & Pick<Subjects, Exclude<SubjectsOf<Kind>, Added>> &
    ValuesOf<Kind>;
}[NoticeKind];

/** The kinds that name all of `Needed`, perhaps `Also`, and take nothing else. */
export type KindAbout<Needed extends keyof Subjects, Also extends keyof Subjects = never> = {
  [Kind in NoticeKind]: [Needed, SubjectsOf<Kind>, object] extends [
    SubjectsOf<Kind>,
    Needed | Also,
    ValuesOf<Kind>,
  ]
    ? Kind
    : never;
}[NoticeKind];

/** In the current language. A stand-in such as "an event" may begin it. */
export function wordNotice(kind: StoredKind, names: Names, values: object): string {
  return upperFirst(STORED_NOTICES[kind](names, values as never));
}
