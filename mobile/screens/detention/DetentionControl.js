import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { Button, Icon, Row, Stack, Touchable } from '../../components/ui/index.js';
import { useAdapters } from '../../context/adapters.js';
import { useDetentionSessions } from '../../hooks/useDetentionSessions.js';
import { useEntitlement } from '../../hooks/useEntitlement.js';
import { DetentionClock } from './DetentionClock.js';

const DOUBLE_TAP_INTERVAL_MS = 1000;

/** Starts or stops the detention clock of `job`. Stopping needs no subscription. */
export function DetentionButton({ job, startVariant = 'secondary' }) {
  const navigation = useNavigation();
  const { clock } = useAdapters();
  const { hasTier } = useEntitlement();
  const { findRunningSession, startDetention, stopDetention } = useDetentionSessions();
  const lastPressTimeRef = useRef(0);
  const session = findRunningSession(job);

  // The button changes its meaning at once, so the second half of a double tap would undo the first.
  async function toggleClock() {
    const pressTime = Date.parse(clock.getNow());
    if (Math.abs(pressTime - lastPressTimeRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressTimeRef.current = pressTime;
    await (session ? stopDetention(session) : startDetention(job));
  }

  if (session) return <Button label="Stop detention" icon="stop" onPress={toggleClock} />;
  const isLocked = !hasTier('pro');
  return (
    <Button
      label="Start detention"
      icon={isLocked ? 'lock-closed' : 'hourglass-outline'}
      accessibilityHint={isLocked ? 'Needs Pro' : undefined}
      variant={startVariant}
      onPress={isLocked ? () => navigation.navigate('Paywall', { tier: 'pro' }) : toggleClock}
    />
  );
}

/** The running clock, which opens its session. */
export function DetentionClockLink({ session }) {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('DetentionSession', { sessionId: session.id })}>
      <Row>
        <Stack fill>
          <DetentionClock session={session} />
        </Stack>
        <Icon name="chevron-forward" size={20} color="muted" />
      </Row>
    </Touchable>
  );
}

export function DetentionControl({ job }) {
  const session = useDetentionSessions().findRunningSession(job);
  return (
    <>
      {session && <DetentionClockLink session={session} />}
      <DetentionButton job={job} />
    </>
  );
}
