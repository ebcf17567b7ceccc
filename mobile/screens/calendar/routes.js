import { CalendarScreen } from './CalendarScreen.js';
import { DeadlineFormScreen } from './DeadlineFormScreen.js';
import { DeadlinePresetsScreen } from './DeadlinePresetsScreen.js';
import { DeadlineScreen } from './DeadlineScreen.js';

export const calendarRoutes = [
  { name: 'Calendar', component: CalendarScreen, title: 'Calendar' },
  { name: 'DeadlinePresets', component: DeadlinePresetsScreen, title: 'What is due?' },
  { name: 'DeadlineForm', component: DeadlineFormScreen, title: 'Deadline details' },
  { name: 'Deadline', component: DeadlineScreen, title: 'Deadline' },
];
