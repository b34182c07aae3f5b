import { Avatar, Badge, Column, Icon, Row, Text } from '@/components/ui';
import { useFormat, useLocalName } from '@/hooks/useLocale';
import { useLessonFormat } from '@/hooks/tutoring/useLessonFormat';
import { useTranslation } from '@/hooks/useTranslation';

const SUBJECTS_SHOWN = 4;

export function TutorRating({ tutor: { ratingAvg, reviewCount } }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (ratingAvg === null) {
    return (
      <Text variant="detail" color="muted">
        {t('ratings.notEnough')}
      </Text>
    );
  }
  const score = format.score(ratingAvg);

  return (
    <Row gap="xs">
      <Row
        accessible
        role="img"
        aria-label={t('ui.outOfFive', { score })}
        gap="xs"
      >
        <Icon name="star" size={18} color="star" />
        <Text variant="label">{score}</Text>
      </Row>
      <Text variant="detail" color="muted">
        {t('tutoring.reviewCount', { count: reviewCount })}
      </Text>
    </Row>
  );
}

/** What a card says of a tutor: who, which subjects, how good, how much. */
export function TutorSummary({ tutor }) {
  const localName = useLocalName();
  const lesson = useLessonFormat();
  const more = tutor.subjects.length - SUBJECTS_SHOWN;

  return (
    <>
      <Row gap="md">
        <Avatar name={tutor.displayName} url={tutor.avatarUrl} size={48} />
        <Column grow gap="none">
          <Text variant="heading" numberOfLines={2}>
            {tutor.displayName}
          </Text>
          <Text variant="detail" color="muted" numberOfLines={2}>
            {localName(tutor.universityName, tutor.universityNameAr)}
          </Text>
        </Column>
      </Row>
      <Row wrap gap="xs">
        {tutor.subjects.slice(0, SUBJECTS_SHOWN).map(({ id, code }) => (
          <Badge key={id} label={code} />
        ))}
        {more > 0 && <Badge label={`+${more}`} />}
      </Row>
      <Row between wrap>
        <TutorRating tutor={tutor} />
        <Text variant="label" color="brand">
          {lesson.rate(tutor.hourlyRateAed)}
        </Text>
      </Row>
    </>
  );
}
