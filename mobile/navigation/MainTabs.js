import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/ui/index.js';
import { HomeScreen } from '../screens/home/HomeScreen.js';
import { HoursScreen } from '../screens/hours/HoursScreen.js';
import { ReportsScreen } from '../screens/inspections/ReportsScreen.js';
import { JobsScreen } from '../screens/jobs/JobsScreen.js';
import { SettingsScreen } from '../screens/settings/SettingsScreen.js';
import { SyncButton } from '../screens/sync/SyncButton.js';
import { useTheme } from '../styles/theme.js';
import { ScreenGuard } from './ScreenGuard.js';

const Tabs = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 60;

const TABS = [
  {
    name: 'Home',
    component: HomeScreen,
    icon: 'home',
    options: { headerTitle: 'Haulworthy', headerRight: () => <SyncButton /> },
  },
  { name: 'Hours', component: HoursScreen, icon: 'time' },
  { name: 'Reports', component: ReportsScreen, icon: 'clipboard' },
  { name: 'Jobs', component: JobsScreen, icon: 'cube' },
  { name: 'Settings', component: SettingsScreen, icon: 'settings' },
];

const getTabOptions = ({ name, icon, options }) => ({
  tabBarAccessibilityLabel: `${name} tab`,
  tabBarIcon: ({ focused }) => (
    <Icon name={focused ? icon : `${icon}-outline`} color={focused ? 'primary' : 'muted'} />
  ),
  ...options,
});

export function MainTabs() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const screenOptions = {
    headerTitleAlign: 'left',
    headerTitleStyle: { fontSize: 22 },
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.muted,
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: { fontSize: 13, lineHeight: 16 },
    tabBarStyle: {
      height: TAB_BAR_HEIGHT + insets.bottom,
      backgroundColor: colors.card,
      borderColor: colors.border,
    },
  };
  return (
    <Tabs.Navigator
      screenOptions={screenOptions}
      screenLayout={({ children }) => <ScreenGuard>{children}</ScreenGuard>}
    >
      {TABS.map((tab) => (
        <Tabs.Screen
          key={tab.name}
          name={tab.name}
          component={tab.component}
          options={getTabOptions(tab)}
        />
      ))}
    </Tabs.Navigator>
  );
}
