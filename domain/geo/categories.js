const UK_EU_LABELS = {
  fuel: 'Fuel',
  adblue: 'AdBlue',
  truck_stop: 'Truck stop',
  truck_parking: 'Parking',
  weighbridge: 'Weighbridge',
  repair: 'Repair',
  hospital: 'Hospital',
  police: 'Police',
  parts: 'Parts',
  tyres: 'Tyres',
  low_bridge: 'Low bridge',
};

export const PLACE_CATEGORY_LABELS = {
  UK_EU: UK_EU_LABELS,
  US: { ...UK_EU_LABELS, adblue: 'DEF', weighbridge: 'Weigh station', tyres: 'Tires' },
};

export const PLACE_CATEGORIES = Object.keys(UK_EU_LABELS);

export const SERVICE_CATEGORIES = [
  'fuel',
  'adblue',
  'truck_stop',
  'truck_parking',
  'weighbridge',
  'repair',
  'hospital',
  'police',
];

/** Beyond this, the nearest place in the data only marks a gap in its coverage. */
export const MAX_PLACE_DISTANCE_KM = 300;
