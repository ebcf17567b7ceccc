import { findLocalFuelAverage, FUEL_MARKETS } from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { NearbyList } from '../../components/places/NearbyList.js';
import { NearbyScreen } from '../../components/places/NearbyScreen.js';
import { PlaceDetails } from '../../components/places/PlaceDetails.js';
import { Card, Chips, EmptyState, QueryState } from '../../components/ui/index.js';
import { useFuelPrices } from '../../hooks/useFuelPrices.js';
import { useNearby } from '../../hooks/useNearby.js';
import { useSettings } from '../../hooks/useSettings.js';
import { SPACING } from '../../styles/theme.js';
import { FuelPriceRow } from './FuelPriceRow.js';

const VIEW_OPTIONS = [
  { value: 'stations', label: 'Cheapest diesel' },
  { value: 'averages', label: 'Averages' },
];

function StationList({ nearby }) {
  const navigation = useNavigation();
  const query = useFuelPrices(nearby.position);
  const renderStation = (station) => (
    <>
      <FuelPriceRow fuelPrice={station} />
      <PlaceDetails place={station} position={nearby.position} />
    </>
  );
  const emptyState = (
    <EmptyState
      icon="water-outline"
      title="No pump prices near here"
      message="See the averages, or be the first to report one."
      actionLabel="Find a station"
      onAction={() => navigation.navigate('Services', { category: 'fuel' })}
    />
  );
  return (
    <NearbyList
      nearby={nearby}
      items={query.data?.stations ?? []}
      renderDetails={renderStation}
      header={!query.isSuccess && <QueryState query={query} />}
      empty={query.isSuccess ? emptyState : null}
    />
  );
}

function AverageList({ nearby }) {
  const { region } = useSettings().settings;
  const query = useFuelPrices(nearby.position);
  const averages = (query.data?.averages ?? []).filter(
    ({ currency }) => FUEL_MARKETS[currency].region === region,
  );
  const areaCode = nearby.placeFile.findNearestTown(nearby.position)?.areaCode;
  const localAverage = findLocalFuelAverage(averages, { region, areaCode });
  return (
    <ScrollView contentContainerStyle={styles.averages}>
      <QueryState query={query} />
      {query.isSuccess && averages.length === 0 && (
        <EmptyState
          icon="stats-chart-outline"
          title="No averages yet"
          message="Official weekly prices appear here once they are loaded."
        />
      )}
      {sortBy(averages, [(average) => average !== localAverage]).map((average) => (
        <Card
          key={average.areaCode}
          title={average === localAverage ? `${average.areaName} (here)` : average.areaName}
        >
          <FuelPriceRow fuelPrice={average} />
        </Card>
      ))}
    </ScrollView>
  );
}

export function FuelPricesScreen() {
  const nearby = useNearby();
  const [view, setView] = useState('stations');
  return (
    <NearbyScreen
      nearby={nearby}
      controls={<Chips label="Prices" options={VIEW_OPTIONS} value={view} onChange={setView} />}
      list={view === 'stations' ? <StationList nearby={nearby} /> : <AverageList nearby={nearby} />}
    />
  );
}

const styles = StyleSheet.create({ averages: { gap: SPACING.md, padding: SPACING.lg } });
