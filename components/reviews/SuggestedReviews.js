import {
  Avatar,
  Badge,
  Card,
  Column,
  ListRow,
  SectionTitle,
} from '@/components/ui';
import { useMe } from '@/hooks/accounts/useMe';
import { useReviewSuggestions } from '@/hooks/reviews/useReviewLists';
import { useTranslation } from '@/hooks/useTranslation';
import { courseName } from '@/lib/catalog/names';
import { formHref } from '@/lib/navigation/links';

/** The professors of my courses whom I have not rated. Nothing, if there are none. */
export function SuggestedReviews() {
  const { t } = useTranslation();
  const { data } = useReviewSuggestions(useMe().courseIds);
  if (!data?.items.length) return null;

  return (
    <Column>
      <SectionTitle title={t('reviews.suggested')} />
      <Card flush>
        {data.items.map(({ professor, course }) => (
          <ListRow
            key={`${professor.id} ${course.id}`}
            leading={<Avatar name={professor.name} size={40} />}
            title={professor.name}
            subtitle={courseName(course)}
            trailing={
              <Column>
                <Badge icon="star" tone="brand" label={t('pages.rate')} />
              </Column>
            }
            href={formHref('professor', professor.id, { courseId: course.id })}
          />
        ))}
      </Card>
    </Column>
  );
}
