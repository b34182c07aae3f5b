import { Field, FormScreen, ScreenHeader } from '@/components/ui';
import { MAX_BIO_LENGTH, profileSchema } from '@/domain/accounts';
import { useMe } from '@/hooks/accounts/useMe';
import { useUpdateProfile } from '@/hooks/accounts/useProfile';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslation } from '@/hooks/useTranslation';
import { showToast } from '@/lib/feedback/toast';
import { goBack } from '@/lib/navigation/goBack';
import { PhotoPicker } from './PhotoPicker';
import { StudyFields, studyValuesOf } from './StudyFields';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const update = useUpdateProfile();
  const form = useSchemaForm(profileSchema, {
    defaultValues: {
      ...studyValuesOf(me),
      displayName: me.displayName,
      bio: me.bio ?? '',
      phone: me.phone ?? '',
    },
    async onSubmit(profile) {
      await update.mutateAsync(profile);
      showToast(t('common.saved'));
      goBack('/profile');
    },
  });
  const optional = (key) => t('common.optional', { label: t(key) });

  return (
    <FormScreen form={form} submitLabel={t('common.save')} guardChanges>
      <ScreenHeader title={t('profile.edit')} />
      <PhotoPicker />
      <Field
        form={form}
        name="displayName"
        label={t('profile.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <StudyFields form={form} />
      <Field
        form={form}
        name="bio"
        label={optional('profile.bio')}
        hint={t('profile.bioHint')}
        multiline
        max={MAX_BIO_LENGTH}
      />
      <Field
        form={form}
        name="phone"
        kind="phone"
        label={optional('profile.phone')}
        hint={t('profile.phoneHint')}
      />
    </FormScreen>
  );
}
