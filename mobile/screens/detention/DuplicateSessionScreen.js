import { useNavigation } from '@react-navigation/native';
import { useConfirm } from '../../components/modal/ConfirmProvider.js';
import { Banner, Button, Screen } from '../../components/ui/index.js';
import { useDetentionSessions } from '../../hooks/useDetentionSessions.js';
import { EvidenceCard } from './EvidenceCard.js';

/** A session with `duplicateOfId`. It gives no claim, and can only be merged. */
export function DuplicateSessionScreen({ session }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { mergeDuplicate } = useDetentionSessions();
  const showCountedSession = () => navigation.setParams({ sessionId: session.duplicateOfId });

  async function confirmMerge() {
    const isConfirmed = await confirm({
      title: 'Merge the two clocks?',
      message: 'These photos and notes move to the clock that counts, which keeps its own times.',
      confirmLabel: 'Merge',
    });
    if (!isConfirmed) return;
    await mergeDuplicate(session);
    showCountedSession();
  }

  return (
    <Screen footer={<Button label="Merge into one" onPress={confirmMerge} />}>
      <Banner
        tone="warning"
        title="This wait was timed twice"
        message="Only the other clock counts. To claim these times instead, delete the other one."
      />
      <Button label="Open the clock that counts" variant="secondary" onPress={showCountedSession} />
      <EvidenceCard session={session} isEditable={false} />
    </Screen>
  );
}
