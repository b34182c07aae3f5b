import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row, Skeleton } from '@/components/ui';
import { GUTTER, RADIUS } from '@/constants/layout';

export function PageSkeleton() {
  const { t } = useTranslation();

  return (
    <Column
      gap="lg"
      accessible
      role="progressbar"
      aria-label={t('ui.loading')}
      style={styles.page}
    >
      <Row gap="md">
        <Skeleton width={64} height={64} radius={RADIUS.full} />
        <Column grow>
          <Skeleton width="70%" height={20} />
          <Skeleton width="45%" />
        </Column>
      </Row>
      <Skeleton height={280} radius={RADIUS.md} />
      <Skeleton height={120} radius={RADIUS.md} />
    </Column>
  );
}

const styles = StyleSheet.create({ page: { padding: GUTTER } });
