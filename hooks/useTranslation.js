import { i18n } from '@/lib/i18n';
import { useLanguage } from './useLocale';

const TRANSLATIONS = {
  en: { t: i18n.getFixedT('en') },
  ar: { t: i18n.getFixedT('ar') },
};

/** Gives i18next's `t`. react-i18next's hook sets itself up in every part, which makes pages open slower. */
export const useTranslation = () => TRANSLATIONS[useLanguage()];
