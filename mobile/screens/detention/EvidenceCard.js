import {
  detentionNoteSchema,
  formatDateTime,
  formatPosition,
  formatTimeZone,
  listDetentionEvents,
} from '@haulworthy/domain';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { FormDialog, TextField, useSchemaForm } from '../../components/form/index.js';
import { AddPhotoButtons } from '../../components/media/AddPhotoButtons.js';
import { PhotoGrid } from '../../components/media/PhotoGrid.js';
import { useConfirm } from '../../components/modal/ConfirmProvider.js';
import { TimelineItem } from '../../components/TimelineItem.js';
import { AppText, Button, Card, IconButton, Stack } from '../../components/ui/index.js';
import { useDetentionSessions } from '../../hooks/useDetentionSessions.js';
import { useSettings } from '../../hooks/useSettings.js';

const EVENT_PROPS = {
  arrival: { title: 'Arrived', icon: 'enter-outline' },
  photo: { title: 'Photo', icon: 'camera-outline' },
  note: { title: 'Note', icon: 'chatbox-outline' },
  departure: { title: 'Departed', icon: 'exit-outline' },
};
const noteFormSchema = detentionNoteSchema.pick(['text']);

function NoteDialog({ session, onClose }) {
  const { addNote } = useDetentionSessions();
  const form = useSchemaForm(noteFormSchema, { text: '' });
  return (
    <FormDialog
      form={form}
      title="Add a note"
      onSubmit={({ text }) => addNote(session, text)}
      onClose={onClose}
    >
      <TextField
        name="text"
        label="Note"
        hint="Who you spoke to, the door number, the reason given."
        multiline
        autoFocus
      />
    </FormDialog>
  );
}

function EventDetails({ event, session }) {
  if (event.photo) return <PhotoGrid photos={[event.photo]} timeZone={session.timeZone} />;
  if (event.note) return <AppText>{event.note.text}</AppText>;
  if (event.kind === 'departure' && session.correctionReason) {
    return <AppText color="warning">Entered by hand: {session.correctionReason}</AppText>;
  }
  return <AppText>{formatPosition(event)}</AppText>;
}

export function EvidenceCard({ session, isEditable }) {
  const confirm = useConfirm();
  const { region } = useSettings().settings;
  const { updateSession } = useDetentionSessions();
  const [isAddingNote, setIsAddingNote] = useState(false);
  const events = listDetentionEvents(session);

  const addPhoto = (photo) =>
    updateSession(session, ({ photos }) => ({ photos: [...photos, photo] }));

  async function removeEvent(event) {
    const isConfirmed = await confirm({
      title: `Remove this ${event.kind}?`,
      message: 'It will no longer be part of the claim.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await updateSession(session, ({ photos, notes }) => ({
      photos: photos.filter((photo) => !isEqual(photo, event.photo)),
      notes: notes.filter((note) => !isEqual(note, event.note)),
    }));
  }

  const renderRemoveButton = (event) =>
    isEditable && (event.photo || event.note) ? (
      <IconButton
        icon="trash-outline"
        label={`Remove ${event.kind}`}
        color="muted"
        onPress={() => removeEvent(event)}
      />
    ) : null;

  return (
    <Card title={`Evidence (${formatTimeZone(session.timeZone)})`}>
      <Stack gap="none">
        {events.map((event, index) => (
          <TimelineItem
            key={event.photo?.fileId ?? index}
            {...EVENT_PROPS[event.kind]}
            subtitle={formatDateTime(event.at, { region, timeZone: session.timeZone })}
            trailing={renderRemoveButton(event)}
            isLast={index === events.length - 1}
          >
            <EventDetails event={event} session={session} />
          </TimelineItem>
        ))}
      </Stack>
      {isEditable && (
        <Stack gap="sm">
          <AddPhotoButtons
            recoveryTarget={{
              collectionName: 'detentionSessions',
              id: session.id,
              field: 'photos',
              label: 'your detention evidence',
            }}
            onAdd={addPhoto}
          />
          <Button
            label="Add a note"
            icon="chatbox-outline"
            variant="secondary"
            onPress={() => setIsAddingNote(true)}
          />
        </Stack>
      )}
      {isAddingNote && <NoteDialog session={session} onClose={() => setIsAddingNote(false)} />}
    </Card>
  );
}
