import { isolateIn } from '@/lib/i18n/direction';
import { useDirection } from './useLocale';

/** Gives a function that joins details on one line, and keeps mixed scripts in order. */
export function useDetailLine() {
  const direction = useDirection();
  return (...details) =>
    details
      .filter(Boolean)
      .map((detail) => isolateIn(direction, detail))
      .join(' · ');
}
