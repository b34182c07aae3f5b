import { useFocusEffect, useNavigation, useRoute } from 'expo-router';
import { useCallback } from 'react';

// New parameters redraw the navigator, which is too much for every keystroke.
const PAUSE = 500;

/** Copies `params` into the URL once they stand still, so that a reload finds them. */
export function useKeptInUrl(params) {
  const navigation = useNavigation();
  const inUrl = useRoute().params;

  useFocusEffect(
    useCallback(() => {
      const changes = Object.entries(params)
        .map(([name, value]) => [name, value || undefined])
        .filter(([name, value]) => value !== inUrl?.[name]);
      if (changes.length === 0) return;
      const timer = setTimeout(
        () => navigation.setParams(Object.fromEntries(changes)),
        PAUSE
      );
      return () => clearTimeout(timer);
    }, [navigation, inUrl, params])
  );
}
