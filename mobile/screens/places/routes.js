import { PartsFinderScreen } from './PartsFinderScreen.js';
import { PlaceSourcesScreen } from './PlaceSourcesScreen.js';
import { ServicesScreen } from './ServicesScreen.js';
import { StopCheckScreen } from './StopCheckScreen.js';
import { WhereToStopScreen } from './WhereToStopScreen.js';

export const placeRoutes = [
  { name: 'StopCheck', component: StopCheckScreen, title: 'Stop Check' },
  { name: 'WhereToStop', component: WhereToStopScreen, title: 'Where can I stop?' },
  { name: 'Services', component: ServicesScreen, title: 'Services' },
  { name: 'PartsFinder', component: PartsFinderScreen, title: 'Parts Finder' },
  { name: 'PlaceSources', component: PlaceSourcesScreen, title: 'Data sources' },
];
