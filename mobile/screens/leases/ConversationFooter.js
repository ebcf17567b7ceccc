import { MAX_CONVERSATION_MESSAGE_LENGTH } from '@haulworthy/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TextBox, useDiscardConfirmation } from '../../components/form/index.js';
import { NotificationPermissionBanner } from '../../components/NotificationPermissionBanner.js';
import { Banner, Button, IconButton, Row } from '../../components/ui/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useConversationActions } from '../../hooks/useConversations.js';

const STATE_NOTICES = {
  requested: { icon: 'time', message: 'Request sent. You can write more once the owner accepts.' },
  declined: { icon: 'close-circle', message: 'The owner declined your request.' },
  closed: { icon: 'archive', message: 'This conversation is closed.' },
};

function MessageComposer({ onSend }) {
  const [draft, setDraft] = useState('');
  const body = draft.trim();
  useDiscardConfirmation(body !== '');

  const { run: sendDraft, isRunning } = useAction(async () => {
    if (!body) return;
    await onSend({ body });
    // Text that was typed during the request is kept.
    setDraft((currentDraft) => currentDraft.replace(draft, ''));
  });

  return (
    <TextBox
      label="Message"
      value={draft}
      onChangeText={setDraft}
      maxLength={MAX_CONVERSATION_MESSAGE_LENGTH}
      enterKeyHint="send"
      submitBehavior="submit"
      onSubmitEditing={sendDraft}
      trailing={
        <IconButton icon="send" label="Send" disabled={!body || isRunning} onPress={sendDraft} />
      }
    />
  );
}

/** What the user can do next in `conversation`. */
export function ConversationFooter({ conversation: { id, state, isOwner, otherName } }) {
  const { sendMessage, answerRequest, setBlocked } = useConversationActions(id);
  const acceptRequest = () => answerRequest('accepted');

  if (state === 'accepted') return <MessageComposer onSend={sendMessage} />;
  if (state === 'blocked') {
    return (
      <>
        <Banner tone="muted" icon="ban" message={`You blocked ${otherName}.`} />
        <Button label="Unblock" variant="secondary" onPress={() => setBlocked(false)} />
      </>
    );
  }
  if (isOwner && state === 'requested') {
    return (
      <Row wrap>
        <Button
          label="Decline"
          variant="secondary"
          onPress={() => answerRequest('declined')}
          style={styles.answer}
        />
        <Button label="Accept" onPress={acceptRequest} style={styles.answer} />
      </Row>
    );
  }
  if (isOwner && state === 'declined') {
    return (
      <>
        <Banner tone="muted" icon="close-circle" message="You declined this request." />
        <Button label="Accept after all" variant="secondary" onPress={acceptRequest} />
      </>
    );
  }
  return (
    <>
      {state === 'requested' && <NotificationPermissionBanner subject="message alerts" />}
      <Banner tone="muted" {...STATE_NOTICES[state]} />
    </>
  );
}

const styles = StyleSheet.create({ answer: { flexGrow: 1 } });
