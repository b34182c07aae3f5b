import {
  Button,
  Card,
  Column,
  Divider,
  PagedList,
  ScreenHeader,
  Text,
  UserText,
} from '@/components/ui';
import {
  useMarkReviewed,
  useReportedAnswers,
} from '@/hooks/assistant/useAnswerReports';
import { useFormat } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';
import { showToast } from '@/lib/feedback/toast';
import { Markdown } from './markdown/Markdown';

export function ReportedAnswersScreen() {
  const { t } = useTranslation();
  const reports = useReportedAnswers();

  return (
    <>
      <ScreenHeader title={t('hakeem.queue.title')} />
      <PagedList
        cards
        query={reports}
        empty={{
          icon: 'check-circle',
          title: t('hakeem.queue.none'),
          message: t('hakeem.queue.noneHint'),
        }}
        renderItem={(report) => <ReportCard report={report} />}
      />
    </>
  );
}

const Part = ({ label, children }) => (
  <Column gap="xs">
    <Text variant="label" color="muted">
      {label}
    </Text>
    {children}
  </Column>
);

function ReportCard({ report }) {
  const { t } = useTranslation();
  const format = useFormat();
  const review = useMarkReviewed();

  return (
    <Card>
      <Part
        label={t('hakeem.queue.reason', {
          when: format.dayTime(report.createdAt),
        })}
      >
        <UserText variant="heading">{report.reason}</UserText>
      </Part>
      <Divider />
      <Part label={t('hakeem.queue.question')}>
        <UserText>{report.question}</UserText>
      </Part>
      <Part label={t('hakeem.queue.answer')}>
        <Markdown text={report.answer} />
      </Part>
      <Button
        variant="tonal"
        icon="check"
        label={t('hakeem.queue.done')}
        needsNetwork
        loading={review.isPending}
        onPress={() =>
          review.mutate(report.id, {
            onSuccess: () => showToast(t('hakeem.queue.closed')),
          })
        }
      />
    </Card>
  );
}
