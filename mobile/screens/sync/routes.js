import { SyncScreen } from './SyncScreen.js';

export const syncRoutes = [{ name: 'Sync', component: SyncScreen, title: 'Sync' }];
