import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, QueryScreen, QueryState, ScreenFrame, Stack } from '../../components/ui/index.js';
import { useThread } from '../../hooks/useConversations.js';
import { SPACING } from '../../styles/theme.js';
import { ConversationFooter } from './ConversationFooter.js';
import { ConversationHeader } from './ConversationHeader.js';
import { MessageBubble } from './MessageBubble.js';

// The list opens at the newest message, and follows new ones unless the user has scrolled up.
const SCROLL_ANCHOR = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };

export function ConversationScreen({ route, navigation }) {
  const { query, conversation, messages } = useThread(route.params.conversationId);
  const listRef = useRef();
  const otherName = conversation?.otherName;
  useEffect(() => {
    if (otherName) navigation.setOptions({ title: otherName });
  }, [navigation, otherName]);

  if (!conversation) return <QueryScreen query={query} />;
  const earlierButton = (
    <Button label="Earlier messages" variant="text" onPress={() => query.fetchNextPage()} />
  );
  // A notification can switch this screen to another conversation, which must not get the draft.
  return (
    <ScreenFrame key={conversation.id} footer={<ConversationFooter conversation={conversation} />}>
      <ConversationHeader conversation={conversation} />
      <QueryState query={query} />
      {/* The keyboard shrinks the list, which would hide the newest messages. */}
      <Stack fill onLayout={() => listRef.current?.scrollToEnd({ animated: false })}>
        <FlashList
          ref={listRef}
          data={messages}
          keyExtractor={(message) => message.id}
          renderItem={({ item }) => (
            <View style={styles.message}>
              <MessageBubble message={item} otherName={otherName} />
            </View>
          )}
          ListHeaderComponent={query.hasNextPage ? earlierButton : null}
          maintainVisibleContentPosition={SCROLL_ANCHOR}
          keyboardShouldPersistTaps="handled"
        />
      </Stack>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
