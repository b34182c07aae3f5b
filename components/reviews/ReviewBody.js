import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Column, Row, Text, UserText } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { CRITERIA } from '@/domain/ratings';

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
      {kind !== 'tutor' && (
        <Row wrap style={styles.ratings}>
          {CRITERIA[kind].map((name) => (
            <Text key={name} variant="detail" color="muted">
              {`${t(`criteria.${name}.short`)} `}
              <Text variant="label">{ratings[name] ?? '–'}</Text>
            </Text>
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  ratings: { columnGap: SPACE.md, rowGap: 0 },
});
