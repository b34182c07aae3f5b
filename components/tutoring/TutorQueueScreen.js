import {
  Button,
  ButtonRow,
  Card,
  ListChoice,
  PagedList,
  ScreenHeader,
  UserText,
} from '@/components/ui';
import { TUTOR_STATUSES } from '@/domain/tutoring';
import { useApplications, useRuleOnTutor } from '@/hooks/tutoring/useTutors';
import { useTranslation } from '@/hooks/useTranslation';
import { useUrlChoice } from '@/hooks/useUrlChoice';
import { confirm } from '@/lib/feedback/confirm';
import { showToast } from '@/lib/feedback/toast';
import { TutorSummary } from './TutorSummary';

function Application({ tutor }) {
  const { t } = useTranslation();
  const ruling = useRuleOnTutor();
  const rule = (status) =>
    ruling.mutate(
      { id: tutor.id, status },
      { onSuccess: () => showToast(t(`tutoring.admin.done.${status}`)) }
    );
  const refusal = tutor.verified ? 'revoke' : 'reject';

  async function askToRefuse() {
    const isSure = await confirm({
      title: t(`tutoring.admin.${refusal}.question`, {
        name: tutor.displayName,
      }),
      message: t(`tutoring.admin.${refusal}.effect`),
      confirmLabel: t(`tutoring.admin.${refusal}.action`),
      destructive: true,
    });
    if (isSure) rule('rejected');
  }

  const rulings = [
    !tutor.verified && {
      variant: 'tonal',
      label: t('tutoring.admin.verify'),
      onPress: () => rule('verified'),
    },
    tutor.status !== 'rejected' && {
      variant: 'danger',
      label: t(`tutoring.admin.${refusal}.action`),
      onPress: askToRefuse,
    },
  ];

  return (
    <Card>
      <TutorSummary tutor={tutor} />
      <UserText>{tutor.bio}</UserText>
      <ButtonRow
        compact
        needsNetwork
        disabled={ruling.isPending}
        buttons={rulings}
      />
      <Button
        compact
        variant="plain"
        label={t('people.profile')}
        href={`/people/${tutor.id}`}
      />
    </Card>
  );
}

export function TutorQueueScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useUrlChoice('status', TUTOR_STATUSES);
  const applications = useApplications(status);
  const title = t('tutoring.admin.title');
  const options = TUTOR_STATUSES.map((value) => ({
    value,
    label: t(`tutoring.admin.${value}`),
  }));

  return (
    <>
      <ScreenHeader title={title} />
      <ListChoice
        label={title}
        options={options}
        value={status}
        onChange={setStatus}
      />
      <PagedList
        cards
        key={status}
        query={applications}
        renderItem={(tutor) => <Application tutor={tutor} />}
        empty={{
          icon: 'check-circle',
          title: t('tutoring.admin.none'),
          message: t('tutoring.admin.noneHint'),
        }}
      />
    </>
  );
}
