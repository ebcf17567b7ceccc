import { formatDetentionNotice } from '@haulworthy/domain';
import { AppText, Button, Card, EmptyState, Screen } from '../../components/ui/index.js';
import { useDetentionSession } from '../../hooks/useDetentionSessions.js';
import { useNow } from '../../hooks/useNow.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useSharing } from '../../hooks/useSharing.js';

export function DetentionNoticeScreen({ route }) {
  const { session, job } = useDetentionSession(route.params.sessionId);
  const { settings } = useSettings();
  const { shareText } = useSharing();
  const now = useNow();
  if (!session || session.departAt) {
    return (
      <Screen>
        <EmptyState
          icon="hourglass-outline"
          title="This clock has stopped"
          message="There is no notice to send."
        />
      </Screen>
    );
  }
  const notice = formatDetentionNotice({ session, job, settings, now });
  return (
    <Screen
      footer={
        <Button label="Send notice" icon="paper-plane-outline" onPress={() => shareText(notice)} />
      }
    >
      <AppText color="muted">
        Many brokers pay detention only if they hear before free time ends.
      </AppText>
      <Card>
        <AppText selectable>{notice}</AppText>
      </Card>
    </Screen>
  );
}
