import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '@/components/moderation/ReasonSheet';
import { useReport } from '@/hooks/connections/useReports';

const TOPICS = ['harassment', 'spam', 'impersonation', 'other'];

/** Reports the message `messageId`, or else the user `userId`. */
export function ReportSheet({ userId, messageId, ...sheet }) {
  const { t } = useTranslation();
  const report = useReport();
  const kind = messageId ? 'message' : 'user';

  return (
    <ReasonSheet
      title={t(`people.report.${kind}.title`)}
      explanation={t(`people.report.${kind}.effect`)}
      topics={TOPICS.map((topic) => t(`people.report.topics.${topic}`))}
      send={(reason) => report.mutateAsync({ userId, messageId, reason })}
      {...sheet}
    />
  );
}
