// The people, firms and numbers are invented. A lane's `legs` are its driving times in minutes.
export const UK_DRIVER = {
  email: 'uk@example.com',
  description: 'UK driver, free',
  region: 'UK_EU',
  settings: { name: 'Gemma Whitlock', company: 'Whitlock Haulage Ltd', timeZone: 'Europe/London' },
  truck: { type: 'tractor', reg: 'KX73 HVD', heightM: 3.95, odometer: 214_380, odometerUnit: 'km' },
  trailer: { type: 'trailer', reg: 'C412907', heightM: 4.2, odometerUnit: 'km' },
  base: { name: 'Rugby', lat: 52.3702, lng: -1.2651 },
  lanes: [
    { drop: { name: 'Felixstowe', lat: 51.9617, lng: 1.3513 }, miles: 142, legs: [185, 195] },
    { drop: { name: 'Warrington', lat: 53.39, lng: -2.597 }, miles: 108, legs: [150, 160] },
    { drop: { name: 'Southampton', lat: 50.9097, lng: -1.4044 }, miles: 124, legs: [170, 175] },
    { drop: { name: 'Avonmouth', lat: 51.5031, lng: -2.6987 }, miles: 118, legs: [160, 155] },
    { drop: { name: 'Leeds', lat: 53.8008, lng: -1.5491 }, miles: 116, legs: [155, 165] },
    { drop: { name: 'Tilbury', lat: 51.4626, lng: 0.3586 }, miles: 112, legs: [175, 190] },
  ],
};

export const US_DRIVER = {
  email: 'us@example.com',
  description: 'US owner-operator, Pro',
  region: 'US',
  tier: 'pro',
  settings: { name: 'Marcus Delgado', company: 'Delgado Freight LLC', timeZone: 'America/Chicago' },
  truck: {
    type: 'tractor',
    reg: 'R48 2217',
    heightM: 4.064,
    odometer: 486_120,
    odometerUnit: 'mi',
  },
  trailer: { type: 'trailer', reg: '53118', heightM: 4.1148, odometerUnit: 'mi' },
  base: { name: 'Dallas, TX', lat: 32.7767, lng: -96.797 },
  lanes: [
    { drop: { name: 'Houston, TX', lat: 29.7604, lng: -95.3698 }, miles: 242, legs: [255, 250] },
    {
      drop: { name: 'Oklahoma City, OK', lat: 35.4676, lng: -97.5164 },
      miles: 206,
      legs: [220, 215],
    },
    {
      drop: { name: 'San Antonio, TX', lat: 29.4241, lng: -98.4936 },
      miles: 274,
      legs: [285, 280],
    },
    { drop: { name: 'Shreveport, LA', lat: 32.5252, lng: -93.7502 }, miles: 188, legs: [195, 200] },
    { drop: { name: 'Tulsa, OK', lat: 36.154, lng: -95.9928 }, miles: 258, legs: [275, 270] },
    { drop: { name: 'Austin, TX', lat: 30.2672, lng: -97.7431 }, miles: 196, legs: [215, 210] },
  ],
};
