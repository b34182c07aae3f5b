import { i18n } from './index';

const MAX_REMEMBERED = 1000;

// Rows ask for the same few phrases over and over, and i18next works each out anew.
function createTranslator(language) {
  const translate = i18n.getFixedT(language);
  const phrases = new Map();

  return (key, values) => {
    const request = values ? key + JSON.stringify(values) : key;
    if (!phrases.has(request)) {
      if (phrases.size === MAX_REMEMBERED) phrases.clear();
      phrases.set(request, translate(key, values));
    }
    return phrases.get(request);
  };
}

export const TRANSLATORS = {
  en: createTranslator('en'),
  ar: createTranslator('ar'),
};
