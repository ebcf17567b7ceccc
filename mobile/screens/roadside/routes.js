import { ChoicesScreen } from './ChoicesScreen.js';
import { LegalStatusScreen } from './LegalStatusScreen.js';
import { ForgottenPinScreen, LockScreen, UnlockScreen } from './PinScreens.js';
import { RoadsideDayScreen } from './RoadsideDayScreen.js';
import { RoadsideDocumentScreen } from './RoadsideDocumentScreen.js';
import { RoadsideHoursScreen } from './RoadsideHoursScreen.js';
import { RoadsideDefectScreen, RoadsideReportScreen } from './RoadsideReportScreens.js';
import { LockedRoadsideScreen, RoadsideScreen, UnlockHeaderButton } from './RoadsideScreen.js';

const TITLE = 'Roadside mode';

const readOnlyRoutes = [
  { name: 'RoadsideReport', component: RoadsideReportScreen, title: 'Report' },
  { name: 'RoadsideDefect', component: RoadsideDefectScreen, title: 'Defect' },
  { name: 'RoadsideHours', component: RoadsideHoursScreen, title: 'Hours' },
  { name: 'RoadsideDay', component: RoadsideDayScreen, title: 'Daily log' },
  { name: 'RoadsideDocument', component: RoadsideDocumentScreen, title: 'Document' },
];

export const roadsideRoutes = [
  { name: 'LegalStatus', component: LegalStatusScreen, title: 'Am I legal today?' },
  { name: 'Roadside', component: RoadsideScreen, title: TITLE },
  { name: 'RoadsideChoices', component: ChoicesScreen, title: 'Choose what to show' },
  { name: 'RoadsideLock', component: LockScreen, title: 'Lock to hand over' },
  ...readOnlyRoutes,
];

/** The only routes that exist while the PIN lock is on. */
export const lockedRoadsideRoutes = [
  {
    name: 'LockedRoadside',
    component: LockedRoadsideScreen,
    title: TITLE,
    options: { headerRight: () => <UnlockHeaderButton /> },
  },
  { name: 'RoadsideUnlock', component: UnlockScreen, title: 'Unlock Haulworthy' },
  { name: 'ForgottenPin', component: ForgottenPinScreen, title: 'Forgotten PIN' },
  ...readOnlyRoutes,
];
