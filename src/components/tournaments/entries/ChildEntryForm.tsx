/** A guardian enters their child, under the name that the organiser will see. */
import { entriesApi } from '@core/api/tournamentEntries';
import { entrantName, type Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { useSheetGuard } from '@/hooks/useLeaveGuard';
import { useServerForm } from '@/hooks/useServerForm';
import { call } from '@/services/api/client';
import { ChipChoices, SubmitAction } from '../../common';
import FormText from '../../common/fields/FormText';

interface Props {
  event: Tournament;
  onDone: () => void;
}

const names = z.object({ child: entrantName, partner: entrantName.optional() });

export default function ChildEntryForm({ event, onDone }: Props): ReactNode {
  const { children } = event;
  const isPair = event.discipline === 'doubles';
  const [childId, setChildId] = useState(children[0].id);
  const form = useServerForm(
    names,
    { child: children[0].name, partner: isPair ? '' : undefined },
    async ({ child, partner }) => {
      const body = {
        child: { id: childId, name: child },
        partner: partner ? { name: partner } : undefined,
      };
      await call(entriesApi.join, { params: { id: event.id }, body });
      onDone();
    },
  );
  useSheetGuard(form.formState.isDirty && !form.isBusy);

  function choose(chosenId: string): void {
    setChildId(chosenId);
    form.setValue('child', children.find(({ id }) => id === chosenId)?.name ?? '');
  }

  return (
    <>
      {children.length > 1 && (
        <ChipChoices
          label={t('Who plays?')}
          options={children.map(({ id, name }) => ({ value: id, label: name }))}
          value={childId}
          onChange={choose}
        />
      )}
      <FormText
        control={form.control}
        name="child"
        label={t('Name for the organiser')}
        hint={t(
          'The organiser can’t see or contact your child’s account. Public pages show initials.',
        )}
        autoCapitalize="words"
      />
      {isPair && (
        <FormText
          control={form.control}
          name="partner"
          label={t('Partner’s name')}
          hint={t('If their guardian enters the same two names, the results count for both.')}
          autoCapitalize="words"
        />
      )}
      <SubmitAction form={form} label={t('Send the entry')} />
    </>
  );
}
