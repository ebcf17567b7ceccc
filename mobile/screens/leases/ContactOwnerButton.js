import { conversationRequestSchema } from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormDialog, TextField, useSchemaForm } from '../../components/form/index.js';
import { Button } from '../../components/ui/index.js';
import { useSendRequest } from '../../hooks/useConversations.js';
import { useSettings } from '../../hooks/useSettings.js';

function RequestDialog({ listingId, onSent, onClose }) {
  const { settings } = useSettings();
  const sendRequest = useSendRequest(listingId);
  const form = useSchemaForm(conversationRequestSchema, {
    requesterName: settings.name ?? '',
    body: '',
  });
  return (
    <FormDialog
      form={form}
      title="Message the owner"
      submitLabel="Send request"
      onSubmit={async (request) => onSent(await sendRequest(request))}
      onClose={onClose}
    >
      <TextField
        name="requesterName"
        label="Your name"
        hint="Your email stays hidden."
        autoCapitalize="words"
      />
      <TextField
        name="body"
        label="Message"
        hint="You can write more once they accept."
        multiline
      />
    </FormDialog>
  );
}

export function ContactOwnerButton({ listing }) {
  const navigation = useNavigation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const openConversation = (conversationId) =>
    navigation.navigate('Conversation', { conversationId }, { pop: true });
  return (
    <>
      {listing.conversationId ? (
        <Button
          label="Open conversation"
          icon="chatbubbles-outline"
          onPress={() => openConversation(listing.conversationId)}
        />
      ) : (
        <Button
          label="Message the owner"
          icon="chatbubble-outline"
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      {isDialogOpen && (
        <RequestDialog
          listingId={listing.id}
          onSent={openConversation}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
