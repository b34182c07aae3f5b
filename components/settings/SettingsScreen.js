import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import {
  ListRow,
  ScreenHeader,
  ScrollScreen,
  SwitchRow,
} from '@/components/ui';
import { LEGAL_PAGES } from '@/constants/navigation';
import { useSignOut } from '@/hooks/accounts/useAuth';
import { useMe } from '@/hooks/accounts/useMe';
import { useMeta } from '@/hooks/accounts/useMeta';
import { usePreference } from '@/hooks/accounts/usePreference';
import { useExportOwnData } from '@/hooks/accounts/useProfile';
import { useOnline } from '@/hooks/useOnline';
import { DisplaySettings } from './DisplaySettings';
import { SettingsGroup } from './SettingsGroup';

export function SettingsScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const { mail } = useMeta();
  const isOnline = useOnline();
  const notifications = usePreference('notifications');
  const exportData = useExportOwnData();
  const signOut = useSignOut();
  const canVerify =
    mail && !me.verified && me.university.emailDomains.length > 0;

  return (
    <ScrollScreen>
      <ScreenHeader title={t('profile.tiles.settings')} />
      <DisplaySettings />
      <SettingsGroup title={t('settings.notifications')}>
        <SwitchRow
          padded
          needsNetwork
          icon="notifications"
          label={t('settings.newMessages')}
          {...notifications}
        />
      </SettingsGroup>
      <SettingsGroup title={t('profile.groups.account')}>
        <ListRow
          icon="mail-outline"
          title={t('auth.email')}
          subtitle={me.email}
        />
        {canVerify && (
          <ListRow
            icon="verified"
            title={t('verify.title')}
            href="/me/verify"
          />
        )}
        <ListRow
          icon="key"
          title={t('settings.changePassword')}
          href="/me/password"
        />
        <ListRow
          icon="file-download"
          title={t('settings.export')}
          trailing={exportData.isPending && <ActivityIndicator aria-hidden />}
          disabled={!isOnline || exportData.isPending}
          onPress={() => exportData.mutate()}
        />
        <ListRow icon="logout" title={t('auth.signOut')} onPress={signOut} />
        <ListRow
          icon="delete"
          destructive
          title={t('deletion.title')}
          href="/me/delete"
        />
      </SettingsGroup>
      <SettingsGroup title={t('settings.about')}>
        {LEGAL_PAGES.map((page) => (
          <ListRow
            key={page}
            title={t(`legal.${page}.title`)}
            href={`/legal/${page}`}
          />
        ))}
      </SettingsGroup>
    </ScrollScreen>
  );
}
