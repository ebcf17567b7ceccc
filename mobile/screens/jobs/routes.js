import { EditJobScreen } from './EditJobScreen.js';
import { JobHistoryScreen } from './JobHistoryScreen.js';
import { JobScreen } from './JobScreen.js';
import { MoneyOwedScreen } from './MoneyOwedScreen.js';
import { NewJobScreen } from './NewJobScreen.js';

export const jobRoutes = [
  { name: 'Job', component: JobScreen, title: 'Job' },
  { name: 'NewJob', component: NewJobScreen, title: 'New job' },
  { name: 'EditJob', component: EditJobScreen, title: 'Edit job' },
  { name: 'JobHistory', component: JobHistoryScreen, title: 'History' },
  { name: 'MoneyOwed', component: MoneyOwedScreen, title: 'Money Owed' },
];
