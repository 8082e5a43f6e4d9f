/** Says what would be read and kept, and asks for consent. */
import { t } from '@core/language';
import eyeOff from '@iconify-icons/mdi/eye-off-outline';
import heartPulse from '@iconify-icons/mdi/heart-pulse';
import trashCan from '@iconify-icons/mdi/trash-can-outline';
import watch from '@iconify-icons/mdi/watch';
import type { ReactNode } from 'react';
import { appParts } from '@/services/parts';
import { Callout, ItemRow, Panel, StatusMessage } from '../../common';
import SyncHealthAction from './SyncHealthAction';

export default function HealthConsentPanel(): ReactNode {
  return (
    <>
      <StatusMessage
        icon={heartPulse}
        title={t('See what each match took')}
        message={t('Your workouts, steps and sleep, beside the matches they belong to.')}
      />
      <Panel>
        <ItemRow
          icon={watch}
          title={t('Totals only')}
          detail={t('We keep each day’s steps and sleep, and each workout’s time and steps.')}
        />
        <ItemRow
          icon={eyeOff}
          title={t('Only you see them')}
          detail={t('Never an opponent, a partner or an advertiser.')}
        />
        <ItemRow
          icon={trashCan}
          title={t('Gone when you say')}
          detail={t('Disconnecting deletes them all.')}
        />
      </Panel>
      <SyncHealthAction link={null} />
      {!appParts().healthStore && (
        <Callout text={t('Connect in the Letcord app on your phone. What it syncs shows here.')} />
      )}
    </>
  );
}
