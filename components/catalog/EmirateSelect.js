import { Select } from '@/components/ui';
import { EMIRATES } from '@/domain/emirates';
import { useTranslation } from '@/hooks/useTranslation';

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
