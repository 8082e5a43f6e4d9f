/** Keeps a place for someone without an account. */
import { gamesApi, guestForm } from '@core/api/games';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { useSheetGuard } from '@/hooks/useLeaveGuard';
import { useServerForm } from '@/hooks/useServerForm';
import { call } from '@/services/api/client';
import type { OpenMatch } from '@/services/invites/openMatch';
import { Sheet, SubmitAction, SwitchRow } from '../../common';
import FormText from '../../common/fields/FormText';

interface Props {
  game: OpenMatch;
  onClose: () => void;
}

function GuestFields({ game, onClose }: Props): ReactNode {
  const form = useServerForm(guestForm, { name: '', isRegular: false }, (body) =>
    call(gamesApi.addGuest, { params: { id: game.id }, body }).then(onClose),
  );
  useSheetGuard(Boolean(form.formState.dirtyFields.name));
  return (
    <>
      <FormText
        control={form.control}
        name="name"
        label={t('Guest’s name')}
        hint={t('For someone without an account')}
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
      {game.opening.weekly && (
        <SwitchRow
          label={t('Keep their place every week')}
          value={Boolean(form.watch('isRegular'))}
          onChange={(isRegular) => form.setValue('isRegular', isRegular)}
        />
      )}
      <SubmitAction form={form} label={t('Keep a place')} />
    </>
  );
}

export default function AddGuestSheet(props: Props): ReactNode {
  return (
    <Sheet isOpen title={t('Add a guest')} onClose={props.onClose}>
      <GuestFields {...props} />
    </Sheet>
  );
}
