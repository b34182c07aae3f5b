import { StyleSheet } from 'react-native';
import { TONES } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/layout';
import { useFormat } from '@/hooks/useLocale';
import { useGrounds } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { Box } from './primitives';
import { Text } from './Text';

function toneOf(score) {
  if (score >= 3.5) return TONES.brand;
  return score >= 2.5 ? TONES.warning : TONES.danger;
}

/** A score out of five, or a dash for null. `neutral` is for difficulty and workload. */
export function ScoreChip({ value, large, neutral, style }) {
  const { t } = useTranslation();
  const grounds = useGrounds();
  const format = useFormat();
  const score = value == null ? null : format.score(value);
  const { ink, ground } = score && !neutral ? toneOf(value) : TONES.neutral;

  return (
    <Box
      accessible
      role="img"
      aria-label={score ? t('ui.outOfFive', { score }) : t('ui.noScore')}
      style={[styles.chip, large && styles.large, grounds[ground], style]}
    >
      <Text
        variant={large ? 'display' : 'heading'}
        color={ink}
        style={styles.number}
      >
        {score ?? '–'}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: 44,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.sm,
    borderCurve: 'continuous',
  },
  large: { minWidth: 76, minHeight: 68, borderRadius: RADIUS.md },
  number: { fontWeight: '700', fontVariant: ['tabular-nums'] },
});
