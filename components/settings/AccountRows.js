import { ListRow, SwitchRow } from '@/components/ui';
import { useSignOut } from '@/hooks/accounts/useAuth';
import { usePreference } from '@/hooks/accounts/usePreference';
import { useTranslation } from '@/hooks/useTranslation';

// Profile and Settings both offer these.

export function NotificationSwitch() {
  const { t } = useTranslation();
  const notifications = usePreference('notifications');
  return (
    <SwitchRow
      padded
      needsNetwork
      icon="notifications"
      label={t('settings.notifications')}
      hint={t('settings.notificationsHint')}
      {...notifications}
    />
  );
}

export function LeavingRows() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <>
      <ListRow icon="logout" title={t('auth.signOut')} onPress={signOut} />
      <ListRow
        icon="delete"
        destructive
        title={t('deletion.title')}
        href="/me/delete"
      />
    </>
  );
}
