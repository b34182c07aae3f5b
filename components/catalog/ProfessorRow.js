import { Avatar, ListRow, ScoreChip, Text } from '@/components/ui';
import { prefetchProfessor } from '@/hooks/reviews/useTargetPage';
import { useDetailLine } from '@/hooks/useDetailLine';
import { useLocalName } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';
import { pageHref } from '@/lib/navigation/links';

/** Give `hideUniversity` in a list of one university. Other props go to `ListRow`. */
export function ProfessorRow({ professor, hideUniversity, ...row }) {
  const { t } = useTranslation();
  const localName = useLocalName();
  const detailLine = useDetailLine();
  const { id, name, department, reviewCount, overall } = professor;
  const reviews = t('ratings.reviews', { count: reviewCount });

  return (
    <ListRow
      href={pageHref('professor', id)}
      onPressIn={() => prefetchProfessor(id)}
      leading={<Avatar name={name} />}
      title={name}
      subtitle={detailLine(department, reviews)}
      trailing={<ScoreChip value={overall} />}
      {...row}
    >
      {!hideUniversity && (
        <Text variant="detail" color="muted" numberOfLines={1}>
          {localName(professor.universityName, professor.universityNameAr)}
        </Text>
      )}
    </ListRow>
  );
}
