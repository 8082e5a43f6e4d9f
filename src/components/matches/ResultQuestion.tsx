/** What the server asks before it takes a result that may be one that it already has. */
import { Refusal } from '@core/api/errors';
import { t, translatedTable } from '@core/language';
import { useState, type ReactNode } from 'react';
import type { ResultAnswers } from '@/services/matches/matchDraft';
import { Action, Sheet, AppText } from '../common';

interface Props {
  question: Question | null;
  onAnswer: (answer: ResultAnswers) => void;
  onClose: () => void;
}

const WORDS = translatedTable(
  () =>
    ({
      isSameMatch: {
        title: t('Already logged?'),
        yes: t('Yes, the same match'),
        no: t('No, another match'),
      },
      isFixture: {
        title: t('Played in an event?'),
        yes: t('Yes, it’s that match'),
        no: t('No, another match'),
      },
    }) satisfies Record<keyof ResultAnswers, object>,
);

interface Question {
  field: keyof ResultAnswers;
  reason: string;
}

export function questionOf(field: string | undefined, reason: string): Question | null {
  return field && field in WORDS ? { field: field as Question['field'], reason } : null;
}

/** The question that a failure is, if it is one. */
export function questionIn(failure: Error | null): Question | null {
  return failure instanceof Refusal ? questionOf(failure.field, failure.reason) : null;
}

export function QuestionWithAnswers({
  field,
  reason,
  onAnswer,
}: Question & Pick<Props, 'onAnswer'>): ReactNode {
  const { yes, no } = WORDS[field];
  return (
    <>
      <AppText>{reason}</AppText>
      <Action label={yes} onPress={() => onAnswer({ [field]: true })} />
      <Action kind="outline" label={no} onPress={() => onAnswer({ [field]: false })} />
    </>
  );
}

export default function ResultQuestion({ question, onAnswer, onClose }: Props): ReactNode {
  // Kept, so that the words don't change while the sheet closes.
  const [{ field, reason }, setShown] = useState<Question>({ field: 'isSameMatch', reason: '' });
  if (question && question.reason !== reason) setShown(question);
  return (
    <Sheet title={WORDS[field].title} isOpen={question !== null} onClose={onClose}>
      <QuestionWithAnswers field={field} reason={reason} onAnswer={onAnswer} />
    </Sheet>
  );
}
