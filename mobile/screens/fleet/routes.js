import { AuditExportScreen } from './AuditExportScreen.js';
import { DriverHoursScreen } from './DriverHoursScreen.js';
import { DriverJobsScreen } from './DriverJobsScreen.js';
import { DriverReportScreen, DriverReportsScreen } from './DriverReportScreens.js';
import { DriverScreen } from './DriverScreen.js';
import { FleetDashboardScreen, ManageFleetButton } from './FleetDashboardScreen.js';
import { FormerDriversScreen } from './FormerDriversScreen.js';
import { InvitationsScreen } from './InvitationsScreen.js';
import { InviteDriversScreen } from './InviteDriversScreen.js';
import { ManageFleetScreen } from './ManageFleetScreen.js';
import { MyFleetScreen } from './MyFleetScreen.js';
import { ProfitListScreen } from './ProfitListScreen.js';
import { FleetDefectsScreen, FleetVehicleScreen } from './SharedVehicleScreens.js';

// Only inviting has a tier, because a fleet's records stay readable after the tier expires.
export const fleetRoutes = [
  {
    name: 'FleetDashboard',
    component: FleetDashboardScreen,
    title: 'Fleet Dashboard',
    options: { headerRight: () => <ManageFleetButton /> },
  },
  { name: 'ManageFleet', component: ManageFleetScreen, title: 'Manage fleet' },
  { name: 'InviteDrivers', component: InviteDriversScreen, title: 'Invite drivers', tier: 'fleet' },
  { name: 'FleetInvitations', component: InvitationsScreen, title: 'Invitations' },
  { name: 'FormerDrivers', component: FormerDriversScreen, title: 'Former drivers' },
  { name: 'AuditExport', component: AuditExportScreen, title: 'Export for an audit' },
  { name: 'FleetDefects', component: FleetDefectsScreen, title: 'Open defects' },
  { name: 'FleetVehicle', component: FleetVehicleScreen, title: 'Vehicle' },
  { name: 'FleetProfitList', component: ProfitListScreen, title: 'Profit' },
  { name: 'FleetDriver', component: DriverScreen, title: 'Driver' },
  { name: 'FleetDriverReports', component: DriverReportsScreen, title: 'Driver’s reports' },
  { name: 'FleetDriverReport', component: DriverReportScreen, title: 'Report' },
  { name: 'FleetDriverHours', component: DriverHoursScreen, title: 'Driver’s hours' },
  { name: 'FleetDriverJobs', component: DriverJobsScreen, title: 'Driver’s jobs' },
  { name: 'MyFleet', component: MyFleetScreen, title: 'My fleet' },
];
