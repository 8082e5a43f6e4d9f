/** Proposes another time or court for a match. */
import { invitesApi, type Invite } from '@core/api/invites';
import { movesAtOnce, stillIn } from '@core/invites';
import { t } from '@core/language';
import { wallTimeIn } from '@core/time';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit/array';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';
import { Callout, EditFrame, PageFrame, SubmitAction } from '@/components/common';
import {
  timeAndCourtOf,
  whenAndWhere,
  type WhenAndWhere,
} from '@/components/invites/compose/drafts';
import WhenAndWhereFields from '@/components/invites/compose/WhenAndWhereFields';
import { useServerData } from '@/hooks';
import { useServerForm } from '@/hooks/useServerForm';
import type { ScreenProps } from '@/navigation/types';
import { call } from '@/services/api/client';
import { formatOtherPlayers, formatDayAndTime } from '@/services/invites/words';
import { toast } from '@/stores/prompts';

const screenTitle = (): string => t('Another time');

const proposalDraft = whenAndWhere.extend({ version: z.int() });

/** It starts from the latest that anyone has proposed. */
function draftOf(invite: Invite): WhenAndWhere {
  const { startsAt, court } = invite.proposal ?? invite;
  return { startsAt: wallTimeIn(invite.city.timeZone, startsAt), court };
}

function consequence(invite: Invite): string {
  if (invite.opening?.isGroup) {
    return invite.opening.weekly
      ? t('Only this week moves. We’ll tell the players, and their answers stand.')
      : t('We’ll tell the players, and their answers stand.');
  }
  const when = formatDayAndTime(invite.startsAt, invite.city.timeZone);
  const names = formatOtherPlayers(invite);
  return movesAtOnce(invite)
    ? t('This replaces {when}. {names} will be asked to accept it.', { names, when })
    : t('{names} will be asked to accept it. Until then the match stays on {when}.', {
        names,
        when,
      });
}

function ProposalEditor({ invite }: { invite: Invite }): ReactNode {
  const navigation = useNavigation();
  const { id, city, version } = invite;
  const others = stillIn(invite.others);
  const needsAnswers = others.length > 0 && !invite.opening?.isGroup;
  const form = useServerForm(
    proposalDraft,
    { ...draftOf(invite), version },
    async (draft): Promise<void> => {
      await call(invitesApi.propose, {
        params: { id },
        body: { ...timeAndCourtOf(draft, city.timeZone), version: draft.version },
      });
      toast(needsAnswers ? t('Proposal sent.') : t('Match moved.'));
      navigation.goBack();
    },
  );
  const [openedVersion] = useState(version);
  return (
    <FormProvider {...form}>
      <PageFrame
        title={screenTitle()}
        footer={
          <SubmitAction form={form} label={needsAnswers ? t('Send proposal') : t('Move match')} />
        }
      >
        {version !== openedVersion && !form.isBusy && (
          <Callout
            tone="caution"
            text={t('This match changed while you were here. Check the time and court.')}
          />
        )}
        {(needsAnswers || invite.opening?.isGroup) && <Callout text={consequence(invite)} />}
        <WhenAndWhereFields
          city={city}
          sport={invite.sport}
          playerIds={needsAnswers ? compact(others.map((player) => player.id)) : []}
          match={invite}
        />
      </PageFrame>
    </FormProvider>
  );
}

export default function ProposeTimeScreen({ route }: ScreenProps<'ProposeTime'>): ReactNode {
  return (
    <EditFrame
      title={screenTitle()}
      source={useServerData(invitesApi.get, { params: route.params })}
    >
      {(invite) => <ProposalEditor key={invite.id} invite={invite} />}
    </EditFrame>
  );
}
