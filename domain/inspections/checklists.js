// Codes are permanent. docs/rules/inspections.md cites the source of each list.
export const CHECKLIST_VERSION = 1;

const TRUCK = ['tractor', 'rigid'];
const CARGO = ['rigid', 'trailer'];
const ALL = ['tractor', 'rigid', 'trailer'];
const OPTIONAL = true;

/** A row is `[code, label, passCondition, vehicleTypes, allowsNotApplicable]`. */
const defineSection = (section, rows) =>
  rows.map(([code, label, passCondition, vehicleTypes, allowsNotApplicable = false]) => ({
    code,
    label,
    passCondition,
    vehicleTypes,
    allowsNotApplicable,
    section,
  }));

const DVSA_ITEMS = [
  ...defineSection('In the cab', [
    ['uk_front_view_mirrors_glass', 'Mirrors and glass', 'View clear, cameras intact', TRUCK],
    ['uk_wipers_washers', 'Wipers and washers', 'Working, blades not worn', TRUCK],
    ['uk_dashboard_warnings', 'Dashboard warnings', 'Gauges and warning lamps work', TRUCK],
    ['uk_steering', 'Steering', 'No excess play or jamming, assistance works', TRUCK],
    ['uk_horn', 'Horn', 'Works and is within reach', TRUCK],
    [
      'uk_brakes_air_build_up',
      'Brakes and air build-up',
      'No leaks, service and parking brakes work, footwell clear',
      TRUCK,
    ],
    ['uk_height_marker', 'Height marker', 'Matches this trailer and load', TRUCK, OPTIONAL],
    ['uk_seatbelts', 'Seatbelts', 'No cuts, they latch and retract', TRUCK],
    ['uk_cab_doors_steps', 'Cab, doors and steps', 'Secure, with mounts and tilt lock', TRUCK],
  ]),
  ...defineSection('Outside', [
    ['uk_lights_indicators', 'Lights and indicators', 'All work, clean, right colour', ALL],
    ['uk_fuel_oil_leaks', 'Fuel and oil leaks', 'Cap on, no leak with engine running', TRUCK],
    ['uk_body_wings_guards', 'Body, wings and guards', 'Doors, panels and legs secure', ALL],
    ['uk_battery', 'Battery', 'Secure, not leaking', TRUCK],
    ['uk_adblue', 'AdBlue', 'Enough for the journey', TRUCK, OPTIONAL],
    ['uk_exhaust_smoke', 'Exhaust smoke', 'Not excessive', TRUCK, OPTIONAL],
    ['uk_high_voltage_cut_off', 'High-voltage cut-off', 'Works, no damage', TRUCK, OPTIONAL],
    [
      'uk_alternative_fuel_isolation',
      'Alternative fuel isolation',
      'Isolator located, no leaks',
      TRUCK,
      OPTIONAL,
    ],
    ['uk_spray_suppression', 'Spray suppression', 'Fitted, secure, not clogged', ALL, OPTIONAL],
    [
      'uk_tyres_wheel_fixing',
      'Tyres and wheel fixing',
      'Inflated, 1 mm of tread or more, no deep cuts or cord, nuts tight, twins clear',
      ALL,
    ],
    [
      'uk_brake_lines_trailer_brake',
      'Brake lines and trailer brake',
      'Lines sound, no leaks, trailer parking brake works',
      ALL,
      OPTIONAL,
    ],
    ['uk_electrical_connections', 'Electrical connections', 'Insulated, cannot snag', ALL],
    ['uk_coupling_security', 'Coupling security', 'Seated, secondary lock on', ALL, OPTIONAL],
    ['uk_load_security', 'Load security', 'Restrained, cannot move', CARGO, OPTIONAL],
    ['uk_number_plate', 'Number plate', 'Correct, unbroken, easy to read', ALL],
    ['uk_reflectors', 'Reflectors', 'Present, clean, right colour', ALL],
    [
      'uk_markings_warning_plates',
      'Markings and warning plates',
      'Visible, secure, hazard panels match the load',
      ALL,
    ],
    ['uk_other_equipment', 'Other equipment', 'Loading and special gear sound', ALL, OPTIONAL],
  ]),
];

const DVIR_ITEMS = [
  ...defineSection('Parts and accessories', [
    ['us_service_brakes', 'Service brakes', 'Working, with trailer brake connections', ALL],
    ['us_parking_brake', 'Parking brake', 'Holds the vehicle', ALL],
    ['us_steering', 'Steering mechanism', 'No excess play or binding', TRUCK],
    ['us_lights_reflectors', 'Lights and reflectors', 'All work, clean, unbroken', ALL],
    ['us_tires', 'Tires', 'Inflated, tread 4/32 in on steers and 2/32 in on others', ALL],
    ['us_horn', 'Horn', 'Works', TRUCK],
    ['us_windshield_wipers', 'Windshield wipers', 'Working, blades not worn', TRUCK],
    ['us_mirrors', 'Rear-vision mirrors', 'Secure, clean, adjusted', TRUCK],
    ['us_coupling_devices', 'Coupling devices', 'Locked and secure', ALL, OPTIONAL],
    ['us_wheels_rims', 'Wheels and rims', 'No cracks, lug nuts tight', ALL],
    ['us_emergency_equipment', 'Emergency equipment', 'Extinguisher and three triangles', TRUCK],
  ]),
  ...defineSection('Cargo', [
    ['us_cargo_securement', 'Cargo securement', 'Restrained, cannot shift', CARGO, OPTIONAL],
  ]),
];

// 396.11 requires every safety defect to be listed, and its items cover no engine, body or frame.
const DVIR_OTHER_ITEM = {
  code: 'us_other_defect',
  label: 'Other defect',
  passCondition: 'Anything else that affects safety or could cause a breakdown',
  vehicleTypes: ALL,
  allowsNotApplicable: false,
  section: 'Anything else',
};

export const CHECKLISTS = {
  UK_EU: {
    title: 'Daily walkaround check and defect report',
    source: 'DVSA HGV walkaround',
    retentionMonthCount: 15,
    requiresRepairReview: false,
    closedDefectTerm: 'rectified',
    items: DVSA_ITEMS,
    faultItemCode: 'uk_dashboard_warnings',
  },
  US: {
    title: 'Driver vehicle inspection report',
    source: '49 CFR 396.11 and 396.13',
    retentionMonthCount: 3,
    requiresRepairReview: true,
    closedDefectTerm: 'corrected',
    items: DVIR_ITEMS,
    otherItem: DVIR_OTHER_ITEM,
    faultItemCode: DVIR_OTHER_ITEM.code,
  },
};

export const isDefectItem = (item) => item.result === 'defect';

/**
 * Returns the items of `region` that apply to `vehicles`, each with the `vehicles` it covers. The
 * region's `otherItem` is among them only when `answers` has a defect for it.
 */
export function listChecklistItems(region, vehicles, answers = []) {
  const { items, otherItem } = CHECKLISTS[region];
  const hasOtherDefect = answers.some(
    (answer) => answer.code === otherItem?.code && isDefectItem(answer),
  );
  return (hasOtherDefect ? [...items, otherItem] : items)
    .map((item) => ({
      ...item,
      vehicles: vehicles.filter(({ type }) => item.vehicleTypes.includes(type)),
    }))
    .filter((item) => item.vehicles.length > 0);
}
