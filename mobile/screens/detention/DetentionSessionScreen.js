import { NotificationPermissionBanner } from '../../components/NotificationPermissionBanner.js';
import {
  Banner,
  Button,
  Card,
  MissingRecordScreen,
  Screen,
  UpgradeBanner,
} from '../../components/ui/index.js';
import { useDetentionSession } from '../../hooks/useDetentionSessions.js';
import { useEntitlement } from '../../hooks/useEntitlement.js';
import { ClaimCard } from './ClaimCard.js';
import { DetentionClock } from './DetentionClock.js';
import { DuplicateSessionScreen } from './DuplicateSessionScreen.js';
import { EvidenceCard } from './EvidenceCard.js';
import { MainSessionAction, SecondarySessionActions } from './SessionActions.js';
import { TermsCard } from './TermsCard.js';

export function DetentionSessionScreen({ navigation, route }) {
  const { sessionId } = route.params;
  const { session, job } = useDetentionSession(sessionId);
  const hasPro = useEntitlement().hasTier('pro');
  if (!session) return <MissingRecordScreen subject="detention" />;
  if (session.duplicateOfId) return <DuplicateSessionScreen session={session} />;
  // A claim that has gone to the broker keeps its figures until it is a draft again.
  const isEditable = hasPro && session.claimStatus === 'draft';
  const needsRate = isEditable && !session.ratePerHour;
  const openTerms = () => navigation.navigate('DetentionTerms', { sessionId });
  return (
    <Screen footer={<MainSessionAction session={session} job={job} needsRate={needsRate} />}>
      <UpgradeBanner tier="pro" />
      {session.departAt ? (
        <ClaimCard session={session} />
      ) : (
        <Card>
          <DetentionClock session={session} />
          <NotificationPermissionBanner subject="detention alerts" isTimeCritical />
          {hasPro && (
            <Button
              label="Notify the broker"
              icon="paper-plane-outline"
              variant="secondary"
              onPress={() => navigation.navigate('DetentionNotice', { sessionId })}
            />
          )}
        </Card>
      )}
      {needsRate && (
        <Banner
          tone="warning"
          title="Add the hourly rate"
          message="It is on your rate confirmation, and is kept for next time."
          onPress={openTerms}
        />
      )}
      <TermsCard session={session} job={job} onEdit={isEditable ? openTerms : undefined} />
      <EvidenceCard session={session} isEditable={isEditable} />
      <SecondarySessionActions session={session} job={job} isEditable={isEditable} />
    </Screen>
  );
}
