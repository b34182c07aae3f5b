import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Rank } from '@/components/ratings/Rank';
import {
  Button,
  Card,
  Column,
  Divider,
  ProgressBar,
  Row,
  ScoreChip,
  Text,
  Touchable,
  useIsCramped,
} from '@/components/ui';
import { GUTTER, SPACE } from '@/constants/layout';
import { NEUTRAL_CRITERIA } from '@/domain/ratings';
import { prefetchProfessor } from '@/hooks/reviews/useTargetPage';
import { useDetailLine } from '@/hooks/useDetailLine';
import { useFormat } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';
import { pageHref } from '@/lib/navigation/links';

const AT_FIRST = 5;
const MORE_AT_ONCE = 20;

/** A course's professors, best first, with their numbers in columns that line up. */
export function CourseProfessors({ courseId, professors }) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(AT_FIRST);
  const hidden = professors.length - limit;

  return (
    <Card flush>
      {professors.slice(0, limit).map((professor, index) => (
        <Fragment key={professor.id}>
          {index > 0 && <Divider inset />}
          <Candidate
            courseId={courseId}
            professor={professor}
            rank={index + 1}
          />
        </Fragment>
      ))}
      {hidden > 0 && (
        <>
          <Divider />
          <Button
            variant="plain"
            compact
            label={t('pages.course.more', {
              total: Math.min(hidden, MORE_AT_ONCE),
            })}
            onPress={() => setLimit(limit + MORE_AT_ONCE)}
          />
        </>
      )}
    </Card>
  );
}

function Candidate({ courseId, professor, rank }) {
  const { t } = useTranslation();
  const format = useFormat();
  const detailLine = useDetailLine();
  const { id, name, overall, reviewCount, averages, wouldTakeAgainPct } =
    professor;
  const isRated = overall !== null;
  // With no reviews for this course, their other courses say more.
  const filters = reviewCount > 0 ? { courseId } : {};
  const reviews = t('ratings.reviews', { count: reviewCount });

  return (
    <Touchable
      href={pageHref('professor', id, filters)}
      onPressIn={() => prefetchProfessor(id, filters)}
      style={styles.candidate}
    >
      <Row gap="md">
        <Rank rank={isRated ? rank : null} />
        <Column gap="none" grow>
          <Text variant="heading">{name}</Text>
          <Text variant="detail" color="muted">
            {detailLine(
              reviews,
              !isRated && reviewCount > 0 && t('ratings.notEnough')
            )}
          </Text>
        </Column>
        <ScoreChip value={overall} />
      </Row>
      {isRated && (
        <Row wrap gap="lg" style={styles.figures}>
          <Figure
            label={t('ratings.takeAgain')}
            text={t('ratings.percent', {
              value: Math.round(wouldTakeAgainPct),
            })}
            share={wouldTakeAgainPct / 100}
          />
          {NEUTRAL_CRITERIA.map((criterion) => (
            <Figure
              key={criterion}
              label={t(`criteria.${criterion}.short`)}
              text={format.score(averages[criterion])}
              share={averages[criterion] / 5}
              color="muted"
            />
          ))}
        </Row>
      )}
    </Touchable>
  );
}

function Figure({ label, text, share, color }) {
  const isCramped = useIsCramped();
  return (
    <Column gap="none" grow={!isCramped} style={isCramped && styles.half}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="heading">{text}</Text>
      <ProgressBar value={share} color={color} style={styles.bar} />
    </Column>
  );
}

const styles = StyleSheet.create({
  candidate: {
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.md,
    gap: SPACE.sm,
  },
  figures: {
    alignItems: 'flex-end',
    paddingStart: 44,
    paddingBottom: SPACE.xs,
  },
  half: { width: '45%' },
  bar: { height: 4 },
});
