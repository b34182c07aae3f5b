import { Card, Column, ListRow, SectionTitle } from '@/components/ui';
import { useMe } from '@/hooks/accounts/useMe';
import { useTranslation } from '@/hooks/useTranslation';
import { courseName } from '@/lib/catalog/names';

export function MyCourses() {
  const { t } = useTranslation();
  const { courses } = useMe();

  return (
    <Column gap="md">
      <SectionTitle
        title={t('profile.courses')}
        action={
          courses.length > 0 && { label: t('common.edit'), href: '/me/edit' }
        }
      />
      <Card flush>
        {courses.map(({ id, code, title }) => (
          <ListRow
            key={id}
            title={courseName({ code, title })}
            lines={1}
            href={`/courses/${id}`}
          />
        ))}
        {courses.length === 0 && (
          <ListRow
            icon="add"
            title={t('profile.addCourses')}
            subtitle={t('profile.addCoursesHint')}
            href="/me/edit"
          />
        )}
      </Card>
    </Column>
  );
}
