import { useTranslation } from 'react-i18next';
import { ReviewBody } from '@/components/reviews/ReviewBody';
import { Badge, Card, Checkbox, Column, Row, Text } from '@/components/ui';
import { useFormat, useLocalName } from '@/hooks/useLocale';
import { BarButton } from './BarButton';
import { Reports } from './Reports';

/** One reported review: what it says now, and what was reported and why. */
export function ReportedCard({ reported, isChosen, onChoose, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const localName = useLocalName();
  const { id, status, target, review, reportCount, reportedOn, barred } =
    reported;
  const name =
    localName(target.name, target.nameAr) ?? t('moderation.removedPage');
  const isHidden = status !== 'visible';

  return (
    <Card>
      <Row>
        <Column grow gap="none">
          <Text variant="heading">{name}</Text>
          <Text variant="detail" color="muted">
            {`${t(`moderation.kinds.${target.type}`)} · ${format.day(format.inGulfTime(reportedOn))}`}
          </Text>
        </Column>
        <Checkbox
          hideLabel
          label={t('moderation.select', { name })}
          value={isChosen}
          onChange={onChoose}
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
