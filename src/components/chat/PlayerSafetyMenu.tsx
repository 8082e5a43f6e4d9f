/** The menu on a player's profile and on the chat with them: report and block. */
import { playersApi } from '@core/api/players';
import { firstName } from '@core/text';
import dotsVertical from '@iconify-icons/mdi/dots-vertical';
import flagOutline from '@iconify-icons/mdi/flag-outline';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { call } from '@/services/api/client';
import { IconAction, ItemRow, Panel, ReportSheet, Sheet } from '../common';
import { BlockRow, ProfileRow } from './PlayerRows';

interface Props {
  player: { id: string; name: string };
  isInChat?: boolean;
  isBlocked?: boolean;
}

export default function PlayerSafetyMenu({
  player: { id, name },
  isInChat,
  isBlocked,
}: Props): ReactNode {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<'menu' | 'report' | null>(null);
  const close = (): void => setSheet(null);
  const reportTitle = `Report ${firstName(name)}`;

  function onBlocked(): void {
    close();
    // The profile is gone now, while a chat stays readable.
    if (!isInChat) navigation.goBack();
  }

  return (
    <>
      <IconAction icon={dotsVertical} label="More options" onPress={() => setSheet('menu')} />
      <Sheet title={name} isOpen={sheet === 'menu'} onClose={close}>
        <Panel tight>
          {isInChat && !isBlocked && <ProfileRow playerId={id} onOpened={close} />}
          <ItemRow icon={flagOutline} title={reportTitle} onPress={() => setSheet('report')} />
          {!isBlocked && <BlockRow playerId={id} name={name} onBlocked={onBlocked} />}
        </Panel>
      </Sheet>
      <ReportSheet
        title={reportTitle}
        isOpen={sheet === 'report'}
        onClose={close}
        send={(body) => call(playersApi.report, { params: { id }, body })}
      />
    </>
  );
}
