import type { ThreadWindow } from '@core/api/chat';
import { useIsFocused } from '@react-navigation/native';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function';
import { useEffect } from 'react';
import { useIsInView } from '@/hooks/useIsInView';
import {
  fetchMessages,
  forgetOlderMessages,
  heldOf,
  loadOlderMessages,
  threadKey,
} from '@/services/chat/threadCache';
import { callLive } from '@/services/live/live';

interface Loading {
  error: Error | null;
  refetch: () => unknown;
}

export interface Thread extends Loading {
  held: ThreadWindow | undefined;
  /** Present while earlier messages remain. */
  older: Loading | null;
}

/** A thread's messages, kept up to date and marked as read while they are in view. */
export function useThread(threadId: string | null): Thread {
  const isFocused = useIsFocused();
  const isInView = useIsInView();
  const {
    data: held,
    dataUpdatedAt,
    error,
    refetch,
  } = useQuery({
    queryKey: threadKey(threadId),
    // From the first number held, not the last, so that a removed message goes from here too.
    queryFn: threadId
      ? ({ signal }) => fetchMessages(threadId, { after: heldOf(threadId)?.after }, signal)
      : skipToken,
    subscribed: isFocused,
  });
  const paging = useMutation({ mutationFn: loadOlderMessages });

  const unreadUpTo = held && held.upTo > held.readByMe ? held.upTo : null;
  useEffect(() => {
    if (!threadId || !unreadUpTo || !isInView) return;
    // A mark that fails is sent again, since a new socket reloads the thread.
    callLive({ type: 'read', threadId, number: unreadUpTo }).catch(noop);
  }, [threadId, unreadUpTo, isInView, dataUpdatedAt]);

  useEffect(() => (threadId ? () => forgetOlderMessages(threadId) : undefined), [threadId]);

  const older =
    threadId && held && held.after > 0
      ? { error: paging.error, refetch: () => paging.isPending || paging.mutate(threadId) }
      : null;
  return { held, error, refetch, older };
}
