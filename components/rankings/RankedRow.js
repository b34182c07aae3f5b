import { useTranslation } from 'react-i18next';
import { Rank } from '@/components/ratings/Rank';
import { ListRow, ScoreChip, Text } from '@/components/ui';
import { useDetailLine } from '@/hooks/useDetailLine';
import { useLocalName } from '@/hooks/useLocale';
import { pageHref } from '@/lib/navigation/links';

/** `isNarrowed` leaves out the university that every row shares. */
export function RankedRow({ type, entry, isNarrowed }) {
  const { t } = useTranslation();
  const localName = useLocalName();
  const detailLine = useDetailLine();
  const reviews = t('ratings.reviews', { count: entry.reviewCount });
  const isUniversity = type === 'university';
  const university =
    !isUniversity &&
    !isNarrowed &&
    localName(entry.universityName, entry.universityNameAr);
  const details = [
    isUniversity ? t(`emirates.${entry.emirate}`) : entry.department,
    reviews,
  ];

  return (
    <ListRow
      leading={<Rank rank={entry.rank} />}
      title={localName(entry.name, entry.nameAr)}
      subtitle={detailLine(...details)}
      trailing={<ScoreChip value={entry.value ?? entry.overall} />}
      href={pageHref(type, entry.id)}
    >
      {university && (
        <Text variant="detail" color="muted" numberOfLines={1}>
          {university}
        </Text>
      )}
    </ListRow>
  );
}
