import { LoadEvaluationScreen } from './LoadEvaluationScreen.js';

export const loadEvaluationRoutes = [
  { name: 'LoadEvaluation', component: LoadEvaluationScreen, title: 'Should I take this load?' },
];
