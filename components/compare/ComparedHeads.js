import { StyleSheet, View } from 'react-native';
import { EntryAvatar } from '@/components/pages/EntryAvatar';
import {
  IconButton,
  Row,
  Text,
  Touchable,
  useIsCramped,
} from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useLocalName } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';
import { pageHref } from '@/lib/navigation/links';

const ROOM_FOR_A_NAME = 90;

/** The head of each column: it opens the page, and can leave the comparison. */
export function ComparedHeads({ type, entries, onRemove }) {
  const { t } = useTranslation();
  const localName = useLocalName();
  const isCramped = useIsCramped(ROOM_FOR_A_NAME * entries.length);

  return (
    <Row style={styles.heads}>
      {entries.map((entry) => {
        const name = localName(entry.name, entry.nameAr);
        return (
          <View key={entry.id} style={styles.column}>
            <Touchable
              href={pageHref(type, entry.id, { courseId: entry.courseId })}
              style={styles.head}
            >
              <EntryAvatar type={type} entry={entry} size={48} />
              <Text
                variant={isCramped ? 'caption' : 'label'}
                center
                numberOfLines={3}
              >
                {name}
              </Text>
              {entry.department && !entry.courseId && !isCramped ? (
                <Text variant="caption" color="muted" center numberOfLines={2}>
                  {entry.department}
                </Text>
              ) : null}
              {entry.reviewCount > 0 && (
                <Text variant="caption" color="muted" center>
                  {t('ratings.reviews', { count: entry.reviewCount })}
                </Text>
              )}
              {entry.overall === null && (
                <Text variant="caption" color="muted" center>
                  {t('ratings.notEnough')}
                </Text>
              )}
            </Touchable>
            <IconButton
              icon="cancel"
              color="muted"
              label={t('compare.remove', { name })}
              onPress={() => onRemove(entry.id)}
              style={styles.remove}
            />
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  heads: { alignItems: 'flex-start' },
  column: { flex: 1 },
  head: { alignItems: 'center', gap: SPACE.xs },
  // On the avatar's upper corner.
  remove: {
    position: 'absolute',
    top: -SPACE.lg,
    start: '50%',
    marginStart: SPACE.sm,
  },
});
