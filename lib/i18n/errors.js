import { i18n } from './index';

/** A failed request in the user's language, or else in the server's words. */
export function errorMessage(error) {
  const isKnown = i18n.exists(`errors.${error.code}`);
  if (isKnown) return i18n.t(`errors.${error.code}`);
  const isRefusal = error.status >= 400 && error.status < 500;
  return isRefusal ? error.message : i18n.t('errors.server_error');
}

/** The same for one entry of `fields`. `min` or `max` picks the plural form, and a refused text's first problem the wording. */
export function fieldMessage({ code, message, ...params }, language) {
  return i18n.t([`errors.field.${code}`, `errors.${code}`], {
    count: params.min ?? params.max,
    context: params.problems?.[0].kind,
    ...params,
    defaultValue: message,
    lng: language,
  });
}
