import { formatVehicleHeight, getDistanceKm, toOptions } from '@haulworthy/domain';
import { sortBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { MAX_LIST_LENGTH, NearbyList } from '../../components/places/NearbyList.js';
import { Banner, Chips, EmptyState, Spinner } from '../../components/ui/index.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useStopReports } from '../../hooks/useStopReports.js';
import { BRIDGE_CAUTION } from './describeStop.js';
import { MissingHeightBanner } from './MissingHeightBanner.js';
import { ReportsStatus } from './ReportsStatus.js';

const LIST_RADIUS_KM = 160;
const TAB_OPTIONS = toOptions({ reports: 'Driver reports', bridges: 'Low bridges' });

function EmptyList({ isBridgeTab, query }) {
  if (isBridgeTab) {
    return (
      <EmptyState
        icon="help-circle-outline"
        title="We have no bridge data here"
        message="There can still be low bridges on your route."
      />
    );
  }
  if (query.isError) return null;
  if (query.isPending) return <Spinner />;
  return (
    <EmptyState
      icon="megaphone-outline"
      title="No recent reports near here"
      message="When you have stopped, tell other drivers what you see."
    />
  );
}

function listBridges(placeFile, position, reports) {
  const search = { position, limit: MAX_LIST_LENGTH, radiusKm: LIST_RADIUS_KM };
  return [
    ...reports.filter(({ kind }) => kind === 'low_bridge'),
    ...placeFile.findNearest({ ...search, categories: ['low_bridge'] }),
  ];
}

export function StopCheckList({ nearby, vehicleHeightM, renderDetails }) {
  const { placeFile, position } = nearby;
  const { region } = useSettings().settings;
  const { reports, query } = useStopReports({ position, radiusKm: LIST_RADIUS_KM });
  const [tab, setTab] = useState('reports');
  const isBridgeTab = tab === 'bridges';
  const items = useMemo(() => {
    const unsortedItems = isBridgeTab ? listBridges(placeFile, position, reports) : reports;
    const sortedItems = sortBy(unsortedItems, [(item) => getDistanceKm(position, item)]);
    return sortedItems.slice(0, MAX_LIST_LENGTH);
  }, [isBridgeTab, placeFile, position, reports]);

  const header = (
    <>
      <Chips label="Show" options={TAB_OPTIONS} value={tab} onChange={setTab} />
      <ReportsStatus query={query} />
      {isBridgeTab && (
        <Banner
          tone="warning"
          title={vehicleHeightM && `Your height is ${formatVehicleHeight(vehicleHeightM, region)}`}
          message={BRIDGE_CAUTION}
        />
      )}
      {isBridgeTab && !vehicleHeightM && <MissingHeightBanner />}
    </>
  );
  return (
    <NearbyList
      nearby={nearby}
      items={items}
      renderDetails={renderDetails}
      header={header}
      empty={<EmptyList isBridgeTab={isBridgeTab} query={query} />}
    />
  );
}
