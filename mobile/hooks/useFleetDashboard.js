import { useQuery, useQueryClient } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { useMemo } from 'react';
import * as dashboardApi from '../api/fleetDashboard.js';
import { useDatabase } from '../context/database.js';
import { useIsScreenVisible } from './useIsScreenVisible.js';
import { usePagedQuery } from './usePagedQuery.js';
import { useSharing } from './useSharing.js';

export const DASHBOARD_KEY = 'fleetDashboard';

const POLL_INTERVAL_MS = 30_000;
const PENDING_POLL_INTERVAL_MS = 3000;

const getPollInterval = ({ state }) =>
  state.data?.pages[0].totals?.pendingCount > 0 ? PENDING_POLL_INTERVAL_MS : POLL_INTERVAL_MS;

// A query is subscribed only while its screen is visible, so it loads again on the way back.
function useFleetResource(path, params) {
  const { api } = useDatabase();
  return useQuery({
    queryKey: [DASHBOARD_KEY, path, params],
    queryFn: () => dashboardApi.getFleetResource(api, path, params),
    subscribed: useIsScreenVisible(),
  });
}

function useFleetList(path, params, options) {
  const { api } = useDatabase();
  const { query, items } = usePagedQuery(
    [DASHBOARD_KEY, path, params],
    (cursor) => dashboardApi.getFleetResource(api, path, { ...params, cursor }),
    { subscribed: useIsScreenVisible(), ...options },
  );
  // A row whose rank changes between two requests can be on both pages.
  return { query, items: useMemo(() => uniqBy(items, ({ id }) => id), [items]) };
}

export function useFleetDrivers(search) {
  const list = useFleetList('drivers', { search }, { refetchInterval: getPollInterval });
  return { ...list, totals: list.query.data?.pages[0].totals };
}

export const useFleetVehicles = (search) =>
  useFleetList('vehicles', { search }, { refetchInterval: POLL_INTERVAL_MS });

export const useFormerDrivers = () => useFleetList('former-drivers');

export const useSentInvitations = () => useFleetList('invitations');

export const useFleetMoney = (monthCount) => useFleetResource('money', { monthCount });

export const useFleetDriver = (driverId) => useFleetResource(`drivers/${driverId}`);

/** `kind` is reports, hours or jobs. */
export const useFleetDriverRecords = (driverId, kind) =>
  useFleetList(`drivers/${driverId}/${kind}`);

export function useFleetReport(driverId, reportId) {
  return {
    query: useFleetResource(`drivers/${driverId}/reports/${reportId}`),
    getApiPath: (fileId) => dashboardApi.getReportFilePath(driverId, reportId, fileId),
  };
}

export function useFleetActions() {
  const { api } = useDatabase();
  const { shareCsv } = useSharing();
  const queryClient = useQueryClient();

  const createAction =
    (sendRequest, queryName = DASHBOARD_KEY) =>
    async (...requestArguments) => {
      const result = await sendRequest(api, ...requestArguments);
      await queryClient.invalidateQueries({ queryKey: [queryName] });
      return result;
    };

  async function exportAudit({ kind, from, to }) {
    const csv = await dashboardApi.getAuditCsv(api, { kind, from, to });
    await shareCsv(`Fleet ${kind} ${from} to ${to}`, csv);
  }

  return {
    inviteDrivers: createAction(dashboardApi.postInvitations),
    withdrawInvitation: createAction(dashboardApi.deleteInvitation),
    removeDriver: createAction(dashboardApi.deleteDriver),
    correctJob: createAction(dashboardApi.putJobCorrection),
    dismissNotice: createAction(dashboardApi.deleteNotice, 'fleets'),
    exportAudit,
  };
}
