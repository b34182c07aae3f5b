import { View } from 'react-native';
import { Column, Icon, ProgressBar, Row, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/layout';
import { comparisonRows } from '@/domain/comparison';
import { useFormat, useLocalName } from '@/hooks/useLocale';
import { createStyles } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { scaleEnds } from '@/lib/reviews/scaleEnds';

export function ComparisonTable({ type, entries }) {
  const { t } = useTranslation();
  const localName = useLocalName();
  const styles = useStyles();

  return (
    <Column gap="md">
      {comparisonRows(type, entries).map((row) => (
        <Column key={row.name} gap="xs">
          <Row between wrap>
            <Text role="heading" aria-level={2} variant="label">
              {t(`criteria.${row.name}.label`)}
            </Text>
            {row.isNeutral && (
              <Text variant="caption" color="muted">
                {scaleEnds(t, row.name)}
              </Text>
            )}
          </Row>
          <Row style={styles.cells}>
            {entries.map((entry, index) => (
              <Cell
                key={entry.id}
                row={row}
                index={index}
                owner={localName(entry.name, entry.nameAr)}
              />
            ))}
          </Row>
        </Column>
      ))}
    </Column>
  );
}

function Cell({ row, index, owner }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { name, values, scale, highest, isNeutral } = row;
  const value = values[index];
  const isHighest = index === highest;
  const isBest = isHighest && !isNeutral;
  const write =
    scale === 100 ? () => t('ratings.percent', { value }) : format.score;
  const text = value === null ? null : write(value);
  const spoken = [
    t(`criteria.${name}.label`),
    owner,
    text ?? t('ratings.notEnough'),
    isHighest && t('compare.highest'),
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={spoken.filter(Boolean).join(', ')}
      style={[
        styles.cell,
        isHighest && (isNeutral ? styles.highest : styles.best),
      ]}
    >
      <Row between wrap gap="none">
        <Text
          variant={isHighest ? 'heading' : 'body'}
          color={isBest ? 'brand' : 'text'}
        >
          {text ?? '–'}
        </Text>
        {isHighest && (
          <Icon
            name={isNeutral ? 'arrow-upward' : 'check-circle'}
            size={18}
            color={isNeutral ? 'muted' : 'brand'}
          />
        )}
      </Row>
      <ProgressBar
        value={(value ?? 0) / scale}
        color={isBest ? 'brand' : 'muted'}
        style={[styles.bar, isHighest && styles.litBar]}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  cells: { alignItems: 'stretch' },
  cell: {
    flex: 1,
    justifyContent: 'space-between',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.sm,
    borderRadius: RADIUS.sm,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.border,
  },
  best: { backgroundColor: colors.brandSoft, borderColor: colors.brand },
  highest: { backgroundColor: colors.fill, borderColor: colors.muted },
  bar: { height: 6 },
  litBar: { backgroundColor: colors.background },
}));
