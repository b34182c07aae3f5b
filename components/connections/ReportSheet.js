import { ReasonSheet } from '@/components/moderation/ReasonSheet';
import { useReport } from '@/hooks/connections/useReports';
import { useTranslation } from '@/hooks/useTranslation';

/** Reports the message `messageId`, or else the user `userId`. */
export function ReportSheet({ userId, messageId, ...sheet }) {
  const { t } = useTranslation();
  const report = useReport();
  const subject = messageId ? 'message' : 'user';

  return (
    <ReasonSheet
      title={t(`people.report.${subject}.title`)}
      explanation={t(`people.report.${subject}.effect`)}
      kind="person"
      send={(reason) => report.mutateAsync({ userId, messageId, reason })}
      {...sheet}
    />
  );
}
