import { router } from 'expo-router';
import { Choice } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';

/** Switches the `type` in the URL between professors and universities. */
export function TypeChoice({ label, type }) {
  const { t } = useTranslation();
  const options = [
    { value: 'professor', label: t('pages.professors') },
    { value: 'university', label: t('pages.universities') },
  ];
  return (
    <Choice
      hideLabel
      label={label}
      options={options}
      value={type}
      onChange={(chosen) => router.setParams({ type: chosen })}
    />
  );
}
