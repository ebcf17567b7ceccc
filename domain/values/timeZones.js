const TIME_ZONE_LABELS = {
  UK_EU: {
    'Europe/London': 'UK time',
    'Europe/Dublin': 'Irish time',
    'Europe/Lisbon': 'Western European time',
    'Europe/Berlin': 'Central European time',
    'Europe/Athens': 'Eastern European time',
  },
  US: {
    'America/New_York': 'Eastern time',
    'America/Chicago': 'Central time',
    'America/Denver': 'Mountain time',
    'America/Phoenix': 'Arizona time',
    'America/Los_Angeles': 'Pacific time',
    'America/Anchorage': 'Alaska time',
    'Pacific/Honolulu': 'Hawaii time',
  },
};

export function formatTimeZone(timeZone) {
  const label = TIME_ZONE_LABELS.UK_EU[timeZone] ?? TIME_ZONE_LABELS.US[timeZone];
  return label ?? `${timeZone.split('/').pop().replaceAll('_', ' ')} time`;
}

/** Lists the zones of `region`, and `selectedTimeZone` if it is not one of them. */
export function listTimeZoneOptions(region, selectedTimeZone) {
  const timeZones = new Set([...Object.keys(TIME_ZONE_LABELS[region]), selectedTimeZone]);
  return [...timeZones].filter(Boolean).map((value) => ({ value, label: formatTimeZone(value) }));
}
