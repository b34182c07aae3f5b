import { StyleSheet } from 'react-native';
import { GUTTER, RADIUS, SPACE } from '@/constants/layout';
import { useColors } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { Column, Row } from './Layout';
import { Box } from './primitives';

/** A grey block where something is still loading. */
export function Skeleton({
  width = '100%',
  height = 16,
  radius = RADIUS.sm,
  style,
}) {
  const colors = useColors();
  return (
    <Box
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.fill },
        style,
      ]}
    />
  );
}

/** Holds `Skeleton`s, and tells a screen reader what they stand for. */
export function Loading(props) {
  const { t } = useTranslation();
  return (
    <Box
      accessible
      role="progressbar"
      aria-label={t('ui.loading')}
      {...props}
    />
  );
}

export function SkeletonRows({ count = 7 }) {
  return (
    <Loading>
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <Skeleton width={44} height={44} radius={RADIUS.full} />
          <Column grow>
            <Skeleton width={index % 2 ? '55%' : '70%'} />
            <Skeleton width="40%" height={12} />
          </Column>
        </Row>
      ))}
    </Loading>
  );
}

/** A heading over cards. */
export function SkeletonPage() {
  return (
    <Loading style={styles.page}>
      <Column>
        <Skeleton width="65%" height={24} />
        <Skeleton width="45%" />
      </Column>
      <Skeleton height={200} radius={RADIUS.md} />
      <Skeleton height={120} radius={RADIUS.md} />
    </Loading>
  );
}

export function SkeletonForm() {
  return (
    <Loading style={styles.page}>
      {[48, 48, 120].map((height, place) => (
        <Column key={place}>
          <Skeleton width="30%" height={14} />
          <Skeleton height={height} radius={RADIUS.md} />
        </Column>
      ))}
    </Loading>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER, paddingVertical: SPACE.md },
  page: { padding: GUTTER, gap: SPACE.xl },
});
