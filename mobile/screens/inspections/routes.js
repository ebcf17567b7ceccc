import { DefectScreen } from './DefectScreen.js';
import { NewInspectionScreen } from './NewInspectionScreen.js';
import { OpenDefectsScreen } from './OpenDefectsScreen.js';
import { RepairReviewScreen } from './RepairReviewScreen.js';
import { RepairScreen } from './RepairScreen.js';
import { ReportScreen } from './ReportScreen.js';

// SignatureForm needs these.
const options = { gestureEnabled: false };

export const inspectionRoutes = [
  { name: 'NewInspection', component: NewInspectionScreen, title: 'Inspection', options },
  { name: 'Report', component: ReportScreen, title: 'Report' },
  { name: 'OpenDefects', component: OpenDefectsScreen, title: 'Open defects' },
  { name: 'Defect', component: DefectScreen, title: 'Defect' },
  { name: 'Repair', component: RepairScreen, title: 'Record repair', options },
  { name: 'RepairReview', component: RepairReviewScreen, title: 'Review repair', options },
];
