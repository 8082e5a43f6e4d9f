/** Taking my data with me, and leaving. */
import { privacyApi } from '@core/api/privacy';
import deleteOutline from '@iconify-icons/mdi/delete-outline';
import downloadOutline from '@iconify-icons/mdi/download-outline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTask } from '@/hooks';
import { call } from '@/services/api/client';
import { saveFile } from '@/services/device/share';
import { ItemRow } from '../common';

// The file carries every photo that the user uploaded.
const EXPORT_TIMEOUT_MS = 180_000;

async function saveMyData(): Promise<void> {
  const data = await call(privacyApi.exportData, {}, { timeout: EXPORT_TIMEOUT_MS });
  await saveFile('letcord-data.json', 'application/json', JSON.stringify(data, null, 2));
}

export default function OwnDataRows(): ReactNode {
  const navigation = useNavigation();
  const save = useTask(saveMyData);
  return (
    <>
      <ItemRow
        icon={downloadOutline}
        title="Download my data"
        detail={save.isBusy ? 'Preparing your file…' : 'All that we hold about you, in one file'}
        end={null}
        onPress={() => save.isBusy || save.run()}
      />
      <ItemRow
        icon={deleteOutline}
        title="Delete account"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </>
  );
}
