/** The whole screen that writes an invite. Its owner says how it is sent, and where to go then. */
import { cityId, type Person } from '@core/api/fields';
import {
  invitesApi,
  type InviteForm,
  type InviteSetup,
  type InviteSetupQuery,
  type MatchCity,
} from '@core/api/invites';
import { everyGuest, guestProblem } from '@core/invites';
import { t } from '@core/language';
import { usualDiscipline, type Discipline } from '@core/profile';
import { uniq } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useAccount, useLeaveGuard, useServerData } from '@/hooks';
import { useServerForm } from '@/hooks/useServerForm';
import { ChipChoices, EditFrame, PageFrame, SubmitAction } from '../../common';
import FormText from '../../common/fields/FormText';
import { NO_TIME, planDraft, timeAndCourtOf } from './drafts';
import GuestFields, { guestIdsOf, guests } from './GuestFields';
import KindFields from './KindFields';
import TripNote from './TripNote';
import WhenAndWhereFields from './WhenAndWhereFields';

interface Props extends InviteSetupQuery {
  discipline?: Discipline;
  send: (form: InviteForm, city: MatchCity) => Promise<unknown>;
  /** An opponent who can't be changed, such as the other player of a chat. */
  opponent?: Person;
}

const screenTitle = (): string => t('Invite to play');

const inviteDraft = planDraft.extend({ guests, cityId }).superRefine((draft, check) => {
  const message = guestProblem(guestIdsOf(draft.guests, draft.discipline), draft.discipline);
  if (message) check.addIssue({ code: 'custom', path: ['guests'], message });
});

function InviteEditor({
  setup,
  send,
  opponent,
  discipline,
}: Props & { setup: InviteSetup }): ReactNode {
  const { sports } = useAccount();
  const cityOf = (id: number) => setup.cities.find((city) => city.id === id) ?? setup.cities[0];
  const form = useServerForm(
    inviteDraft,
    {
      sport: setup.sport,
      discipline: discipline ?? usualDiscipline(setup.sport),
      guests: { opponent: opponent ?? setup.player ?? undefined },
      cityId: setup.cities[0].id,
      startsAt: NO_TIME,
      court: setup.court,
      note: '',
    },
    ({ guests: invited, startsAt, court, ...plan }) =>
      send(
        {
          ...plan,
          ...guestIdsOf(invited, plan.discipline),
          ...timeAndCourtOf({ startsAt, court }, cityOf(plan.cityId).timeZone),
        },
        cityOf(plan.cityId),
      ),
  );
  const draft = form.watch();
  const city = cityOf(draft.cityId);
  useLeaveGuard(Boolean(draft.note) && !form.isBusy);

  return (
    <FormProvider {...form}>
      <PageFrame
        title={screenTitle()}
        footer={<SubmitAction form={form} label={t('Send invite')} />}
      >
        <KindFields sports={uniq([...sports, setup.sport])} />
        <GuestFields
          value={draft.guests}
          onChange={(invited) =>
            form.setValue('guests', invited, { shouldValidate: form.formState.isSubmitted })
          }
          error={form.formState.errors.guests?.message}
          sport={draft.sport}
          city={city}
          discipline={draft.discipline}
          isOpponentFixed={opponent !== undefined}
        />
        {setup.cities.length > 1 && (
          <ChipChoices
            label={t('City')}
            options={setup.cities.map(({ id, name }) => ({ value: id, label: name }))}
            value={draft.cityId}
            onChange={(id) => {
              form.setValue('cityId', id);
              form.setValue('court', null);
            }}
          />
        )}
        <TripNote city={city} day={draft.startsAt.day} />
        <WhenAndWhereFields
          city={city}
          sport={draft.sport}
          playerIds={everyGuest(guestIdsOf(draft.guests, draft.discipline))}
        />
        <FormText control={form.control} name="note" label={t('Note (optional)')} />
      </PageFrame>
    </FormProvider>
  );
}

export default function InviteComposer({ send, opponent, discipline, ...given }: Props): ReactNode {
  const query = { ...given, playerId: opponent?.id ?? given.playerId };
  // A link to another invite starts a new form.
  const key = JSON.stringify([query, discipline]);
  return (
    <EditFrame key={key} title={screenTitle()} source={useServerData(invitesApi.setup, { query })}>
      {(setup) => (
        <InviteEditor setup={setup} send={send} opponent={opponent} discipline={discipline} />
      )}
    </EditFrame>
  );
}
