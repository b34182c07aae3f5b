import { directionOf } from '@/lib/i18n/direction';
import { FORMATTERS } from '@/lib/i18n/format';
import { useSettings } from '@/stores/settings';

export const useLanguage = () => useSettings((settings) => settings.language);
export const useDirection = () => directionOf(useLanguage());
export const useFormat = () => FORMATTERS[useLanguage()];
