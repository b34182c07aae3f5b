import { useDetailLine } from '@/hooks/useDetailLine';
import { useTranslation } from '@/hooks/useTranslation';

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
