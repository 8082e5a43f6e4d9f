/** A guardian deletes their child's account. */
import { guardianApi } from '@core/api/guardians';
import { t } from '@core/language';
import { firstName } from '@core/text';
import type { ReactNode } from 'react';
import { DetailFrame, ItemRow } from '@/components/common';
import DeletionForm from '@/components/privacy/DeletionForm';
import { useServerData } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { call } from '@/services/api/client';
import { toast } from '@/stores/prompts';

export default function DeleteChildScreen({
  route: { params },
  navigation,
}: ScreenProps<'DeleteChild'>): ReactNode {
  async function remove(body: { password: string }): Promise<void> {
    await call(guardianApi.deleteChild, { params, body });
    navigation.popTo('Guardian');
    toast(t('The account is deleted.'));
  }

  return (
    <DetailFrame
      title={t('Delete child’s account')}
      source={useServerData(guardianApi.child, { params })}
    >
      {({ name }) => (
        <>
          <ItemRow
            person={{ name, photoId: null }}
            title={name}
            detail={t('Your own account stays.')}
          />
          <DeletionForm
            question={t('Delete {name}’s account for good?', { name: firstName(name) })}
            remove={remove}
          />
        </>
      )}
    </DetailFrame>
  );
}
