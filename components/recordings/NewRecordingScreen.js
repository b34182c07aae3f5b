import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { CoursePicker } from '@/components/catalog/CoursePicker';
import { Choice, Field, FormScreen, ScreenHeader } from '@/components/ui';
import { PAID_TIERS } from '@/domain/tiers';
import { useAddRecording } from '@/hooks/recordings/useRecordings';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslation } from '@/hooks/useTranslation';
import { showToast } from '@/lib/feedback/toast';
import { goBack } from '@/lib/navigation/goBack';
import { FORM_SCHEMAS } from '@/lib/recordings/formSchemas';
import { LecturerField } from './LecturerField';
import { UploadProgress } from './UploadProgress';
import { VideoFileField } from './VideoFileField';

export function NewRecordingScreen() {
  const { t } = useTranslation();
  const { courseId = null } = useLocalSearchParams();
  const add = useAddRecording();
  const [source, setSource] = useState('upload');
  const [progress, setProgress] = useState(0);
  const [sending, setSending] = useState(null);
  const isUploading = add.isPending && source === 'upload';

  useLeaveGuard(isUploading && progress < 1);
  useEffect(() => () => sending?.abort(), [sending]);

  const form = useSchemaForm(FORM_SCHEMAS[source], {
    defaultValues: {
      courseId,
      professorId: null,
      title: '',
      minTier: 'pro',
      file: null,
      videoPath: '',
    },
    async onSubmit(values) {
      const controller = new AbortController();
      setSending(controller);
      setProgress(0);
      await add.mutateAsync({
        ...values,
        onProgress: setProgress,
        signal: controller.signal,
      });
      showToast(t('recordings.form.added'));
      goBack('/admin/recordings');
    },
  });

  function chooseSource(chosen) {
    form.clearErrors(['file', 'videoPath']);
    setSource(chosen);
  }

  return (
    <FormScreen
      form={form}
      submitLabel={t(`recordings.form.submit.${source}`)}
      guardChanges
      footer={
        isUploading && (
          <UploadProgress
            progress={progress}
            onCancel={() => sending.abort()}
          />
        )
      }
    >
      <ScreenHeader title={t('recordings.admin.add')} />
      <Field
        form={form}
        name="courseId"
        as={CoursePicker}
        onChange={() => form.setValue('professorId', null)}
      />
      <LecturerField form={form} />
      <Field form={form} name="title" label={t('recordings.form.title')} />
      <Field
        form={form}
        name="minTier"
        as={Choice}
        label={t('recordings.form.audience')}
        options={PAID_TIERS.map((value) => ({
          value,
          label: t(`recordings.form.audiences.${value}`),
        }))}
      />
      <Choice
        label={t('recordings.form.source')}
        options={Object.keys(FORM_SCHEMAS).map((value) => ({
          value,
          label: t(`recordings.form.sources.${value}`),
        }))}
        value={source}
        disabled={add.isPending}
        onChange={chooseSource}
      />
      {source === 'upload' && (
        <Field form={form} name="file" as={VideoFileField} />
      )}
      {source === 'link' && (
        <Field
          form={form}
          name="videoPath"
          label={t('recordings.form.path')}
          hint={t('recordings.form.pathHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </FormScreen>
  );
}
