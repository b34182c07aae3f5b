import { ListRow, ScoreChip } from '@/components/ui';
import { useDetailLine } from '@/hooks/useDetailLine';
import { useLocalName } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';
import { pageHref } from '@/lib/navigation/links';
import { UniversityLogo } from './UniversityLogo';

/** Other props go to `ListRow`. */
export function UniversityRow({ university, ...row }) {
  const { t } = useTranslation();
  const localName = useLocalName();
  const detailLine = useDetailLine();
  const { id, name, nameAr, emirate, reviewCount, overall } = university;

  return (
    <ListRow
      href={pageHref('university', id)}
      leading={<UniversityLogo university={university} />}
      title={localName(name, nameAr)}
      subtitle={detailLine(
        t(`emirates.${emirate}`),
        t('ratings.reviews', { count: reviewCount })
      )}
      trailing={<ScoreChip value={overall} />}
      {...row}
    />
  );
}
