/** Proposes a time and court for a league fixture to its other players. */
import { invitesApi, type InviteSetup } from '@core/api/invites';
import { fixturePlansApi } from '@core/api/schedule';
import type { Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import type { FixtureView } from '@core/tournament';
import calendarRemove from '@iconify-icons/mdi/calendar-remove-outline';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import {
  EditFrame,
  PageFrame,
  StatusMessage,
  SubmitAction,
  WaitingFrame,
} from '@/components/common';
import { NO_TIME, timeAndCourtOf, whenAndWhere } from '@/components/invites/compose/drafts';
import WhenAndWhereFields from '@/components/invites/compose/WhenAndWhereFields';
import FixtureTile from '@/components/tournaments/draw/FixtureTile';
import { useTournament } from '@/hooks/tournaments/useTournament';
import { useAccount, useServerData } from '@/hooks';
import { useServerForm } from '@/hooks/useServerForm';
import type { ScreenProps } from '@/navigation/types';
import { call } from '@/services/api/client';
import { dotted, formatDay } from '@/services/format';
import { opponentsToArrangeWith } from '@/services/invites/opponentsToArrangeWith';
import { drawViewOf } from '@/services/tournaments/drawView';
import { toast } from '@/stores/prompts';

const screenTitle = (): string => t('Propose a time');

interface Props {
  event: Tournament;
  fixture: FixtureView;
  setup: InviteSetup;
  opponentIds: string[];
  onSent: () => void;
}

function FixtureTimeEditor({ event, fixture, setup, opponentIds, onSent }: Props): ReactNode {
  const { no } = fixture;
  const form = useServerForm(
    whenAndWhere,
    { startsAt: NO_TIME, court: setup.court },
    async (draft): Promise<void> => {
      await call(fixturePlansApi.propose, {
        params: { id: event.id, no },
        body: timeAndCourtOf(draft, event.timeZone),
      });
      toast(t('Proposal sent.'));
      onSent();
    },
  );
  return (
    <FormProvider {...form}>
      <PageFrame
        title={screenTitle()}
        footer={<SubmitAction form={form} label={t('Send proposal')} />}
      >
        <FixtureTile
          isStill
          event={event}
          fixture={fixture}
          caption={dotted(
            event.fullName,
            fixture.name,
            !fixture.startsAt && fixture.day && formatDay(fixture.day),
          )}
        />
        <WhenAndWhereFields
          city={setup.cities[0]}
          sport={event.sport}
          playerIds={opponentIds}
          match={{ fixture: { tournamentId: event.id, no } }}
        />
      </PageFrame>
    </FormProvider>
  );
}

export default function ProposeFixtureTimeScreen({
  route: { params },
  navigation,
}: ScreenProps<'ProposeFixtureTime'>): ReactNode {
  const account = useAccount();
  const source = useTournament(params.id);
  const event = source.data;
  const fixture = drawViewOf(event).fixtures[Number(params.no)];
  const setup = useServerData(
    invitesApi.setup,
    { query: { cityId: event?.cityId, courtId: event?.courtId ?? undefined } },
    { enabled: event !== undefined },
  );
  if (!event) return <WaitingFrame title={screenTitle()} source={source} />;

  const toFixture = (): void => navigation.popTo('Fixture', params);
  const opponents = fixture ? opponentsToArrangeWith(account.id, event, fixture) : [];
  if (opponents.length === 0) {
    return (
      <PageFrame title={screenTitle()}>
        <StatusMessage
          icon={calendarRemove}
          title={t('This match isn’t yours to arrange')}
          action={{ label: t('See the match'), onPress: toFixture }}
        />
      </PageFrame>
    );
  }
  return (
    <EditFrame title={screenTitle()} source={setup}>
      {(loaded) => (
        <FixtureTimeEditor
          event={event}
          fixture={fixture}
          setup={loaded}
          opponentIds={opponents.map(({ id }) => id)}
          onSent={toFixture}
        />
      )}
    </EditFrame>
  );
}
