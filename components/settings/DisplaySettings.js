import { useTranslation } from 'react-i18next';
import { Choice } from '@/components/ui';
import { LANGUAGES } from '@/domain/accounts';
import { useUpdateProfile } from '@/hooks/accounts/useProfile';
import { useOnline } from '@/hooks/useOnline';
import { setLanguage, setTheme, THEMES, useSettings } from '@/stores/settings';
import { SettingsGroup } from './SettingsGroup';

export function DisplaySettings() {
  const { t } = useTranslation();
  const { language, theme } = useSettings();
  const isOnline = useOnline();
  const update = useUpdateProfile();

  function changeLanguage(next) {
    setLanguage(next);
    // The server writes its emails in the account's language.
    if (isOnline) update.mutate({ language: next });
  }

  return (
    <SettingsGroup title={t('settings.display')} flush={false}>
      <Choice
        label={t('settings.language')}
        value={language}
        onChange={changeLanguage}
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
