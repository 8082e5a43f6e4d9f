/** Logs that wait on this device, or that the server refused. Each opens with what was typed. */
import { t } from '@core/language';
import cloudUpload from '@iconify-icons/mdi/cloud-upload-outline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { matchOutbox } from '@/services/matches/matchOutbox';
import { removeFromOutbox } from '@/stores/outbox';
import { ask } from '@/stores/prompts';
import { Action, Callout, Row, Tag } from '../common';
import { questionOf, QuestionWithAnswers } from './ResultQuestion';
import ResultTile from './ResultTile';

async function discard(id: string): Promise<void> {
  const question = {
    title: t('Discard this match?'),
    confirmLabel: t('Discard'),
    isDestructive: true,
  };
  if (await ask(question)) removeFromOutbox(id);
}

export default function UnsentMatches(): ReactNode {
  const navigation = useNavigation();
  return matchOutbox.useItems().map(({ id, payload: match, refusal, refusedField }) => {
    const question = refusal === null ? null : questionOf(refusedField, refusal);
    return (
      <ResultTile
        key={id}
        match={match}
        outcome={null}
        place={match.court?.name}
        end={
          refusal ? (
            <Tag tone="error" label={t('match::Not sent')} />
          ) : (
            <Tag tone="caution" icon={cloudUpload} label={t('Waiting to send')} />
          )
        }
      >
        {question && (
          <QuestionWithAnswers
            {...question}
            onAnswer={(answer) => matchOutbox.add(id, { ...match, ...answer })}
          />
        )}
        {refusal !== null && !question && (
          <>
            <Callout tone="error" text={refusal} />
            <Row>
              <Action grow kind="danger" label={t('Discard')} onPress={() => discard(id)} />
              <Action
                grow
                label={t('Fix and send')}
                onPress={() => navigation.navigate('UnsentMatch', { id })}
              />
            </Row>
          </>
        )}
      </ResultTile>
    );
  });
}
