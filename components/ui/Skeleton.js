import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GUTTER, RADIUS, SPACE } from '@/constants/layout';
import { useColors } from '@/hooks/useTheme';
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

export function SkeletonRows({ count = 7 }) {
  const { t } = useTranslation();

  return (
    <Box accessible role="progressbar" aria-label={t('ui.loading')}>
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <Skeleton width={44} height={44} radius={RADIUS.full} />
          <Column grow>
            <Skeleton width={index % 2 ? '55%' : '70%'} />
            <Skeleton width="40%" height={12} />
          </Column>
        </Row>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER, paddingVertical: SPACE.md },
});
