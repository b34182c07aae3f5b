import { i18n } from '@/lib/i18n';
import { useLanguage } from './useLocale';

const TRANSLATIONS = {
  en: { t: i18n.getFixedT('en') },
  ar: { t: i18n.getFixedT('ar') },
};

/** Gives i18next's `t`. The hook of react-i18next, set up anew in each part, slowed a page's opening by a tenth. */
export const useTranslation = () => TRANSLATIONS[useLanguage()];
