/** A match while it is being logged, and once it is ready to send. */
import { Refusal } from '@core/api/errors';
import type { CourtRef, Person } from '@core/api/fields';
import { MATCH_FIELDS, type MatchFields, type MatchForm } from '@core/api/matchShapes';
import { toWrittenScore } from '@core/api/scores';
import { t } from '@core/language';
import type { LineUpPlayer } from '@core/matches';
import { PLAYERS_PER_SIDE, usualDiscipline, type Discipline, type Sport } from '@core/profile';
import {
  draftOfScore,
  EMPTY_SCORE_DRAFT,
  judgeDraft,
  type MatchScore,
  type ScoreDraft,
  type SetFormat,
} from '@core/scoring';
import type { Day } from '@core/time';
import { compact } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { pick } from 'es-toolkit/object/pick';

export type ResultAnswers = Pick<MatchForm, 'isSameMatch' | 'isFixture'>;

/** It waits on the device in this shape, so a change to it needs a migration of the outbox. */
export interface ReadyMatch extends MatchFields, ResultAnswers {
  court: CourtRef | null;
  /** Someone without an id is a guest. */
  partner: Person | null;
  opponents: Person[];
  score: MatchScore;
  format: SetFormat;
  note: string;
  inviteId?: string;
}

export interface MatchDraft extends Omit<ReadyMatch, 'opponents' | 'score' | 'format'> {
  /** Until it is chosen, it follows the sport. */
  discipline: Discipline | null;
  opponents: (Person | null)[];
  score: ScoreDraft;
}

export interface DraftProps {
  draft: MatchDraft;
  change: (changes: Partial<MatchDraft>) => void;
}

const SHARED = [...MATCH_FIELDS, 'court', 'note', 'inviteId'] as const;

export function blankDraft(sport: Sport, playedOn: Day): MatchDraft {
  return {
    sport,
    playedOn,
    discipline: null,
    court: null,
    partner: null,
    opponents: [],
    score: EMPTY_SCORE_DRAFT,
    isFriendly: false,
    isRematch: false,
    note: '',
  };
}

export function draftOf(
  match: Omit<ReadyMatch, 'opponents'> & Pick<MatchDraft, 'opponents'>,
): MatchDraft {
  return {
    ...pick(match, [...SHARED, 'partner', 'opponents']),
    discipline: match.opponents.length === 1 ? 'singles' : 'doubles',
    score: draftOfScore(match.score, match.format),
  };
}

export function disciplineOf({ discipline, sport }: MatchDraft): Discipline {
  return discipline ?? usualDiscipline(sport);
}

/** The players on court, with null for one not chosen yet. Going from doubles to singles and back loses nobody. */
export function playersOf(draft: MatchDraft): Record<'partners' | 'opponents', (Person | null)[]> {
  const perSide = PLAYERS_PER_SIDE[disciplineOf(draft)];
  return {
    partners: perSide > 1 ? [draft.partner] : [],
    opponents: range(perSide).map((index) => draft.opponents[index] ?? null),
  };
}

/** Throws a `Refusal` that names what is still missing. */
export function finishDraft(draft: MatchDraft): ReadyMatch {
  const { partners, opponents } = playersOf(draft);
  if (opponents.includes(null)) {
    const reason = opponents.length > 1 ? t('Choose both opponents.') : t('Choose your opponent.');
    throw new Refusal('invalid', reason, 'opponents');
  }
  if (partners.includes(null)) throw new Refusal('invalid', t('Choose your partner.'), 'partner');
  const reading = judgeDraft(draft.score);
  if (!reading.ok) throw new Refusal('invalid', reading.reason, 'score');
  return {
    ...pick(draft, SHARED),
    partner: partners[0] ?? null,
    opponents: compact(opponents),
    score: reading.score,
    format: draft.score.format,
  };
}

export const toLineUpPlayer = ({ id, name }: Person): LineUpPlayer =>
  id ? { userId: id } : { guest: name };

export function formOf({ court, partner, opponents, score, ...rest }: ReadyMatch): MatchForm {
  return {
    ...rest,
    ...toWrittenScore(score),
    canAnswer: true,
    courtId: court?.id ?? null,
    partner: partner && toLineUpPlayer(partner),
    opponents: opponents.map(toLineUpPlayer),
  };
}
