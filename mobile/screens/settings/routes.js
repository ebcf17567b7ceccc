import { DeleteAccountScreen } from './DeleteAccountScreen.js';
import { ExportScreen } from './ExportScreen.js';
import { PreferencesScreen } from './PreferencesScreen.js';
import { ProfileScreen } from './ProfileScreen.js';

export const settingsRoutes = [
  { name: 'Profile', component: ProfileScreen, title: 'Your details' },
  { name: 'Preferences', component: PreferencesScreen, title: 'Region and units' },
  { name: 'Export', component: ExportScreen, title: 'Export my data' },
  { name: 'DeleteAccount', component: DeleteAccountScreen, title: 'Delete account' },
];
