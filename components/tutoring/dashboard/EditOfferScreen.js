import { QueryState, ScreenHeader, SkeletonForm } from '@/components/ui';
import { useOwnTutoring } from '@/hooks/tutoring/useTutors';
import { useTranslation } from '@/hooks/useTranslation';
import { showToast } from '@/lib/feedback/toast';
import { goBack } from '@/lib/navigation/goBack';
import { OfferForm } from './OfferForm';

export function EditOfferScreen() {
  const { t } = useTranslation();
  const own = useOwnTutoring();

  function leave() {
    showToast(t('common.saved'));
    goBack('/me/tutoring');
  }

  return (
    <>
      <ScreenHeader title={t('tutoring.offer.title')} />
      <QueryState query={own} skeleton={<SkeletonForm />}>
        {({ profile }) => (
          <OfferForm
            profile={profile}
            submitLabel={t('common.save')}
            onSaved={leave}
          />
        )}
      </QueryState>
    </>
  );
}
