import { useTranslation } from 'react-i18next';
import { SelectTrigger } from '@/components/ui';
import { MAX_VIDEO_GIGABYTES } from '@/domain/recordings';
import { pickVideo } from '@/lib/recordings/pickVideo';

export function VideoFileField({ value, onChange, error }) {
  const { t } = useTranslation();

  async function choose() {
    const file = await pickVideo();
    if (file) onChange(file);
  }

  return (
    <SelectTrigger
      label={t('recordings.form.file')}
      hint={t('recordings.form.fileHint', { size: MAX_VIDEO_GIGABYTES })}
      error={error}
      icon="upload-file"
      text={value?.name}
      onPress={choose}
    />
  );
}
