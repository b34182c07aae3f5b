import { Button } from '@/components/ui';
import { useLanguage } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';
import { setLanguage } from '@/stores/settings';

/** Offers the other language, by its own name. */
export function LanguageButton() {
  const { t } = useTranslation();
  const other = useLanguage() === 'ar' ? 'en' : 'ar';
  return (
    <Button
      variant="plain"
      compact
      icon="language"
      label={t(`languages.${other}`)}
      onPress={() => setLanguage(other)}
    />
  );
}
