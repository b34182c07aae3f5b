import { StyleSheet } from 'react-native';
import { Badge, Card, Column, Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';
import { toLocalDate } from '@/lib/assistant/calendarDate';

export function WeekCard({ week, startsOn, topics, hours }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Card>
      <Row style={styles.top}>
        <Column grow gap="none">
          <Text role="heading" aria-level={3} variant="heading">
            {t('plans.week', { week })}
          </Text>
          <Text variant="detail" color="muted">
            {t('plans.from', { date: format.shortDate(toLocalDate(startsOn)) })}
          </Text>
        </Column>
        <Badge tone="brand" label={t('plans.hours', { count: hours })} />
      </Row>
      <Column gap="xs">
        {topics.map((topic, index) => (
          <Row key={index} style={styles.top}>
            <Text color="muted">•</Text>
            <Column grow>
              <Text selectable>{topic}</Text>
            </Column>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ top: { alignItems: 'flex-start' } });
