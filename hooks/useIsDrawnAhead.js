import { useIsFocused, useNavigation, useRoute } from 'expo-router';

/** Whether this screen waits unseen: after `drawAhead`, and again after the browser's Back. */
export function useIsDrawnAhead() {
  const isFocused = useIsFocused();
  const navigation = useNavigation();
  const route = useRoute();
  return (
    !isFocused &&
    navigation.getState().preloadedRoutes.some(({ key }) => key === route.key)
  );
}
