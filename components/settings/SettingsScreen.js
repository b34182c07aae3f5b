import { ActivityIndicator } from 'react-native';
import { Card, ListRow, ScreenHeader, ScrollScreen } from '@/components/ui';
import { LEGAL_PAGES } from '@/constants/navigation';
import { useMe } from '@/hooks/accounts/useMe';
import { useMeta } from '@/hooks/accounts/useMeta';
import { useExportOwnData } from '@/hooks/accounts/useProfile';
import { useOnline } from '@/hooks/useOnline';
import { useTranslation } from '@/hooks/useTranslation';
import { LeavingRows, NotificationSwitch } from './AccountRows';
import { DisplaySettings } from './DisplaySettings';
import { SettingsGroup } from './SettingsGroup';

export function SettingsScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const { mail } = useMeta();
  const isOnline = useOnline();
  const exportData = useExportOwnData();
  const canVerify =
    mail && !me.verified && me.university.emailDomains.length > 0;

  return (
    <ScrollScreen>
      <ScreenHeader title={t('profile.tiles.settings')} />
      <DisplaySettings />
      <Card flush>
        <NotificationSwitch />
      </Card>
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
        <LeavingRows />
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
