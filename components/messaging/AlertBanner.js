import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar, Card, IconButton, ListRow, UserText } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { SECOND } from '@/domain/time';
import { openAlert } from '@/hooks/messaging/useAlerts';
import { useTranslation } from '@/hooks/useTranslation';
import { announceAlert } from '@/lib/feedback/announce';

const SHOWN_FOR = 5 * SECOND;

/** A push that arrived while the app is open. Pressing it opens its page. */
export function AlertBanner({ alert, onDismiss }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const dismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    announceAlert(`${alert.title}. ${alert.body}`);
    const timer = setTimeout(() => dismiss(), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [alert]);

  function open() {
    onDismiss();
    openAlert(alert);
  }

  return (
    <View role="alert" style={[styles.layer, { top: top + SPACE.sm }]}>
      <Card flush style={styles.card}>
        <ListRow
          title={alert.title}
          lines={1}
          leading={<Avatar icon="notifications" size={36} />}
          onPress={open}
          actions={
            <IconButton
              icon="close"
              color="muted"
              label={t('common.close')}
              onPress={onDismiss}
            />
          }
        >
          <UserText
            variant="detail"
            color="muted"
            numberOfLines={2}
            style={styles.body}
          >
            {alert.body}
          </UserText>
        </ListRow>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', start: SPACE.sm, end: SPACE.sm },
  body: { alignSelf: 'flex-start', maxWidth: '100%' },
  card: { boxShadow: '0 6px 24px #00000040' },
});
