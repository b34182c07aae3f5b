import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListChoice } from '@/components/connections/ListChoice';
import {
  Button,
  Card,
  PagedList,
  Row,
  ScreenHeader,
  UserText,
} from '@/components/ui';
import { TUTOR_STATUSES } from '@/domain/tutoring';
import { useApplications, useRuleOnTutor } from '@/hooks/tutoring/useTutors';
import { confirm } from '@/lib/feedback/confirm';
import { TutorSummary } from './TutorSummary';

function Application({ tutor }) {
  const { t } = useTranslation();
  const ruling = useRuleOnTutor();
  const rule = (status) => ruling.mutate({ id: tutor.id, status });
  const refusal = tutor.verified ? 'revoke' : 'reject';
  const button = {
    compact: true,
    needsNetwork: true,
    disabled: ruling.isPending,
    style: styles.button,
  };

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

  return (
    <Card>
      <TutorSummary tutor={tutor} />
      <UserText>{tutor.bio}</UserText>
      <Row>
        <Button
          compact
          variant="plain"
          label={t('people.profile')}
          href={`/people/${tutor.id}`}
        />
        {tutor.status !== 'rejected' && (
          <Button
            {...button}
            variant="danger"
            label={t(`tutoring.admin.${refusal}.action`)}
            onPress={askToRefuse}
          />
        )}
        {!tutor.verified && (
          <Button
            {...button}
            variant="tonal"
            label={t('tutoring.admin.verify')}
            onPress={() => rule('verified')}
          />
        )}
      </Row>
    </Card>
  );
}

export function TutorQueueScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState('pending');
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
        empty={{ icon: 'check-circle', title: t('tutoring.admin.none') }}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
