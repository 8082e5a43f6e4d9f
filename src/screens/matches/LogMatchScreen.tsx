/** Logs a match, starting from whatever its link already knows. */
import type { Person } from '@core/api/fields';
import { matchesApi } from '@core/api/matches';
import { t } from '@core/language';
import { EMPTY_SCORE_DRAFT } from '@core/scoring';
import { dayIn } from '@core/time';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import MatchComposer from '@/components/matches/log/MatchComposer';
import OtherWaysToScore from '@/components/matches/log/OtherWaysToScore';
import { useAfterLogging } from '@/hooks/matches/useAfterLogging';
import { useAccount, useServerData } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { blankDraft, type MatchDraft } from '@/services/matches/matchDraft';
import { matchOutbox } from '@/services/matches/matchOutbox';
import { logLink, prefillRequest, type LogLink } from '@/services/matches/openLog';

/** A lone opponent with a sport is a whole singles match; without one it is only a start. */
function disciplineIn({ opponents = [], partner, sport }: LogLink): MatchDraft['discipline'] {
  if (partner || opponents.length > 1) return 'doubles';
  return opponents.length === 1 && sport ? 'singles' : null;
}

export default function LogMatchScreen({ route }: ScreenProps<'LogMatch'>): ReactNode {
  const { sports, city } = useAccount();
  const link = logLink.parse(route.params ?? {});
  const named = useServerData(matchesApi.prefill, prefillRequest(link), {
    enabled: Boolean(link.opponents ?? link.partner ?? link.courtId),
  }).data;
  const personWith = (id?: string): Person | null =>
    named?.people.find((person) => person.id === id) ?? null;
  return (
    <MatchComposer
      title={t('Log match')}
      initial={{
        ...blankDraft(link.sport ?? sports[0], link.day ?? dayIn(city.timeZone, new Date())),
        discipline: link.discipline ?? disciplineIn(link),
        opponents: link.opponents?.map(personWith) ?? [],
        partner: personWith(link.partner),
        court: named?.court ?? null,
        inviteId: link.inviteId,
        score: { ...EMPTY_SCORE_DRAFT, ending: link.ending ?? 'completed' },
      }}
      renderOtherWays={(draft, leave) => <OtherWaysToScore draft={draft} leave={leave} />}
      send={(match) => matchOutbox.submit(randomUUID(), match)}
      onSent={useAfterLogging()}
    />
  );
}
