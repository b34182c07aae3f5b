import { StyleSheet } from 'react-native';
import { Notice } from '@/components/ui';
import { GUTTER, SPACE } from '@/constants/layout';
import { usePushPermission } from '@/hooks/messaging/usePushPermission';
import { useTranslation } from '@/hooks/useTranslation';
import { openSettings } from '@/lib/device/openSettings';

export function NoAlertsNotice() {
  const { t } = useTranslation();
  const { isDenied } = usePushPermission();
  if (!isDenied) return null;

  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      message={t('chat.noAlerts')}
      action={{ label: t('ui.openSettings'), onPress: openSettings }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: GUTTER, marginVertical: SPACE.sm },
});
