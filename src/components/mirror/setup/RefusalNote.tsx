/** Says what a missing permission costs, and how to give it. */
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { Action, Callout, type Icon, type Tone } from '@/components/common';
import { permissionHelp } from '@/services/mirror/permissionHelp';

interface Props {
  icon: Icon;
  tone: Tone;
  consequence: string;
}

export default function RefusalNote({ icon, tone, consequence }: Props): ReactNode {
  const { steps, openSettings } = permissionHelp;
  return (
    <>
      <Callout icon={icon} tone={tone} text={`${consequence} ${steps()}`} />
      {openSettings && <Action kind="tonal" label={t('Open Settings')} onPress={openSettings} />}
    </>
  );
}
