import { StyleSheet } from 'react-native';
import { Badge, Column, Row, Text, Touchable } from '@/components/ui';
import { SPACE, TARGET } from '@/constants/layout';
import { useLocalName } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';
import { titleOf } from '@/lib/catalog/names';
import { pageHref } from '@/lib/navigation/links';
import { EntryAvatar } from './EntryAvatar';

/** Who or what a page is about. `compact` is for a form, and links nowhere. */
export function EntryHeading({ type, entry, compact }) {
  const { t } = useTranslation();
  const localName = useLocalName();
  const { university } = entry;
  const detail = {
    professor: () => entry.department,
    course: () => titleOf(entry) && entry.code,
    university: () => t(`emirates.${entry.emirate}`),
  }[type]();

  return (
    <Row gap="md">
      <EntryAvatar type={type} entry={entry} size={compact ? 44 : 64} />
      <Column gap="none" grow>
        <Text
          role="heading"
          aria-level={2}
          variant={compact ? 'heading' : 'title'}
        >
          {entry.title ?? localName(entry.name, entry.nameAr)}
        </Text>
        {detail ? (
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        ) : null}
        {university && !compact && (
          <Touchable
            href={pageHref('university', university.id)}
            style={styles.link}
          >
            <Text variant="label" color="brand">
              {localName(university.name, university.nameAr)}
            </Text>
          </Touchable>
        )}
        {entry.addedByStudent && !compact && (
          <Badge
            icon="person-add"
            label={t('pages.addedByStudent')}
            style={styles.mark}
          />
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  // A full-size target that takes up one line.
  link: {
    minHeight: TARGET,
    maxWidth: '100%',
    marginVertical: -SPACE.md,
    paddingVertical: SPACE.md,
    alignSelf: 'flex-start',
  },
  mark: { alignSelf: 'flex-start', marginTop: SPACE.xs },
});
