import {
  MAX_PLACE_DISTANCE_KM,
  PLACE_CATEGORY_LABELS,
  SERVICE_CATEGORIES,
  toOptions,
} from '@haulworthy/domain';
import { pick } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { ClusterMap } from '../../components/map/ClusterMap.js';
import { useMapPlaces } from '../../components/map/useMapPlaces.js';
import { getPlaceTitle } from '../../components/places/describePlace.js';
import { MAX_LIST_LENGTH, NearbyList } from '../../components/places/NearbyList.js';
import { NearbyScreen } from '../../components/places/NearbyScreen.js';
import { PlaceDetails } from '../../components/places/PlaceDetails.js';
import { PumpPriceReport } from '../../components/places/PumpPriceReport.js';
import { Banner, CheckRow, Chips, EmptyState } from '../../components/ui/index.js';
import { useNearby } from '../../hooks/useNearby.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useIsLargeText } from '../../styles/useIsLargeText.js';
import { EmergencyNumbers } from './EmergencyNumbers.js';

// Most places in these categories are forecourts for cars.
const FORECOURT_CATEGORIES = ['fuel', 'adblue'];

const isTruckForecourt = ({ hgv, motorway }) => Boolean(hgv ?? motorway);

function ServicesList({ nearby, search, renderDetails }) {
  const { placeFile, position } = nearby;
  const places = useMemo(
    () =>
      placeFile.findNearest({
        ...search,
        position,
        limit: MAX_LIST_LENGTH,
        radiusKm: MAX_PLACE_DISTANCE_KM,
      }),
    [placeFile, search, position],
  );
  const hospitalWarning = search.categories.includes('hospital') && (
    <Banner
      tone="warning"
      title="In an emergency, call first"
      message="Not every hospital has an emergency department."
    />
  );
  return (
    <NearbyList
      nearby={nearby}
      items={places}
      renderDetails={renderDetails}
      header={hospitalWarning}
      empty={
        <EmptyState
          icon="location-outline"
          title="None listed near here"
          message="Our data has gaps, so there may still be one nearby. Try another town."
        />
      }
    />
  );
}

function ServicesMap({ nearby, search, title, renderDetails }) {
  const { region } = useSettings().settings;
  const { places, mapProps } = useMapPlaces(nearby, search);
  const pins = useMemo(
    () =>
      places.map((place) => ({
        item: place,
        label: getPlaceTitle(place, region),
        icon: place.attributes.hgv ? 'truck' : 'location',
      })),
    [places, region],
  );
  return <ClusterMap {...mapProps} title={title} pins={pins} renderDetails={renderDetails} />;
}

export function ServicesScreen({ navigation, route }) {
  const category = route.params?.category ?? 'fuel';
  const { region } = useSettings().settings;
  const nearby = useNearby();
  const [isTruckOnly, setIsTruckOnly] = useState(false);
  const isLargeText = useIsLargeText();
  const isForecourt = FORECOURT_CATEGORIES.includes(category);
  const matchesAttributes = isForecourt && isTruckOnly ? isTruckForecourt : undefined;
  const search = useMemo(
    () => ({ categories: [category], matchesAttributes }),
    [category, matchesAttributes],
  );
  const labels = PLACE_CATEGORY_LABELS[region];
  const renderDetails = (place) => (
    <PlaceDetails place={place} position={nearby.position}>
      <PumpPriceReport place={place} placeFile={nearby.placeFile} />
    </PlaceDetails>
  );
  const viewProps = { nearby, search, renderDetails };

  const controls = (
    <>
      <Chips
        scrolls
        label="Service"
        options={toOptions(pick(labels, SERVICE_CATEGORIES))}
        value={category}
        onChange={(value) => navigation.setParams({ category: value })}
      />
      {isForecourt && (
        <CheckRow
          label={
            region === 'US' || isLargeText ? 'Truck sites only' : 'Truck and motorway sites only'
          }
          isChecked={isTruckOnly}
          onChange={setIsTruckOnly}
        />
      )}
    </>
  );
  return (
    <NearbyScreen
      nearby={nearby}
      controls={controls}
      list={<ServicesList key={category} {...viewProps} />}
      map={<ServicesMap key={category} title={labels[category]} {...viewProps} />}
      footer={<EmergencyNumbers region={region} />}
    />
  );
}
