import { Notice } from '@/components/ui';
import { useMe } from '@/hooks/accounts/useMe';
import { useUpdateProfile } from '@/hooks/accounts/useProfile';
import { useTranslation } from '@/hooks/useTranslation';

/** Offers "Let classmates find me" to a student who has it off. */
export function FindableNotice({ style }) {
  const { t } = useTranslation();
  const { findable } = useMe();
  const update = useUpdateProfile();
  if (findable) return null;

  return (
    <Notice
      icon="visibility-off"
      message={t('people.hidden.message')}
      style={style}
      action={{
        label: t('people.hidden.action'),
        loading: update.isPending,
        needsNetwork: true,
        onPress: () => update.mutate({ findable: true }),
      }}
    />
  );
}
