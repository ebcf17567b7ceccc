import { formatDay } from '@haulworthy/domain';
import { NotificationPermissionBanner } from '../../components/NotificationPermissionBanner.js';
import { AppText, Badge, Card, EmptyState, ListRow, Row } from '../../components/ui/index.js';
import { PagedListScreen } from '../../components/ui/PagedListScreen.js';
import { useConversations } from '../../hooks/useConversations.js';
import { useNotificationPermission } from '../../hooks/useNotificationPermission.js';
import { useSettings } from '../../hooks/useSettings.js';

const STATE_BADGES = {
  requested: { label: 'Request sent', icon: 'time' },
  declined: { label: 'Declined', icon: 'close-circle' },
  blocked: { label: 'Blocked', icon: 'ban' },
  closed: { label: 'Closed', icon: 'archive' },
};

function getBadge({ state, isOwner, unreadCount }) {
  if (state === 'requested' && isOwner)
    return { label: 'Needs your answer', tone: 'warning', icon: 'time' };
  if (unreadCount > 0) return { label: `${unreadCount} new`, tone: 'primary', icon: 'chatbubble' };
  return STATE_BADGES[state];
}

function ConversationCard({ conversation, onPress }) {
  const { settings } = useSettings();
  const badge = getBadge(conversation);
  return (
    <Card>
      <ListRow
        title={conversation.otherName}
        subtitle={conversation.listingTitle}
        onPress={onPress}
      >
        <AppText numberOfLines={2}>{conversation.lastMessageBody}</AppText>
        <Row wrap>
          {badge && <Badge {...badge} />}
          <AppText variant="caption" color="muted">
            {formatDay(conversation.lastMessageAt, settings)}
          </AppText>
        </Row>
      </ListRow>
    </Card>
  );
}

export function ConversationsScreen({ navigation }) {
  const { query, items } = useConversations();
  const { permission } = useNotificationPermission();
  return (
    <PagedListScreen
      query={query}
      items={items}
      renderItem={(conversation) => (
        <ConversationCard
          conversation={conversation}
          onPress={() => navigation.navigate('Conversation', { conversationId: conversation.id })}
        />
      )}
      header={permission !== 'granted' && <NotificationPermissionBanner subject="message alerts" />}
      empty={
        <EmptyState
          icon="chatbubbles-outline"
          title="No messages yet"
          message="Open a listing to message its owner. Requests about your listings arrive here too."
        />
      }
    />
  );
}
