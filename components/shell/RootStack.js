import { Stack } from 'expo-router';
import { backButtonOptions } from './backButtonOptions';
import { FocusKeeper } from './FocusKeeper';
import { RouteGuard } from './RouteGuard';
import { StatusStrips } from './StatusStrips';
import { useHeaderOptions } from './useHeaderOptions';

const TABS_ROUTE = '(tabs)';

// Each tab's own stack draws its header and the strips under it.
const screenLayout = ({ route, children }) => (
  <RouteGuard route={route.name}>
    {route.name !== TABS_ROUTE && <StatusStrips />}
    {children}
    <FocusKeeper />
  </RouteGuard>
);

export function RootStack() {
  const header = useHeaderOptions();

  return (
    <Stack
      screenLayout={screenLayout}
      screenOptions={({ route, navigation }) =>
        route.name === TABS_ROUTE
          ? { headerShown: false }
          : {
              ...header,
              ...backButtonOptions(
                route,
                navigation.getState().routes[0]?.key === route.key
              ),
              title: '',
            }
      }
    />
  );
}
