import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmButton } from '../../components/modal/ConfirmButton.js';
import { useConfirm } from '../../components/modal/ConfirmProvider.js';
import { Button } from '../../components/ui/index.js';
import { useClaimSharing } from '../../hooks/useClaimSharing.js';
import { useDetentionSessions } from '../../hooks/useDetentionSessions.js';
import { CorrectStopDialog } from './CorrectStopDialog.js';
import { describeSession } from './describeSession.js';

export function MainSessionAction({ session, job, needsRate }) {
  const confirm = useConfirm();
  const { stopDetention, setClaimStatus } = useDetentionSessions();
  const { shareClaim } = useClaimSharing(session, job);

  // The share sheet does not report whether anything was sent.
  async function shareAndConfirm() {
    await shareClaim();
    if (session.claimStatus !== 'draft' || !describeSession(session).amount) return;
    const isSent = await confirm({
      title: 'Did you send the claim?',
      message: 'A sent claim shows in Money Owed until it is paid.',
      confirmLabel: 'Mark as sent',
      cancelLabel: 'Not yet',
    });
    if (isSent) await setClaimStatus(session, 'sent');
  }

  return session.departAt ? (
    <Button
      label="Share claim PDF"
      icon="share-outline"
      disabled={needsRate}
      onPress={shareAndConfirm}
    />
  ) : (
    <Button label="Stop detention" icon="stop" onPress={() => stopDetention(session)} />
  );
}

export function SecondarySessionActions({ session, job, isEditable }) {
  const navigation = useNavigation();
  const { deleteSession } = useDetentionSessions();
  const { sharePhotos } = useClaimSharing(session, job);
  const [isCorrecting, setIsCorrecting] = useState(false);

  async function deleteAndLeave() {
    await deleteSession(session);
    navigation.goBack();
  }

  return (
    <>
      {(isEditable || !session.departAt) && (
        <Button
          label={session.departAt ? 'Correct the stop time' : 'I forgot to stop the clock'}
          variant="secondary"
          onPress={() => setIsCorrecting(true)}
        />
      )}
      {session.photos.length > 0 && (
        <Button label="Share the photos" variant="secondary" onPress={sharePhotos} />
      )}
      <ConfirmButton
        label="Delete detention"
        variant="danger"
        confirmation={{
          title: 'Delete this detention?',
          message: 'Its times, photos and notes go too.',
          confirmLabel: 'Delete',
          isDestructive: true,
        }}
        onConfirm={deleteAndLeave}
      />
      {isCorrecting && (
        <CorrectStopDialog session={session} onClose={() => setIsCorrecting(false)} />
      )}
    </>
  );
}
