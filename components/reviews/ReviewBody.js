import { Fragment } from 'react';
import { Badge, Column, Row, Text, UserText } from '@/components/ui';
import { CRITERIA } from '@/domain/ratings';
import { useTranslation } from '@/hooks/useTranslation';

/** What a review says: its course and facts, its text and its stars. */
export function ReviewBody({ review }) {
  const { t } = useTranslation();
  const { kind, course, wouldTakeAgain, grade, text, ratings } = review;

  return (
    <Column>
      {kind === 'professor' && (
        <Row wrap gap="xs">
          {course && <Badge label={course.code} tone="brand" />}
          {typeof wouldTakeAgain === 'boolean' && (
            <Badge
              icon={wouldTakeAgain ? 'check' : 'close'}
              label={t(
                wouldTakeAgain ? 'reviews.takeAgain' : 'reviews.notAgain'
              )}
            />
          )}
          {grade ? <Badge label={t('reviews.grade', { grade })} /> : null}
        </Row>
      )}
      {text ? <UserText>{text}</UserText> : null}
      {kind !== 'tutor' && <CriterionStars kind={kind} ratings={ratings} />}
    </Column>
  );
}

// The first three criteria have a line of their own, so none is left hanging alone.
function CriterionStars({ kind, ratings }) {
  const { t } = useTranslation();
  const separatorBefore = (index) => (index === 3 ? '\n' : ' · ');

  return (
    <Text variant="detail" color="muted">
      {CRITERIA[kind].map((name, index) => (
        <Fragment key={name}>
          {index > 0 && separatorBefore(index)}
          {`${t(`criteria.${name}.short`)}\u00a0`}
          <Text variant="label">{ratings[name] ?? '–'}</Text>
        </Fragment>
      ))}
    </Text>
  );
}
