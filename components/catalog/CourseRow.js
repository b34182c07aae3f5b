import { Avatar, ListRow } from '@/components/ui';
import { useDetailLine } from '@/hooks/useDetailLine';
import { useLocalName } from '@/hooks/useLocale';
import { titleOf } from '@/lib/catalog/names';
import { pageHref } from '@/lib/navigation/links';

/** Give `hideUniversity` in a list of one university. Other props go to `ListRow`. */
export function CourseRow({ course, hideUniversity, ...row }) {
  const localName = useLocalName();
  const detailLine = useDetailLine();
  const university =
    !hideUniversity &&
    localName(course.universityName, course.universityNameAr);

  return (
    <ListRow
      href={pageHref('course', course.id)}
      leading={<Avatar icon="menu-book" square />}
      title={course.title}
      subtitle={detailLine(titleOf(course) && course.code, university)}
      {...row}
    />
  );
}
