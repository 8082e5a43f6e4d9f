/** A log that the server refused, with all that was typed, to be put right. */
import { t } from '@core/language';
import checkCircle from '@iconify-icons/mdi/check-circle-outline';
import { useState, type ReactNode } from 'react';
import { PageFrame, StatusMessage } from '@/components/common';
import MatchComposer from '@/components/matches/log/MatchComposer';
import { useAfterLogging } from '@/hooks/matches/useAfterLogging';
import { questionIn } from '@/components/matches/ResultQuestion';
import type { ScreenProps } from '@/navigation/types';
import { reasonFor } from '@/services/api/reasonFor';
import { draftOf } from '@/services/matches/matchDraft';
import { matchOutbox } from '@/services/matches/matchOutbox';
import { putInOutbox } from '@/stores/outbox';

export default function UnsentMatchScreen({ route }: ScreenProps<'UnsentMatch'>): ReactNode {
  const afterLogging = useAfterLogging();
  const stored = matchOutbox.useItems().find(({ id }) => id === route.params.id);
  // Kept, since sending takes it out of the outbox while the form is still open.
  const [item, setItem] = useState(stored);
  if (stored && !item) setItem(stored);
  if (!item) {
    return (
      <PageFrame title={t('Log match')}>
        <StatusMessage
          icon={checkCircle}
          title={t('This match is no longer waiting to be sent.')}
        />
      </PageFrame>
    );
  }
  return (
    <MatchComposer
      title={t('Log match')}
      initial={draftOf(item.payload)}
      notice={item.refusal}
      send={(match) =>
        matchOutbox.submit(item.id, match).catch((error) => {
          putInOutbox({
            ...item,
            payload: match,
            refusal: reasonFor(error),
            refusedField: questionIn(error)?.field,
          });
          throw error;
        })
      }
      onSent={afterLogging}
    />
  );
}
