import { Badge, Card, ListRow, SectionTitle } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
import { titleOf } from '@/lib/catalog/names';
import { PersonRow } from '../PersonRow';

/** A person's courses, if they chose to show them, and our mutual connections. */
export function CommonGround({
  person: { courses, mutuals, mutualCount },
  isMe,
}) {
  const { t } = useTranslation();
  const shared = <Badge tone="brand" icon="check" label={t('people.shared')} />;

  return (
    <>
      {courses.length > 0 && (
        <>
          <SectionTitle title={t('people.courses')} />
          <Card flush>
            {courses.map((course) => (
              <ListRow
                key={course.id}
                title={course.code}
                subtitle={titleOf(course)}
                href={`/courses/${course.id}`}
                trailing={course.shared && !isMe ? shared : undefined}
              />
            ))}
          </Card>
        </>
      )}
      {mutualCount > 0 && (
        <>
          <SectionTitle
            title={t('people.mutualCount', { count: mutualCount })}
          />
          <Card flush>
            {mutuals.map((mutual) => (
              <PersonRow key={mutual.id} person={mutual} />
            ))}
          </Card>
        </>
      )}
    </>
  );
}
