/** My photo, with the buttons that change it at once. */
import { profileApi } from '@core/api/profile';
import { t } from '@core/language';
import camera from '@iconify-icons/mdi/camera-outline';
import type { ReactNode } from 'react';
import { useAccount, useAction, useTask } from '@/hooks';
import { call } from '@/services/api/client';
import { pickPhotos, shrinkPhoto } from '@/services/device/pickPhotos';
import { Action, Portrait, Row } from '../common';

async function choosePhoto(): Promise<void> {
  const [picked] = await pickPhotos(1);
  if (!picked) return;
  const { base64 } = await shrinkPhoto(picked);
  await call(profileApi.setPhoto, { body: { base64 } });
}

export default function PhotoEditor(): ReactNode {
  const account = useAccount();
  const choose = useTask(choosePhoto);
  const remove = useAction(profileApi.removePhoto);
  return (
    <Row gap="md" wrap>
      <Portrait person={account} size={72} />
      <Action
        kind="tonal"
        icon={camera}
        label={account.photoId ? t('Change photo') : t('Add a photo')}
        isBusy={choose.isBusy}
        onPress={choose.run}
      />
      {account.photoId && (
        <Action
          kind="quiet"
          label={t('Remove')}
          isBusy={remove.isBusy}
          onPress={() => remove.run({})}
        />
      )}
    </Row>
  );
}
