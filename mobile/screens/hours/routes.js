import { BackdateScreen } from './BackdateScreen.js';
import { DailySheetScreen } from './DailySheetScreen.js';
import { DayScreen } from './DayScreen.js';
import { EntryScreen } from './EntryScreen.js';
import { HistoryScreen } from './HistoryScreen.js';
import { InfringementScreen } from './InfringementScreen.js';
import { RulesScreen } from './RulesScreen.js';
import { SetupScreen } from './SetupScreen.js';
import { ShareScreen } from './ShareScreen.js';

export const hoursRoutes = [
  { name: 'HoursSetup', component: SetupScreen, title: 'Set up your hours' },
  { name: 'HoursRules', component: RulesScreen, title: 'Hours rules' },
  { name: 'HoursHistory', component: HistoryScreen, title: 'Hours history' },
  { name: 'DutyDay', component: DayScreen, title: 'Daily log' },
  { name: 'DutyEntry', component: EntryScreen, title: 'Log entry' },
  { name: 'BackdateStatus', component: BackdateScreen, title: 'Earlier change' },
  { name: 'Infringement', component: InfringementScreen, title: 'What happened' },
  {
    name: 'DailySheet',
    component: DailySheetScreen,
    title: 'Sign daily log',
    options: { gestureEnabled: false },
  },
  { name: 'ShareHours', component: ShareScreen, title: 'Share log' },
];
