import { StyleSheet } from 'react-native';
import { Button, Row, Text } from '@/components/ui';
import { useChat } from '@/hooks/messaging/useChat';
import { useTranslation } from '@/hooks/useTranslation';
import { errorMessage } from '@/lib/i18n/errors';

/** Under a message of the outbox: why it has not gone, and a way to try again. */
export function NotSent({ message: { clientId, refusal } }) {
  const { t } = useTranslation();
  const chat = useChat();

  return (
    <Row gap="none" style={styles.row}>
      <Text variant="caption" color="danger" style={styles.reason}>
        {refusal
          ? errorMessage({ ...refusal, status: 400 })
          : t('chat.status.stuck')}
      </Text>
      <Button
        compact
        variant="plain"
        label={t('chat.retry')}
        onPress={() => chat.retry(clientId)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  reason: { flexShrink: 1 },
});
