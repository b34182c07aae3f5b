import { PhotoPicker } from '@/components/profile/PhotoPicker';
import { StudyFields, studyValuesOf } from '@/components/profile/StudyFields';
import {
  Field,
  FormScreen,
  IconButton,
  ScreenHeader,
  SwitchRow,
  Text,
} from '@/components/ui';
import { profileSchema } from '@/domain/accounts';
import { useSignOut } from '@/hooks/accounts/useAuth';
import { useMe } from '@/hooks/accounts/useMe';
import { useUpdateProfile } from '@/hooks/accounts/useProfile';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslation } from '@/hooks/useTranslation';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const signOut = useSignOut();
  const update = useUpdateProfile();
  const form = useSchemaForm(profileSchema, {
    defaultValues: { ...studyValuesOf(me), findable: me.findable },
    onSubmit: (profile) => update.mutateAsync({ ...profile, onboarded: true }),
  });

  return (
    <FormScreen form={form} submitLabel={t('onboarding.finish')}>
      <ScreenHeader
        title={t('onboarding.title')}
        headerLeft={() => null}
        actions={
          <IconButton
            icon="logout"
            label={t('auth.signOut')}
            onPress={signOut}
          />
        }
      />
      <Text color="muted">{t('onboarding.intro')}</Text>
      <PhotoPicker />
      <StudyFields form={form} />
      <Field
        form={form}
        name="findable"
        as={SwitchRow}
        label={t('privacy.findable')}
        hint={t('privacy.findableHint')}
      />
    </FormScreen>
  );
}
