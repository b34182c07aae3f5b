import { directionOf } from '@/lib/i18n/direction';
import { FORMATTERS } from '@/lib/i18n/format';
import { useAppearance } from './useAppearance';

export const useLanguage = () => useAppearance().language;
export const useDirection = () => directionOf(useLanguage());
export const useFormat = () => FORMATTERS[useLanguage()];

/** Gives a function that picks between a name and its Arabic form, if it has one. */
export function useLocalName() {
  const isArabic = useLanguage() === 'ar';
  return (name, nameAr) => (isArabic && nameAr) || name;
}
