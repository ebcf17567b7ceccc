export const TILE_GROUPS = [
  {
    title: 'On the road',
    tiles: [
      { label: 'Stop Check', icon: 'navigate-outline', route: 'StopCheck' },
      { label: 'Services', icon: 'location-outline', route: 'Services' },
      { label: 'Parts Finder', icon: 'construct-outline', route: 'PartsFinder' },
      { label: 'Vehicle Health', icon: 'speedometer-outline', route: 'VehicleHealth', tier: 'pro' },
    ],
  },
  {
    title: 'Stay legal',
    tiles: [
      { label: 'Calendar', icon: 'calendar-outline', route: 'Calendar' },
      { label: 'Vault', icon: 'folder-outline', route: 'Vault' },
      { label: 'Carrier Check', icon: 'shield-checkmark-outline', route: 'CarrierCheck' },
      { label: 'Roadside Guide', icon: 'book-outline', route: 'RoadsideGuide' },
    ],
  },
  {
    title: 'Get paid',
    tiles: [
      { label: 'Load Calculator', icon: 'calculator-outline', route: 'LoadCalculator' },
      { label: 'Money Owed', icon: 'cash-outline', route: 'MoneyOwed' },
      { label: 'Detention', icon: 'hourglass-outline', route: 'Detention', tier: 'pro' },
      { label: 'Broker Check', icon: 'search-outline', route: 'BrokerCheck', tier: 'pro' },
    ],
  },
  {
    title: 'Your business',
    tiles: [
      { label: 'Vehicles', icon: 'truck', route: 'Vehicles' },
      { label: 'Quick Start', icon: 'flag-outline', route: 'QuickStart' },
      { label: 'Insurance Guide', icon: 'umbrella-outline', route: 'InsuranceGuide' },
      { label: 'Lease & Hire', icon: 'key-outline', route: 'Leases' },
      { label: 'Fleet Dashboard', icon: 'people-outline', route: 'FleetDashboard', tier: 'fleet' },
      { label: 'Pro Hub', icon: 'stats-chart-outline', route: 'ProHub', tier: 'fleet' },
    ],
  },
];
