import { Modal, ScrollView } from 'react-native';
import { Button, Card, Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { createStyles } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { useOverlays } from '@/stores/overlays';

export function ConfirmHost() {
  const { t } = useTranslation();
  const styles = useStyles();
  const question = useOverlays((overlays) => overlays.question);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel, destructive, answer } =
    question;

  return (
    <Modal transparent aria-label={title} onRequestClose={() => answer(false)}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centred}>
        <Card style={styles.dialog}>
          <Text role="heading" aria-level={2} variant="title">
            {title}
          </Text>
          {message ? <Text color="muted">{message}</Text> : null}
          <Row wrap style={styles.buttons}>
            <Button
              variant="plain"
              label={cancelLabel ?? t('common.cancel')}
              onPress={() => answer(false)}
            />
            <Button
              variant={destructive ? 'danger' : 'filled'}
              label={confirmLabel}
              onPress={() => answer(true)}
            />
          </Row>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  centred: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xl,
  },
  dialog: { width: '100%', maxWidth: 400, padding: SPACE.xl },
  buttons: { justifyContent: 'flex-end', marginTop: SPACE.sm },
}));
