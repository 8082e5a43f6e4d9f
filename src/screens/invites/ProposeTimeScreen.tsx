/** Moves a match to another time or court. */
import { invitesApi, type Invite } from '@core/api/invites';
import { stillIn } from '@core/invites';
import { wallTimeIn } from '@core/time';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { Callout, EditFrame, PageFrame, SubmitAction } from '@/components/common';
import { timeAndCourtOf, whenAndWhere } from '@/components/invites/compose/drafts';
import WhenAndWhereFields from '@/components/invites/compose/WhenAndWhereFields';
import { useServerData, useServerForm } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { call } from '@/services/api/client';
import { formatCompany, formatDayAndTime } from '@/services/invites/words';
import { toast } from '@/stores/prompts';

const TITLE = 'Another time';

function ProposalEditor({ invite }: { invite: Invite }): ReactNode {
  const navigation = useNavigation();
  const { id, city, court, startsAt } = invite;
  const others = stillIn(invite.others);
  const form = useServerForm(
    whenAndWhere,
    { startsAt: wallTimeIn(city.timeZone, startsAt), court },
    async (draft): Promise<void> => {
      await call(invitesApi.propose, {
        params: { id },
        body: timeAndCourtOf(draft, city.timeZone),
      });
      toast(others.length > 0 ? 'Proposal sent.' : 'Match moved.');
      navigation.goBack();
    },
  );
  return (
    <FormProvider {...form}>
      <PageFrame
        title={TITLE}
        footer={
          <SubmitAction form={form} label={others.length > 0 ? 'Send proposal' : 'Move match'} />
        }
      >
        {others.length > 0 && (
          <Callout
            text={`This replaces ${formatDayAndTime(startsAt, city.timeZone)}. ${formatCompany(invite)} will be asked to accept it.`}
          />
        )}
        <WhenAndWhereFields
          city={city}
          sport={invite.sport}
          playerIds={compact(others.map((player) => player.id))}
          inviteId={id}
        />
      </PageFrame>
    </FormProvider>
  );
}

export default function ProposeTimeScreen({ route }: ScreenProps<'ProposeTime'>): ReactNode {
  return (
    <EditFrame title={TITLE} source={useServerData(invitesApi.get, { params: route.params })}>
      {(invite) => <ProposalEditor invite={invite} />}
    </EditFrame>
  );
}
