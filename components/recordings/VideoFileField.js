import { SelectTrigger } from '@/components/ui';
import { MAX_VIDEO_GIGABYTES, VIDEO_TYPES } from '@/domain/recordings';
import { useTranslation } from '@/hooks/useTranslation';
import { pickFile } from '@/lib/device/pickFile';

export function VideoFileField({ value, onChange, error }) {
  const { t } = useTranslation();

  async function choose() {
    // Not copied, as it may be gigabytes.
    const file = await pickFile({
      type: VIDEO_TYPES,
      copyToCacheDirectory: false,
    });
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
