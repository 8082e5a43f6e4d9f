import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsInView } from '../useIsInView';
import { followRoom, markRead } from '@/services/chat/readMarks';
import {
  forgetOlderMessages,
  loadOlderMessages,
  threadQuery,
  type CachedThread,
} from '@/services/chat/threadCache';

interface Loading {
  error: Error | null;
  refetch: () => unknown;
}

export interface Thread extends Loading {
  cached: CachedThread | undefined;
  /** Present while earlier messages remain. */
  older: Loading | null;
}

/** A thread's messages, kept up to date and marked as read while they are in view. */
export function useThread(threadId: string | null, isRoom: boolean): Thread {
  const isInView = useIsInView();
  const {
    data: cached,
    error,
    isFetchedAfterMount,
    refetch,
  } = useQuery({ ...threadQuery(threadId), subscribed: useIsFocused() });
  const paging = useMutation({ mutationFn: loadOlderMessages });

  const unreadUpTo = cached && cached.upTo > cached.readByMe ? cached.upTo : null;
  useEffect(() => {
    if (threadId && unreadUpTo && isInView) markRead(threadId, unreadUpTo);
  }, [threadId, unreadUpTo, isInView]);

  // What was there on opening is marked at once.
  const isFollowed = isRoom && isInView && isFetchedAfterMount;
  useEffect(
    () => (threadId && isFollowed ? followRoom(threadId) : undefined),
    [threadId, isFollowed],
  );

  useEffect(() => (threadId ? () => forgetOlderMessages(threadId) : undefined), [threadId]);

  const older =
    threadId && cached && cached.after > 0
      ? { error: paging.error, refetch: () => paging.isPending || paging.mutate(threadId) }
      : null;
  return { cached, error, refetch, older };
}
