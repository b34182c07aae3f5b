import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useDebounced } from '@/hooks/useDebounced';
import { useKeptInUrl } from '@/hooks/useKeptInUrl';

/** A search `field`'s props, and the `q` to ask for, which the URL keeps. */
export function useTypedSearch() {
  const params = useLocalSearchParams();
  const [typed, setTyped] = useState(String(params.q ?? ''));
  const q = useDebounced(typed.trim());
  useKeptInUrl({ q });
  return { q, field: { value: typed, onChange: setTyped } };
}
