import { useEffect, useEffectEvent, useState } from 'react';
import { useAdapters } from '../context/adapters.js';
import { INITIAL_SESSION_STATE, startDongleSession } from '../obd/dongleSession.js';
import { useAction } from './useAction.js';
import { useDongles } from './useDongles.js';
import { useIsScreenVisible } from './useIsScreenVisible.js';

/** Reads the paired dongle of `vehicleId` while the screen is visible. Returns the session state. */
export function useDongleSession(vehicleId) {
  const { bluetooth } = useAdapters();
  const { getDongle, saveDongle } = useDongles();
  const isVisible = useIsScreenVisible();
  const [state, setState] = useState(INITIAL_SESSION_STATE);
  const dongle = getDongle(vehicleId);

  const startSession = useEffectEvent(() =>
    startDongleSession({ bluetooth, dongle, onChange: setState }),
  );
  useEffect(() => {
    if (!isVisible) return undefined;
    const stopSession = startSession();
    return () => {
      stopSession();
      setState(INITIAL_SESSION_STATE);
    };
  }, [isVisible, dongle.id]);

  const { run: saveProtocol } = useAction((protocolNumber) =>
    saveDongle(vehicleId, { ...dongle, protocolNumber }),
  );
  const handleProtocol = useEffectEvent((protocolNumber) => {
    if (protocolNumber && protocolNumber !== dongle.protocolNumber) saveProtocol(protocolNumber);
  });
  useEffect(() => handleProtocol(state.protocolNumber), [state.protocolNumber]);

  return state;
}
