/** What can be done with a message that was pressed. */
import { chatApi, type Message } from '@core/api/chat';
import contentCopy from '@iconify-icons/mdi/content-copy';
import flagOutline from '@iconify-icons/mdi/flag-outline';
import { useState, type ReactNode } from 'react';
import { useAccount } from '@/hooks';
import { call } from '@/services/api/client';
import { ItemRow, Panel, ReportSheet, Sheet, Words } from '../common';
import { copyMessage } from './copyMessage';
import { BlockRow, ProfileRow } from './PlayerRows';

interface Props {
  message: Message;
  isRoom: boolean;
  onClose: () => void;
}

export default function MessageMenu({ message, isRoom, onClose }: Props): ReactNode {
  const { id, sender, text } = message;
  const isMine = useAccount().id === sender.id;
  const [isReporting, setReporting] = useState(false);
  const playerId = isRoom && !isMine ? sender.id : null;
  return (
    <>
      <Sheet title={isMine ? 'Your message' : sender.name} isOpen={!isReporting} onClose={onClose}>
        <Words tone="muted" numberOfLines={3}>
          {text}
        </Words>
        <Panel tight>
          <ItemRow
            icon={contentCopy}
            title="Copy"
            end={null}
            onPress={() => copyMessage(text).then(onClose)}
          />
          {playerId && <ProfileRow playerId={playerId} onOpened={onClose} />}
          {!isMine && (
            <ItemRow icon={flagOutline} title="Report message" onPress={() => setReporting(true)} />
          )}
          {playerId && <BlockRow playerId={playerId} name={sender.name} onBlocked={onClose} />}
        </Panel>
      </Sheet>
      <ReportSheet
        title="Report message"
        isOpen={isReporting}
        onClose={onClose}
        send={(body) => call(chatApi.report, { params: { id }, body })}
      />
    </>
  );
}
