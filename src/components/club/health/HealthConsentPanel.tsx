/** Says what would be read and kept, and asks for consent. */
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
        title="See what each match took"
        message="Your workouts, steps and sleep, beside the matches they belong to."
      />
      <Panel>
        <ItemRow
          icon={watch}
          title="Totals only"
          detail="We keep each day’s steps and sleep, and each workout’s time and steps."
        />
        <ItemRow
          icon={eyeOff}
          title="Only you see them"
          detail="Never an opponent, a partner or an advertiser."
        />
        <ItemRow
          icon={trashCan}
          title="Gone when you say"
          detail="Disconnecting deletes them all."
        />
      </Panel>
      <SyncHealthAction link={null} />
      {!appParts().healthStore && (
        <Callout text="Connect in the Letcord app on your phone. What it syncs shows here." />
      )}
    </>
  );
}
