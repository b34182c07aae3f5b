import { useTranslation } from 'react-i18next';
import { useDetailLine } from '@/hooks/useDetailLine';

/** Gives a function that says where in an imported file something stands. */
export function usePlaceLine() {
  const { t } = useTranslation();
  const detailLine = useDetailLine();
  return ({ file, sheet, line, record }) =>
    detailLine(
      file,
      sheet,
      line && t('catalog.import.line', { line }),
      record && t('catalog.import.record', { record })
    );
}
