import { encodeGazetteer, encodePlaceFile, encodePlaceLayer } from '@haulworthy/domain';
import { groupBy, mapValues } from 'es-toolkit';

const KM_PER_DEGREE = 111.195;

export const RUGBY = { lat: 52.3702, lng: -1.2651 };
export const DALLAS = { lat: 32.7767, lng: -96.797 };

export const offsetPosition = ({ lat, lng }, { northKm = 0, eastKm = 0 }) => ({
  lat: lat + northKm / KM_PER_DEGREE,
  lng: lng + eastKm / KM_PER_DEGREE / Math.cos((lat * Math.PI) / 180),
});

/** Returns a place at an offset from `origin`. Its id is its name, unless `fields` has one. */
export const createPlace = (
  category,
  name,
  { origin = RUGBY, northKm, eastKm, ...fields } = {},
) => ({
  id: name,
  source: 'test',
  category,
  name,
  address: '',
  phone: '',
  attributes: {},
  ...offsetPosition(origin, { northKm, eastKm }),
  ...fields,
});

export function encodeTestPlaceFile({ places = [], towns = [] }) {
  const placesByCategory = groupBy(places, ({ category }) => category);
  return encodePlaceFile({
    sources: [],
    gazetteer: encodeGazetteer(towns),
    layers: mapValues(placesByCategory, (categoryPlaces) => encodePlaceLayer(categoryPlaces)),
  });
}

export const listNames = (places) => places.map(({ name }) => name);
