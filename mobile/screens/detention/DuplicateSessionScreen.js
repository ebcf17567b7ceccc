import { useNavigation } from '@react-navigation/native';
import { ConfirmButton } from '../../components/modal/ConfirmButton.js';
import { Banner, Button, Screen } from '../../components/ui/index.js';
import { useDetentionSessions } from '../../hooks/useDetentionSessions.js';
import { EvidenceCard } from './EvidenceCard.js';

/** A session with `duplicateOfId`. It gives no claim, and can only be merged. */
export function DuplicateSessionScreen({ session }) {
  const navigation = useNavigation();
  const { mergeDuplicate } = useDetentionSessions();
  const showCountedSession = () => navigation.setParams({ sessionId: session.duplicateOfId });

  async function mergeSessions() {
    await mergeDuplicate(session);
    showCountedSession();
  }

  return (
    <Screen
      footer={
        <ConfirmButton
          label="Merge into one"
          confirmation={{
            title: 'Merge the two clocks?',
            message:
              'These photos and notes move to the clock that counts, which keeps its own times.',
            confirmLabel: 'Merge',
          }}
          onConfirm={mergeSessions}
        />
      }
    >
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
