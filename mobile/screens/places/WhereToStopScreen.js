import { findReachableParking, formatDuration, getReachKm, toOptions } from '@haulworthy/domain';
import { useMemo, useState } from 'react';
import { MAX_LIST_LENGTH, NearbyList } from '../../components/places/NearbyList.js';
import { NearbyScreen } from '../../components/places/NearbyScreen.js';
import { PlaceDetails } from '../../components/places/PlaceDetails.js';
import {
  AppText,
  Badge,
  Card,
  CheckRow,
  Chips,
  EmptyState,
  Stack,
} from '../../components/ui/index.js';
import { useHours } from '../../hooks/useHours.js';
import { useNearby } from '../../hooks/useNearby.js';
import { useNow } from '../../hooks/useNow.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useStopReports } from '../../hooks/useStopReports.js';
import { getValueBadge } from './describeStop.js';
import { ReportsStatus } from './ReportsStatus.js';

const HEADING_OPTIONS = [
  { value: null, label: 'Any way' },
  ...toOptions({ north: 'North', east: 'East', south: 'South', west: 'West' }),
];

function DriveTimeCard({ remainingTimes: { driveMinutes, isUnconfirmed } }) {
  return (
    <Card>
      <Stack gap="xs">
        <AppText variant="title">{formatDuration(driveMinutes)} of driving left</AppText>
        {isUnconfirmed && <Badge tone="warning" label="Unconfirmed: you may have less" />}
        <AppText variant="caption" color="muted">
          Drive times are rough estimates, without traffic. Leave a margin.
        </AppText>
      </Stack>
    </Card>
  );
}

function ParkingList({ nearby, onShowNearest }) {
  const { placeFile, position } = nearby;
  const { region } = useSettings().settings;
  const { remainingTimes } = useHours();
  const now = useNow();
  const driveMinutesLeft = remainingTimes.driveMinutes;
  const radiusKm = getReachKm(driveMinutesLeft, region);
  const { reports, query } = useStopReports({ position, radiusKm });
  const [filter, setFilter] = useState({ heading: null, isFurthestFirst: false });
  const places = useMemo(() => {
    const options = { position, driveMinutesLeft, region, reports, limit: MAX_LIST_LENGTH };
    return findReachableParking(placeFile, { ...options, ...filter });
  }, [placeFile, position, driveMinutesLeft, region, reports, filter]);

  const header = (
    <>
      <DriveTimeCard remainingTimes={remainingTimes} />
      <ReportsStatus query={query} />
      <Chips
        scrolls
        label="Direction"
        options={HEADING_OPTIONS}
        value={filter.heading}
        onChange={(heading) => setFilter({ ...filter, heading })}
      />
      <CheckRow
        label="Furthest first"
        isChecked={filter.isFurthestFirst}
        onChange={(isFurthestFirst) => setFilter({ ...filter, isFurthestFirst })}
      />
    </>
  );
  const renderDetails = (place) => (
    <PlaceDetails
      place={place}
      position={position}
      note={`About ${formatDuration(place.driveMinutes)}`}
    >
      {place.report && <Badge {...getValueBadge(place.report, now)} />}
    </PlaceDetails>
  );
  return (
    <NearbyList
      nearby={nearby}
      items={places}
      renderDetails={renderDetails}
      header={header}
      empty={
        <EmptyState
          icon="time-outline"
          title="No listed parking within your time"
          message="Stop at the first safe place."
          actionLabel="Show nearest parking"
          onAction={onShowNearest}
        />
      }
    />
  );
}

export function WhereToStopScreen({ navigation }) {
  const nearby = useNearby();
  const showNearest = () => navigation.navigate('Services', { category: 'truck_parking' });
  return (
    <NearbyScreen
      nearby={nearby}
      list={<ParkingList nearby={nearby} onShowNearest={showNearest} />}
    />
  );
}
