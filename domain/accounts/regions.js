export const REGION_LABELS = { UK_EU: 'UK and Europe', US: 'United States' };
export const REGIONS = Object.keys(REGION_LABELS);

/** The words that differ between regions, in lower case unless they are abbreviations. */
export const REGION_TERMS = {
  UK_EU: {
    inspection: 'walkaround',
    tyre: 'tyre',
    licence: 'licence',
    registration: 'registration',
    travellingHeight: 'travelling height',
    weighbridge: 'weighbridge',
    exhaustFluid: 'AdBlue',
    operator: 'operator',
    infringement: 'infringement',
  },
  US: {
    inspection: 'DVIR',
    tyre: 'tire',
    licence: 'license',
    registration: 'plate or unit number',
    travellingHeight: 'overall height',
    weighbridge: 'weigh station',
    exhaustFluid: 'DEF',
    operator: 'carrier',
    infringement: 'violation',
  },
};
