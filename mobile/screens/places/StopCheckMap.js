import { useMemo } from 'react';
import { ClusterMap } from '../../components/map/ClusterMap.js';
import { useMapPlaces } from '../../components/map/useMapPlaces.js';
import { Badge } from '../../components/ui/index.js';
import { useNow } from '../../hooks/useNow.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useStopReports } from '../../hooks/useStopReports.js';
import { BRIDGE_CAUTION, createStopPin } from './describeStop.js';
import { MissingHeightBanner } from './MissingHeightBanner.js';
import { ReportsStatus } from './ReportsStatus.js';

const BRIDGE_SEARCH = { categories: ['low_bridge'] };

export function StopCheckMap({ nearby, vehicleHeightM, renderDetails }) {
  const { region } = useSettings().settings;
  const now = useNow();
  const { places: bridges, circle, mapProps } = useMapPlaces(nearby, BRIDGE_SEARCH);
  const { reports, query } = useStopReports(circle);
  const pins = useMemo(
    () =>
      [...reports, ...bridges].map((item) => createStopPin(item, { region, vehicleHeightM, now })),
    [reports, bridges, region, vehicleHeightM, now],
  );
  return (
    <ClusterMap {...mapProps} title="At this spot" pins={pins} renderDetails={renderDetails}>
      <Badge tone="warning" label={BRIDGE_CAUTION} />
      <ReportsStatus query={query} />
      {!vehicleHeightM && !query.isError && <MissingHeightBanner />}
    </ClusterMap>
  );
}
