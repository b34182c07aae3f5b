import { Card, Column, Divider, Row, ScoreChip, Text } from '@/components/ui';
import { CRITERIA, MIN_REVIEWS, NEUTRAL_CRITERIA } from '@/domain/ratings';
import { useTranslation } from '@/hooks/useTranslation';
import { CriterionBar, NeutralScale } from './CriterionBar';
import { Histogram } from './Histogram';

/** Every number of a professor or university. */
export function RatingSummary({ type, rating }) {
  const { t } = useTranslation();
  const { overall, reviewCount, histogram, averages, wouldTakeAgainPct } =
    rating;
  if (overall === null) return <NotEnoughRatings reviewCount={reviewCount} />;
  const scored = CRITERIA[type].filter(
    (name) => !NEUTRAL_CRITERIA.includes(name)
  );

  return (
    <Card testID="rating-summary">
      <Row gap="xl">
        <Column gap="xs">
          <ScoreChip large value={overall} />
          <Text variant="detail" color="muted" center>
            {t('ratings.reviews', { count: reviewCount })}
          </Text>
        </Column>
        <Histogram counts={histogram} />
      </Row>
      {type === 'professor' && (
        <Row wrap>
          <Text variant="title">
            {t('ratings.percent', { value: Math.round(wouldTakeAgainPct) })}
          </Text>
          <Text color="muted">{t('ratings.wouldTakeAgain')}</Text>
        </Row>
      )}
      <Divider />
      <Column>
        {scored.map((name) => (
          <CriterionBar key={name} name={name} value={averages[name]} />
        ))}
      </Column>
      {type === 'professor' && (
        <>
          <Divider />
          <Row wrap gap="lg">
            {NEUTRAL_CRITERIA.map((name) => (
              <NeutralScale key={name} name={name} value={averages[name]} />
            ))}
          </Row>
        </>
      )}
    </Card>
  );
}

function NotEnoughRatings({ reviewCount }) {
  const { t } = useTranslation();

  return (
    <Card testID="rating-summary">
      <Row gap="lg">
        <ScoreChip large value={null} />
        <Column gap="xs" grow>
          <Text variant="heading">{t('ratings.notEnough')}</Text>
          <Text variant="detail" color="muted">
            {t('ratings.missing', { count: MIN_REVIEWS - reviewCount })}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
