import { Avatar, ListRow } from '@/components/ui';
import { useDetailLine } from '@/hooks/useDetailLine';
import { useLocalName } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';
import { editHref } from '@/lib/catalog/links';
import { entryName } from '@/lib/catalog/names';

export const ENTRY_ICONS = {
  professor: 'person',
  course: 'menu-book',
  university: 'account-balance',
};

/** Any entry as a moderator sees it. It opens the editor unless given `onPress`. */
export function EntryRow({ entry, type = entry.type, ...row }) {
  const { t } = useTranslation();
  const detailLine = useDetailLine();
  const localName = useLocalName();
  const { id, department, reviewCount, universityName, universityNameAr } =
    entry;
  const place = universityName
    ? localName(universityName, universityNameAr)
    : t('catalog.types.university');
  const reviews =
    reviewCount > 0 && t('ratings.reviews', { count: reviewCount });

  return (
    <ListRow
      href={row.onPress ? undefined : editHref(type, id)}
      leading={
        type === 'professor' ? (
          <Avatar name={entry.name} />
        ) : (
          <Avatar icon={ENTRY_ICONS[type]} square />
        )
      }
      title={localName(entryName(entry), entry.nameAr)}
      subtitle={detailLine(department, place, reviews)}
      // Two entries may differ only in their last words.
      lines={4}
      {...row}
    />
  );
}
