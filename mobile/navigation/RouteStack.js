import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ScreenGuard } from './ScreenGuard.js';

const Stack = createNativeStackNavigator();

// The back button's menu on iOS can skip a form's discard confirmation.
const SCREEN_OPTIONS = {
  headerBackButtonDisplayMode: 'minimal',
  headerBackButtonMenuEnabled: false,
};

/** A route is `{ name, component, title, tier, options }`; `tier` and `options` are optional. */
export function RouteStack({ routes }) {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {routes.map(({ name, component, title, tier, options }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={{ title, ...options }}
          layout={({ children }) => <ScreenGuard tier={tier}>{children}</ScreenGuard>}
        />
      ))}
    </Stack.Navigator>
  );
}
