import { EmptyState, Notice, QueryState, ScreenHeader } from '@/components/ui';
import { useOwnTutoring } from '@/hooks/tutoring/useTutors';
import { useTranslation } from '@/hooks/useTranslation';
import { Dashboard } from './Dashboard';
import { OfferForm } from './OfferForm';

/** The application, then the wait for a moderator, then the dashboard. */
export function TutoringScreen() {
  const { t } = useTranslation();
  const own = useOwnTutoring();

  function renderStage({ profile }) {
    if (profile?.verified) return <Dashboard own={own} />;
    if (profile?.status === 'pending') {
      return (
        <EmptyState
          icon="hourglass-empty"
          title={t('tutoring.apply.pending')}
          message={t('tutoring.apply.pendingHint')}
          action={{
            label: t('tutoring.apply.edit'),
            href: '/me/tutoring/edit',
          }}
        />
      );
    }
    return (
      <OfferForm profile={profile} submitLabel={t('tutoring.apply.send')}>
        <Notice
          tone={profile ? 'warning' : 'neutral'}
          title={profile ? undefined : t('tutoring.apply.title')}
          message={t(
            profile ? 'tutoring.apply.rejected' : 'tutoring.apply.intro'
          )}
        />
      </OfferForm>
    );
  }

  return (
    <>
      <ScreenHeader title={t('tutoring.dashboard')} />
      <QueryState query={own}>{renderStage}</QueryState>
    </>
  );
}
