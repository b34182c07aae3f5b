import { Choice } from '@/components/ui';
import { LANGUAGES } from '@/domain/accounts';
import { useTranslation } from '@/hooks/useTranslation';
import { setLanguage, setTheme, THEMES, useSettings } from '@/stores/settings';
import { SettingsGroup } from './SettingsGroup';

export function DisplaySettings() {
  const { t } = useTranslation();
  const { language, theme } = useSettings();

  return (
    <SettingsGroup title={t('settings.display')} flush={false}>
      <Choice
        label={t('settings.language')}
        value={language}
        onChange={setLanguage}
        options={LANGUAGES.map((value) => ({
          value,
          label: t(`languages.${value}`),
        }))}
      />
      <Choice
        label={t('settings.theme')}
        value={theme}
        onChange={setTheme}
        options={THEMES.map((value) => ({
          value,
          label: t(`settings.themes.${value}`),
        }))}
      />
    </SettingsGroup>
  );
}
