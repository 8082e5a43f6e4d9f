/** The form of a new event or of one that exists. What can no longer change is only stated. */
import { tournamentForm, type Tournament, type TournamentForm } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { describeDraw, FORMAT_NAMES, formatOf, kindOfEvent } from '@core/tournament';
import lockOutline from '@iconify-icons/mdi/lock-outline';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useLeaveGuard, useServerForm } from '@/hooks';
import { formatRules } from '@/services/tournaments/format';
import {
  Callout,
  FormText,
  ItemRow,
  PageFrame,
  Panel,
  SubmitAction,
  SwitchRow,
  AppText,
} from '../../common';
import ContactFields from '../../common/fields/ContactFields';
import EntryFields from './EntryFields';
import type { FieldProps } from './fieldProps';
import FormatFields from './FormatFields';
import EventKindFields from './EventKindFields';
import LeaguePrice from './LeaguePrice';
import DatesAndVenueFields from './DatesAndVenueFields';

interface Props {
  title: string;
  initial: TournamentForm;
  existing?: Tournament;
  save: (form: TournamentForm) => Promise<void>;
}

function whenFull(value: TournamentForm): string | null {
  if (!tournamentForm.shape.places.safeParse(value.places).success) return null;
  return [
    value.discipline === 'doubles'
      ? t('With all {count} pairs:', { count: value.places })
      : t('With all {count} players:', { count: value.places }),
    ...describeDraw(value.places, value),
  ].join('\n');
}

export default function EventBuilder({ title, initial, existing, save }: Props): ReactNode {
  const form = useServerForm(tournamentForm, initial, save);
  const { control, formState } = form;
  const value = useWatch({ control }) as TournamentForm;
  useLeaveGuard(formState.isDirty && !form.isBusy);
  const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };
  const fields: FieldProps = { form, value, change: (changes) => form.setValues(changes, options) };

  return (
    <PageFrame
      title={title}
      footer={<SubmitAction form={form} label={existing ? t('Save') : t('Save draft')} />}
    >
      <Panel>
        <FormText control={control} name="name" label={t('Event name')} autoCapitalize="words" />
        {existing?.entries.length ? (
          <ItemRow
            icon={lockOutline}
            title={kindOfEvent(existing)}
            detail={t('Fixed while it has entrants')}
          />
        ) : (
          <EventKindFields {...fields} />
        )}
      </Panel>
      <DatesAndVenueFields {...fields} existing={existing} />
      <EntryFields {...fields} />
      <Panel title={t('Format')}>
        {existing?.draw ? (
          <ItemRow
            icon={lockOutline}
            title={t('{format}, fixed by the draw', { format: FORMAT_NAMES[existing.format] })}
            detail={formatRules(existing)}
          />
        ) : (
          <>
            <FormatFields {...fields} />
            <Callout tone="mint" text={whenFull(value)} />
          </>
        )}
        {formatOf(value).isLeague && existing?.format !== value.format && <LeaguePrice />}
        <SwitchRow
          label={t('Players enter results')}
          detail={t('Each can enter the score of their own match. Only you correct one.')}
          value={value.playersEnterResults}
          onChange={(playersEnterResults) => fields.change({ playersEnterResults })}
        />
      </Panel>
      <Panel title={t('Contact')}>
        <AppText tone="muted">
          {t('Adults who are signed in see this. The public page doesn’t show it.')}
        </AppText>
        <ContactFields control={control} />
      </Panel>
      <FormText
        control={control}
        name="about"
        label={t('Notes for entrants (optional)')}
        multiline
      />
    </PageFrame>
  );
}
