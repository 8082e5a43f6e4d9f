/** The form of a new event or of one that exists. What can no longer change is only stated. */
import { tournamentForm, type Tournament, type TournamentForm } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { kindOfEvent } from '@core/tournament';
import lockOutline from '@iconify-icons/mdi/lock-outline';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useLeaveGuard } from '@/hooks';
import { useServerForm } from '@/hooks/useServerForm';
import { hasCategories } from '@/services/tournaments/categories';
import { Callout, ItemRow, PageFrame, Panel, SubmitAction, AppText } from '../../common';
import FormText from '../../common/fields/FormText';
import ContactFields from '../../common/fields/ContactFields';
import EntryFields from './EntryFields';
import type { FieldProps } from './fieldProps';
import FormatPanel from './FormatPanel';
import EventKindFields from './EventKindFields';
import DatesAndVenueFields from './DatesAndVenueFields';

interface Props {
  title: string;
  initial: TournamentForm;
  existing?: Tournament;
  save: (form: TournamentForm) => Promise<void>;
}

export default function EventBuilder({ title, initial, existing, save }: Props): ReactNode {
  const form = useServerForm(tournamentForm, initial, save);
  const { control, formState } = form;
  const value = useWatch({ control }) as TournamentForm;
  useLeaveGuard(formState.isDirty && !form.isBusy);
  const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };
  const fields: FieldProps = { form, value, change: (changes) => form.setValues(changes, options) };
  const isOneOfSeveral = existing !== undefined && hasCategories(existing);

  return (
    <PageFrame
      title={title}
      footer={<SubmitAction form={form} label={existing ? t('Save') : t('Save draft')} />}
    >
      {isOneOfSeveral && (
        <Callout
          text={t(
            'The event’s name, sport, dates, venue, fee, contact and notes are the same in all its categories.',
          )}
        />
      )}
      <Panel>
        <FormText control={control} name="name" label={t('Event name')} autoCapitalize="words" />
        {(isOneOfSeveral || Boolean(initial.categoryName)) && (
          <FormText
            control={control}
            name="categoryName"
            label={t('Category name')}
            autoCapitalize="words"
          />
        )}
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
      <FormatPanel {...fields} existing={existing} />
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
