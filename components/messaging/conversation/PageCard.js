import { Avatar, ListRow, ScoreChip } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/layout';
import { useEntry } from '@/hooks/catalog/useCatalog';
import { useLocalName } from '@/hooks/useLocale';
import { createStyles } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { entryName } from '@/lib/catalog/names';

/** A link to one of our professors or courses. It has its height before it loads. */
export function PageCard({ page, ...gestures }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const localName = useLocalName();
  const isCourse = page.kind === 'courses';
  const { data } = useEntry(isCourse ? 'course' : 'professor', page.id);
  const name = data && entryName(data);
  const university = data?.university;

  return (
    <ListRow
      href={`/${page.kind}/${page.id}`}
      title={name ?? t(`chat.cards.${page.kind}`)}
      subtitle={
        university
          ? localName(university.name, university.nameAr)
          : t('chat.cards.open')
      }
      lines={1}
      leading={
        <Avatar size={36} square icon={isCourse ? 'menu-book' : 'school'} />
      }
      trailing={data?.overall ? <ScoreChip value={data.overall} /> : undefined}
      style={styles.card}
      {...gestures}
    />
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    width: 320,
    minWidth: '100%',
    maxWidth: '100%',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
    backgroundColor: colors.background,
  },
}));
