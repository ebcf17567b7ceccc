import { CostProfileScreen } from './CostProfileScreen.js';
import { CostSheetScreen } from './CostSheetScreen.js';
import { LoadCalculatorScreen } from './LoadCalculatorScreen.js';

export const calculatorRoutes = [
  { name: 'LoadCalculator', component: LoadCalculatorScreen, title: 'Load Calculator' },
  { name: 'CostSheet', component: CostSheetScreen, title: 'Cost sheet' },
  { name: 'CostProfile', component: CostProfileScreen, title: 'Running costs' },
];
