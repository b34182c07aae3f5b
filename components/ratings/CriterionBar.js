import { StyleSheet } from 'react-native';
import { Column, ProgressBar, Row, Text, useIsCramped } from '@/components/ui';
import { useFormat } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';

function useCriterion(name, value) {
  const { t } = useTranslation();
  const score = useFormat().score(value);
  const label = t(`criteria.${name}.label`);
  const spoken = `${label}: ${t('ui.outOfFive', { score })}`;
  return {
    label,
    score,
    speech: { accessible: true, role: 'img', 'aria-label': spoken },
  };
}

function ScoreLine({ label, score }) {
  return (
    <Row between>
      <Text variant="detail">{label}</Text>
      <Text variant="label">{score}</Text>
    </Row>
  );
}

export function CriterionBar({ name, value }) {
  const { label, score, speech } = useCriterion(name, value);
  const isCramped = useIsCramped();

  if (isCramped) {
    return (
      <Column gap="xs" {...speech}>
        <ScoreLine label={label} score={score} />
        <ProgressBar value={value / 5} />
      </Column>
    );
  }
  return (
    <Row gap="md" {...speech}>
      <Text variant="detail" style={styles.label}>
        {label}
      </Text>
      <ProgressBar value={value / 5} style={styles.fill} />
      <Text variant="label">{score}</Text>
    </Row>
  );
}

/** For a criterion where high is not good: grey, with both ends named. */
export function NeutralScale({ name, value }) {
  const { t } = useTranslation();
  const { label, score, speech } = useCriterion(name, value);

  return (
    <Column gap="xs" style={styles.scale} {...speech}>
      <ScoreLine label={label} score={score} />
      <ProgressBar value={value / 5} color="muted" />
      <Row between>
        <Text variant="caption" color="muted">
          {t(`criteria.${name}.low`)}
        </Text>
        <Text variant="caption" color="muted">
          {t(`criteria.${name}.high`)}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { width: '44%' },
  scale: { flexGrow: 1, minWidth: '40%' },
  fill: { flex: 1 },
});
