/** Taking my data with me, and leaving. */
import { EXPORT_FILE_NAME, privacyApi } from '@core/api/privacy';
import { t } from '@core/language';
import deleteOutline from '@iconify-icons/mdi/delete-outline';
import downloadOutline from '@iconify-icons/mdi/download-outline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTask } from '@/hooks';
import { authHeaders, call } from '@/services/api/client';
import { saveFromServer } from '@/services/device/saveFromServer';
import { appParts } from '@/services/parts';
import { ItemRow } from '../common';

async function saveMyData(): Promise<void> {
  // The device's downloader can't show the server's reason for a refusal.
  await call(privacyApi.mayExport, {});
  const { exportFile } = privacyApi;
  await saveFromServer(EXPORT_FILE_NAME, exportFile.produces, {
    uri: appParts().apiUrl + exportFile.path,
    headers: authHeaders(),
  });
}

export default function OwnDataRows(): ReactNode {
  const navigation = useNavigation();
  const save = useTask(saveMyData);
  return (
    <>
      <ItemRow
        icon={downloadOutline}
        title={t('Download my data')}
        detail={
          save.isBusy ? t('Downloading your file…') : t('All that we hold about you, in one file')
        }
        end={null}
        onPress={() => save.isBusy || save.run()}
      />
      <ItemRow
        icon={deleteOutline}
        title={t('Delete account')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </>
  );
}
