import './pluralRules';
import { createInstance } from 'i18next';
import ar from '@/locales/ar.json';
import en from '@/locales/en.json';
import { directionOf, isolateIn } from './direction';

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en }, ar: { translation: ar } },
  initAsync: false,
  interpolation: {
    // React needs no HTML escaping. The hook serves instead to keep a Latin name
    // from reordering an Arabic sentence, and the reverse.
    escape: (value) => isolateIn(directionOf(i18n.language), String(value)),
  },
});
