import { useTranslation } from 'react-i18next';
import { Select } from '@/components/ui';
import { EMIRATES } from '@/domain/emirates';

/** An input whose value is an emirate. As a filter `chip` it can be cleared. */
export function EmirateSelect(props) {
  const { t } = useTranslation();

  return (
    <Select
      label={t('pickers.emirate')}
      clearLabel={props.chip && t('pickers.allEmirates')}
      options={EMIRATES.map((value) => ({
        value,
        label: t(`emirates.${value}`),
      }))}
      {...props}
    />
  );
}
