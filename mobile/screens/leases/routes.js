import { ConversationScreen } from './ConversationScreen.js';
import { ConversationsScreen } from './ConversationsScreen.js';
import { LeasesScreen } from './LeasesScreen.js';
import { EditListingScreen, NewListingScreen } from './ListingFormScreens.js';
import { ListingScreen } from './ListingScreen.js';
import { OwnListingsScreen } from './OwnListingsScreen.js';

export const leaseRoutes = [
  { name: 'Leases', component: LeasesScreen, title: 'Lease & Hire' },
  { name: 'Listing', component: ListingScreen, title: 'Listing' },
  { name: 'NewListing', component: NewListingScreen, title: 'New listing' },
  { name: 'EditListing', component: EditListingScreen, title: 'Edit listing' },
  { name: 'OwnListings', component: OwnListingsScreen, title: 'My listings' },
  { name: 'Conversations', component: ConversationsScreen, title: 'Messages' },
  { name: 'Conversation', component: ConversationScreen, title: 'Conversation' },
];
