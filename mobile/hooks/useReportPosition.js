import { useCallback, useEffect, useState } from 'react';
import { useAdapters } from '../context/adapters.js';

/**
 * Reads the position on mount and on `refreshPosition()`, and keeps the last one found. Signing
 * uses `position` as it is then, so it never waits for GPS.
 */
export function useReportPosition() {
  const { location } = useAdapters();
  const [position, setPosition] = useState();
  const readPosition = useCallback(
    (options) => {
      location
        .getPosition(options)
        .then((result) => setPosition((previous) => result.position ?? previous));
    },
    [location],
  );
  useEffect(() => readPosition({ asksPermission: true }), [readPosition]);
  return { position, refreshPosition: () => readPosition({ asksPermission: false }) };
}
