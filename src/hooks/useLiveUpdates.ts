/** Keeps the app in step with the server: takes in what it pushes, and sends what has been waiting. */
import { channelApi, groupsApi } from '@core/api/club/groups';
import type { LiveEvent } from '@core/api/live';
import { EVERYTHING } from '@core/api/topics';
import { t } from '@core/language';
import { useEffect } from 'react';
import { forgetSession } from '@/services/accounts/session';
import { isReloadedFor } from '@/services/api/refresh';
import { reloadChatList } from '@/services/chat/listCache';
import { isFollowing, sendReadMarks } from '@/services/chat/readMarks';
import { cacheMessage, cacheReadMark } from '@/services/chat/threadCache';
import { checkLive, openLive } from '@/services/live/live';
import { reloader, reloadTopics } from '@/services/live/reloader';
import { watchNetwork } from '@/services/offline/watchNetwork';
import { askServer, watchServer } from '@/services/offline/watchServer';
import { sendOutbox } from '@/services/outbox/sendOutbox';
import { OUTBOX_SENDERS } from '@/services/outboxSenders';
import { cacheResult } from '@/services/tournaments/cacheResult';
import { useConnection } from '@/stores/connection';
import { useOutbox } from '@/stores/outbox';
import { toast } from '@/stores/prompts';
import { useSession } from '@/stores/session';

const reloadRoomLists = reloader({
  predicate: ({ queryKey: [url] }) => url === groupsApi.mine.path || url === channelApi.get.path,
});

const sendWaiting = (): void => void sendOutbox(OUTBOX_SENDERS);

function onAccountClosed(): void {
  // Whoever deleted their account here has been told already.
  if (useSession.getState().account)
    toast(t('This account was paused or deleted, so you’re signed out.'));
  void forgetSession();
}

function onEvent(event: LiveEvent): void {
  if (event.type === 'changed')
    void isReloadedFor(event.requestId).then((isKnown) => isKnown || reloadTopics(event.topics));
  if (event.type === 'result') cacheResult(event);
  if (event.type === 'account-closed') onAccountClosed();
  if (event.type === 'message') {
    cacheMessage(event.message);
    if (event.isDirect) reloadChatList();
    else if (!isFollowing(event.message.threadId)) reloadRoomLists();
    // The chat may be open already, from before it had a thread.
    if (event.isDirect && event.message.number === 1) reloadTopics(['chat']);
  }
  if (event.type === 'read') {
    const isMine = event.readerId === useSession.getState().account?.id;
    cacheReadMark(event.threadId, isMine ? 'readByMe' : 'readByOther', event.number);
    if (isMine && !isFollowing(event.threadId)) {
      reloadChatList();
      reloadRoomLists();
    }
  }
}

function onReady(): void {
  sendReadMarks();
  reloadTopics(EVERYTHING);
  sendWaiting();
}

/** Cuts short the waits between tries, which grow to many seconds. */
function tryAgainNow(): void {
  checkLive();
  sendWaiting();
}

export function useLiveUpdates(): void {
  useEffect(() => {
    const stops = [
      // A socket gives no reason for failing to open.
      openLive({ onReady, onEvent, onUnreached: askServer }),
      watchServer(),
      useOutbox.subscribe(sendWaiting),
      watchNetwork(tryAgainNow),
      useConnection.subscribe((connection, before) => {
        if (connection.serverAnswers && !before.serverAnswers) tryAgainNow();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);
}
