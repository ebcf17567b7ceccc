import { isStopReportCurrent, MAX_STOP_REPORT_RADIUS_KM, UserError } from '@haulworthy/domain';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { round } from 'es-toolkit';
import { useCallback, useState } from 'react';
import {
  deleteStopReport,
  getStopReports,
  postStopReport,
  putStopReportVote,
} from '../api/stopReports.js';
import { useAdapters } from '../context/adapters.js';
import { useDatabase } from '../context/database.js';
import { useAppForeground } from './useAppForeground.js';
import { useClockResult } from './useClockSelector.js';

const REFRESH_INTERVAL_MS = 30_000;
// The centre of a query is rounded, so GPS jitter causes no request. The radius makes up for it.
const ROUNDING_MARGIN_KM = 1;
const LOCATION_ERROR_MESSAGES = {
  denied: 'A report needs your exact position. Turn on location in your phone’s settings.',
  unavailable: 'Your phone cannot find its position. Try again in the open.',
};

const toArea = (position, radiusKm) => ({
  lat: round(position.lat, 2),
  lng: round(position.lng, 2),
  radiusKm: Math.min(Math.ceil(radiusKm) + ROUNDING_MARGIN_KM, MAX_STOP_REPORT_RADIUS_KM),
});

/** Returns the unexpired `reports` around `position`, refreshed while the screen is open. */
export function useStopReports({ position, radiusKm }) {
  const { api } = useDatabase();
  const isFocused = useIsFocused();
  const area = toArea(position, radiusKm);
  const query = useQuery({
    queryKey: ['stopReports', area],
    queryFn: () => getStopReports(api, area),
    enabled: isFocused,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  useAppForeground(() => isFocused && query.refetch());

  // A driver who moves out of signal keeps the reports of the last area, bridges among them.
  const [latestReports, setLatestReports] = useState([]);
  if (query.data && query.data !== latestReports) setLatestReports(query.data);
  const listCurrentReports = useCallback(
    (now) => latestReports.filter((report) => isStopReportCurrent(report, now)),
    [latestReports],
  );
  return { reports: useClockResult(listCurrentReports), query };
}

export function useStopReportActions() {
  const { location } = useAdapters();
  const { api } = useDatabase();
  const queryClient = useQueryClient();

  // Also after a refusal, which can mean that the report has gone.
  const refreshAfter = (request) =>
    request.finally(() => {
      queryClient.invalidateQueries({ queryKey: ['stopReports'] });
    });

  /** Reports `{ kind, value }` or `{ kind, heightM }` at the phone's position now. */
  async function sendReport(fields) {
    const { position, error } = await location.getPosition();
    if (error) throw new UserError(LOCATION_ERROR_MESSAGES[error]);
    await refreshAfter(postStopReport(api, { ...fields, ...position }));
  }

  return {
    sendReport,
    voteOnReport: ({ id }, vote) => refreshAfter(putStopReportVote(api, id, vote)),
    removeReport: ({ id }) => refreshAfter(deleteStopReport(api, id)),
  };
}
