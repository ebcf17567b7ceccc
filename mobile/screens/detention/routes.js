import { DetentionNoticeScreen } from './DetentionNoticeScreen.js';
import { DetentionScreen } from './DetentionScreen.js';
import { DetentionSessionScreen } from './DetentionSessionScreen.js';
import { DetentionTermsScreen } from './DetentionTermsScreen.js';

// The first two have no tier, because claims stay readable after Pro expires.
export const detentionRoutes = [
  { name: 'Detention', component: DetentionScreen, title: 'Detention' },
  { name: 'DetentionSession', component: DetentionSessionScreen, title: 'Detention' },
  { name: 'DetentionTerms', component: DetentionTermsScreen, title: 'Terms', tier: 'pro' },
  {
    name: 'DetentionNotice',
    component: DetentionNoticeScreen,
    title: 'Notice to the broker',
    tier: 'pro',
  },
];
