/** The main action of an event before its draw, or of one that takes entries after it. */
import { poolOfBand } from '@core/age';
import type { Account } from '@core/api/accounts';
import { tournamentsApi } from '@core/api/tournaments';
import type { Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { dayIn } from '@core/time';
import { FEWEST_ENTRANTS, isYoungEnough, takesEntries, whyClosed } from '@core/tournament';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAccount, useAction } from '@/hooks';
import { hasMissedItsDates } from '@/services/tournaments/entries';
import { toast } from '@/stores/prompts';
import { Action, Callout, Row } from '../../common';
import AskGuardianAction from '../../accounts/AskGuardianAction';
import EnterAction from '../entries/EnterAction';

interface Props {
  event: Tournament;
}

export function hasNextStep(event: Tournament, { pool, isPlayer }: Account): boolean {
  if (event.draw && (event.isOrganiser || !takesEntries(event))) return false;
  if (event.isOrganiser || event.children.length > 0) return true;
  const isMyPool = pool === poolOfBand(event.ageBand);
  return isMyPool && isPlayer && !event.entries.some(({ isMine }) => isMine);
}

function OrganiserStep({ event }: Props): ReactNode {
  const navigation = useNavigation();
  const publish = useAction(tournamentsApi.publish, { onDone: () => toast(t('Published.')) });
  const params = { id: event.id };
  return (
    <>
      {event.children.length > 0 && <EnterAction event={event} />}
      <Row>
        {hasMissedItsDates(event) && (
          <Action
            grow
            kind="tonal"
            label={t('Change dates')}
            onPress={() => navigation.navigate('EditTournament', params)}
          />
        )}
        {event.status === 'draft' && !hasMissedItsDates(event) && (
          <Action
            grow
            kind="tonal"
            label={t('Publish')}
            isBusy={publish.isBusy}
            onPress={() => publish.run({ params })}
          />
        )}
        {event.entrantCount < FEWEST_ENTRANTS ? (
          <Action
            grow
            label={t('Add entrants')}
            onPress={() => navigation.navigate('Entrants', params)}
          />
        ) : (
          <Action
            grow
            label={t('Preview the draw')}
            onPress={() => navigation.navigate('Draw', params)}
          />
        )}
      </Row>
    </>
  );
}

export default function NextStep({ event }: Props): ReactNode {
  const { pool, ageBand } = useAccount();
  if (event.isOrganiser) return <OrganiserStep event={event} />;
  const closed = whyClosed(event, dayIn(event.timeZone, new Date()));
  if (closed) return <Callout text={closed} />;
  if (pool === 'adult') return <EnterAction event={event} />;
  if (!isYoungEnough(ageBand, event.ageBand))
    return <Callout text={t('This event is for younger players.')} />;
  return <AskGuardianAction subject="tournament" subjectId={event.id} />;
}
