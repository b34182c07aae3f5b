import { useFocusEffect, useNavigation, useRoute } from 'expo-router';
import { useCallback } from 'react';

// New parameters redraw the navigator, which must hold up neither typing nor the tap on a result.
const PAUSE = 3000;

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
