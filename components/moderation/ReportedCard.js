import { StyleSheet } from 'react-native';
import { ReviewBody } from '@/components/reviews/ReviewBody';
import {
  Badge,
  Card,
  Checkbox,
  Column,
  ListRow,
  Row,
  Text,
} from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useDetailLine } from '@/hooks/useDetailLine';
import { useFormat, useLocalName } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';
import { pageHref } from '@/lib/navigation/links';
import { BarButton } from './BarButton';
import { Reports } from './Reports';

/** One reported review: what it says now, and what was reported and why. */
export function ReportedCard({ reported, isChosen, onChoose, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const localName = useLocalName();
  const detailLine = useDetailLine();
  const { id, status, target, review, reportCount, reportedOn, barred } =
    reported;
  const name =
    localName(target.name, target.nameAr) ?? t('moderation.removedPage');
  const isHidden = status !== 'visible';

  return (
    <Card>
      <Row gap="none" style={styles.head}>
        <Checkbox
          hideLabel
          label={t('moderation.select', { name })}
          value={isChosen}
          onChange={onChoose}
        />
        <ListRow
          title={name}
          subtitle={detailLine(
            t(`moderation.kinds.${target.type}`),
            format.day(format.inGulfTime(reportedOn))
          )}
          href={target.name ? pageHref(target.type, target.id) : undefined}
          style={styles.target}
        />
      </Row>
      <Row wrap gap="xs">
        <Badge
          tone={isHidden ? 'danger' : 'warning'}
          icon={isHidden ? 'visibility-off' : 'visibility'}
          label={t(isHidden ? 'moderation.isHidden' : 'moderation.isVisible')}
        />
        <Badge
          icon="flag"
          label={t('moderation.reports', { count: reportCount })}
        />
        {barred && <Badge icon="block" label={t('moderation.bar.badge')} />}
      </Row>
      {review ? (
        <ReviewBody review={review} />
      ) : (
        <Text color="muted">{t('moderation.deleted')}</Text>
      )}
      {reported.reported.map((reports, index) => (
        <Reports
          key={index}
          {...reports}
          isCurrent={reports.text === review?.text}
        />
      ))}
      <Column gap="xs">
        {children}
        <BarButton reviewId={id} barred={barred} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The checkbox's target is wider than its box.
  head: { marginStart: -SPACE.md },
  target: { flex: 1, paddingHorizontal: 0, paddingVertical: 0 },
});
