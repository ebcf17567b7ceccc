import { InsuranceGuideScreen } from './InsuranceGuideScreen.js';
import { InterimRouteScreen, QuickStartScreen } from './QuickStartScreen.js';
import { RoadsideArticleScreen } from './RoadsideArticleScreen.js';
import { RoadsideDocumentsScreen } from './RoadsideDocumentsScreen.js';
import { RoadsideGuideScreen } from './RoadsideGuideScreen.js';

export const guideRoutes = [
  { name: 'RoadsideGuide', component: RoadsideGuideScreen, title: 'Roadside Guide' },
  { name: 'RoadsideArticle', component: RoadsideArticleScreen, title: 'Roadside Guide' },
  { name: 'RoadsideDocuments', component: RoadsideDocumentsScreen, title: 'Documents to show' },
  { name: 'QuickStart', component: QuickStartScreen, title: 'Quick Start' },
  { name: 'InterimRoute', component: InterimRouteScreen, title: 'Earn while you wait' },
  { name: 'InsuranceGuide', component: InsuranceGuideScreen, title: 'Insurance Guide' },
];
