import { Button, Column, ProgressBar, Row, Text } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';

export function UploadProgress({ progress, onCancel }) {
  const { t } = useTranslation();
  const status =
    progress < 1
      ? t('recordings.form.uploading', { percent: Math.floor(progress * 100) })
      : t('recordings.form.checking');

  return (
    <Row>
      <Column grow gap="xs">
        <Text variant="detail" color="muted">
          {status}
        </Text>
        <ProgressBar value={progress} label={status} />
      </Column>
      {progress < 1 && (
        <Button
          variant="plain"
          compact
          label={t('common.cancel')}
          onPress={onCancel}
        />
      )}
    </Row>
  );
}
