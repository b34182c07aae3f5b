import {
  Badge,
  ButtonRow,
  Card,
  Column,
  Row,
  Text,
  UserText,
} from '@/components/ui';
import { GUTTER, RADIUS, SPACE } from '@/constants/layout';
import { useDismissReport, useSuspend } from '@/hooks/connections/useReports';
import { useFormat } from '@/hooks/useLocale';
import { createStyles } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { confirm } from '@/lib/feedback/confirm';
import { showToast } from '@/lib/feedback/toast';
import { readReason } from '@/lib/moderation/reasons';
import { PersonRow } from '../PersonRow';

export function ReportCard({ report }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const dismiss = useDismissReport();
  const suspend = useSuspend();
  const { user, messageText, messageSentAt, openReports } = report;
  const quote = messageText ?? report.bio;
  const saying = (outcome) => ({
    onSuccess: () => showToast(t(`people.admin.done.${outcome}`)),
  });

  async function askToSuspend() {
    const isSure = await confirm({
      title: t('people.admin.question', { name: user.displayName }),
      message: t('people.admin.effect'),
      confirmLabel: t('people.admin.suspend'),
      destructive: true,
    });
    if (isSure) suspend.mutate(user.id, saying('suspended'));
  }

  const rulings = [
    {
      variant: 'tonal',
      label: t('people.admin.dismiss'),
      onPress: () => dismiss.mutate(report.id, saying('dismissed')),
    },
    {
      variant: 'danger',
      label: t('people.admin.suspend'),
      onPress: askToSuspend,
    },
  ];

  return (
    <Card flush>
      <PersonRow person={user} showUniversity />
      <Column gap="md" style={styles.body}>
        <Row wrap>
          <Badge
            tone="warning"
            icon="flag"
            label={t('people.admin.reports', { count: openReports })}
          />
          <Text variant="detail" color="muted">
            {format.dayTime(report.createdAt)}
          </Text>
        </Row>
        <UserText variant="heading">
          {readReason(t, 'person', report.reason)}
        </UserText>
        {quote ? (
          <Column gap="xs" style={styles.quote}>
            <Text variant="caption" color="muted">
              {messageText
                ? t('people.admin.message', {
                    time: format.dayTime(messageSentAt),
                  })
                : t('people.admin.bio')}
            </Text>
            <UserText>{quote}</UserText>
          </Column>
        ) : null}
        <ButtonRow
          compact
          needsNetwork
          disabled={dismiss.isPending || suspend.isPending}
          buttons={rulings}
        />
      </Column>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  body: { padding: GUTTER, paddingTop: 0 },
  quote: {
    padding: SPACE.md,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.fill,
  },
}));
