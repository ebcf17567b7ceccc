import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ConfirmButton } from '../../components/modal/ConfirmButton.js';
import { ListRow, Row, Stack } from '../../components/ui/index.js';
import { useConversationActions } from '../../hooks/useConversations.js';
import { SPACING, useTheme } from '../../styles/theme.js';

export function ConversationHeader({ conversation }) {
  const { id, state, otherName, listingId, listingTitle } = conversation;
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { setBlocked } = useConversationActions(id);

  return (
    <Row style={[styles.header, { backgroundColor: colors.card, borderColor: colors.border }]}>
      <Stack fill>
        <ListRow
          title={listingTitle}
          accessibilityHint="Opens the listing"
          onPress={() => navigation.navigate('Listing', { listingId })}
        />
      </Stack>
      {state !== 'blocked' && (
        <ConfirmButton
          label="Block"
          variant="text"
          confirmation={{
            title: `Block ${otherName}?`,
            message: 'They will not be able to message you about any listing.',
            confirmLabel: 'Block',
            isDestructive: true,
          }}
          onConfirm={() => setBlocked(true)}
          style={styles.blockButton}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs, borderBottomWidth: 1 },
  blockButton: { paddingHorizontal: SPACING.sm },
});
