import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Footer, Row } from '@/components/ui';
import { compareHref, formHref } from '@/lib/navigation/links';
import { draftKey, useHasDraft } from '@/stores/reviewDrafts';

export function RateBar({ type, page: { id, courseId, locked } }) {
  const { t } = useTranslation();
  const hasDraft = useHasDraft(draftKey(id));

  return (
    <Footer>
      <Row gap="md">
        <Button
          variant="tonal"
          icon="compare-arrows"
          label={t('compare.title')}
          href={compareHref(type, [id], courseId)}
          style={styles.half}
        />
        {!locked && (
          <Button
            icon={hasDraft ? 'edit' : 'star'}
            label={t(hasDraft ? 'pages.resume' : 'pages.rate')}
            needsNetwork
            href={formHref(type, id, { courseId: hasDraft ? null : courseId })}
            style={styles.half}
          />
        )}
      </Row>
    </Footer>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
