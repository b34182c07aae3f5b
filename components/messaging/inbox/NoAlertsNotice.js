import { useTranslation } from 'react-i18next';
import { Button, Row, Text } from '@/components/ui';
import { GUTTER, SPACE } from '@/constants/layout';
import { usePushPermission } from '@/hooks/messaging/usePushPermission';
import { createStyles } from '@/hooks/useTheme';
import { openSettings } from '@/lib/device/openSettings';

/** Its place is under the list: the refusal comes late, and must move no row. */
export function NoAlertsNotice() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDenied } = usePushPermission();
  if (!isDenied) return null;

  return (
    <Row wrap gap="none" style={styles.bar}>
      <Text variant="detail" color="muted" style={styles.message}>
        {t('chat.noAlerts')}
      </Text>
      <Button
        compact
        variant="plain"
        label={t('ui.openSettings')}
        onPress={openSettings}
      />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    justifyContent: 'flex-end',
    paddingStart: GUTTER,
    paddingEnd: SPACE.xs,
    backgroundColor: colors.fill,
  },
  message: { flexGrow: 1, flexBasis: 160, paddingVertical: SPACE.sm },
}));
