import { EditJobScreen } from './EditJobScreen.js';
import { JobHistoryScreen } from './JobHistoryScreen.js';
import { JobPhotosScreen } from './JobPhotosScreen.js';
import { JobScreen } from './JobScreen.js';
import { MoneyOwedScreen } from './MoneyOwedScreen.js';
import { NewJobScreen } from './NewJobScreen.js';

export const jobRoutes = [
  { name: 'Job', component: JobScreen, title: 'Job' },
  { name: 'NewJob', component: NewJobScreen, title: 'New job' },
  { name: 'EditJob', component: EditJobScreen, title: 'Edit job' },
  { name: 'RateConfirmation', component: JobPhotosScreen, title: 'Rate confirmation' },
  { name: 'DeliveryNote', component: JobPhotosScreen, title: 'Delivery note' },
  { name: 'JobHistory', component: JobHistoryScreen, title: 'History' },
  { name: 'MoneyOwed', component: MoneyOwedScreen, title: 'Money Owed' },
];
