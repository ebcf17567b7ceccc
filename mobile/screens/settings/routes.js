import { DeleteAccountScreen } from './DeleteAccountScreen.js';
import { PreferencesScreen } from './PreferencesScreen.js';
import { ProfileScreen } from './ProfileScreen.js';

export const settingsRoutes = [
  { name: 'Profile', component: ProfileScreen, title: 'Your details' },
  { name: 'Preferences', component: PreferencesScreen, title: 'Region and units' },
  { name: 'DeleteAccount', component: DeleteAccountScreen, title: 'Delete account' },
];
