import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import * as conversationsApi from '../api/conversations.js';
import { useDatabase } from '../context/database.js';
import { useAppForeground } from './useAppForeground.js';
import { useIdempotentPost } from './useIdempotentPost.js';
import { getListingKey } from './useListings.js';
import { usePagedQuery } from './usePagedQuery.js';

const INBOX_POLL_INTERVAL_MS = 20_000;
const THREAD_POLL_INTERVAL_MS = 5000;

const getThreadKey = (conversationId) => ['thread', conversationId];

/** Query options that fetch when the screen gains focus, and poll while it has focus. */
const usePollingOptions = (refetchInterval) => ({ enabled: useIsFocused(), refetchInterval });

function useThreadRefresh(conversationId) {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: getThreadKey(conversationId) });
}

export function useConversations() {
  const { api } = useDatabase();
  return usePagedQuery(
    ['conversations'],
    (cursor) => conversationsApi.getConversations(api, cursor),
    usePollingOptions(INBOX_POLL_INTERVAL_MS),
  );
}

export function useUnreadMessageCount() {
  const { api } = useDatabase();
  const { data: unreadCount = 0 } = useQuery({
    queryKey: ['unreadMessageCount'],
    queryFn: () => conversationsApi.getUnreadCount(api),
    ...usePollingOptions(INBOX_POLL_INTERVAL_MS),
  });
  return unreadCount;
}

/** Returns the conversation and its loaded messages, oldest first, and marks them as read. */
export function useThread(conversationId) {
  const { api } = useDatabase();
  const { query, items } = usePagedQuery(
    getThreadKey(conversationId),
    (cursor) => conversationsApi.getThread(api, conversationId, cursor),
    usePollingOptions(THREAD_POLL_INTERVAL_MS),
  );
  useAppForeground(useThreadRefresh(conversationId));

  const newestUnreadId = items.find((message) => message.isUnread)?.id;
  useEffect(() => {
    // After a failure the messages stay unread until the thread is opened again.
    if (newestUnreadId) conversationsApi.putRead(api, conversationId, newestUnreadId).catch(noop);
  }, [api, conversationId, newestUnreadId]);

  const messages = useMemo(() => [...items].reverse(), [items]);
  return { query, conversation: query.data?.pages[0].conversation, messages };
}

export function useConversationActions(conversationId) {
  const { api } = useDatabase();
  const refreshThread = useThreadRefresh(conversationId);
  const postMessage = useIdempotentPost((message) =>
    conversationsApi.postMessage(api, conversationId, message),
  );
  return {
    sendMessage: (message) => postMessage(message).then(refreshThread),
    answerRequest: (state) =>
      conversationsApi.putAnswer(api, conversationId, state).then(refreshThread),
    setBlocked: (isBlocked) =>
      conversationsApi.putBlock(api, conversationId, isBlocked).then(refreshThread),
  };
}

/** Returns a function that sends a message request and resolves to the id of its conversation. */
export function useSendRequest(listingId) {
  const { api } = useDatabase();
  const queryClient = useQueryClient();
  return useIdempotentPost(async (request) => {
    await conversationsApi.postRequest(api, { ...request, listingId });
    await queryClient.invalidateQueries({ queryKey: getListingKey(listingId) });
  });
}
