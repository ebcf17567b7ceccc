import { LANE_HISTORY_MONTH_COUNT, MIN_COMMUNITY_FLEET_COUNT } from '@haulworthy/domain';
import { useState } from 'react';
import { SearchBox } from '../../components/form/SearchBox.js';
import { CheckRow, EmptyState, UpgradeBanner } from '../../components/ui/index.js';
import { PagedListScreen } from '../../components/ui/PagedListScreen.js';
import { useLaneRates, useRateSharing } from '../../hooks/useLaneRates.js';
import { FleetGate } from '../fleet/FleetGate.js';
import { LaneCard, LaneHistoryDialog } from './LaneCard.js';

function SharingChoice() {
  const { isShared, setIsShared } = useRateSharing();
  if (isShared === undefined) return null;
  return (
    <CheckRow
      label="Add my rates to the community"
      hint={`Without your name. A lane shows a figure once ${MIN_COMMUNITY_FLEET_COUNT} fleets share it.`}
      isChecked={isShared}
      onChange={setIsShared}
    />
  );
}

function LaneList() {
  const [search, setSearch] = useState('');
  const [openLane, setOpenLane] = useState();
  const { query, items } = useLaneRates(search);
  const header = (
    <>
      <UpgradeBanner tier="fleet" />
      <SearchBox placeholder="Pickup or drop" onSearch={setSearch} />
      <SharingChoice />
    </>
  );
  return (
    <>
      <PagedListScreen
        query={query}
        items={items}
        renderItem={(lane) => <LaneCard lane={lane} onPress={() => setOpenLane(lane)} />}
        header={header}
        empty={
          <EmptyState
            icon="trending-up"
            title={search ? 'No lane matches' : 'No lanes yet'}
            message={`Lanes come from jobs with a rate and a cost sheet, closed in the last ${LANE_HISTORY_MONTH_COUNT} months.`}
          />
        }
      />
      {openLane && <LaneHistoryDialog lane={openLane} onClose={() => setOpenLane(undefined)} />}
    </>
  );
}

export function LaneRatesScreen() {
  return (
    <FleetGate>
      <LaneList />
    </FleetGate>
  );
}
