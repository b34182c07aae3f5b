import { Column, Text, UserText } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/layout';
import { createStyles } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { readReason } from '@/lib/moderation/reasons';

/** Each different reason once, with how often it was given. */
function tallyReasons(reasons) {
  const counts = new Map();
  for (const reason of reasons)
    counts.set(reason, (counts.get(reason) ?? 0) + 1);
  return [...counts];
}

/** The reports of one text. The text is repeated only if it has changed since. */
export function Reports({ text, reasons, isCurrent }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const worded = reasons.map((reason) => readReason(t, 'review', reason));

  return (
    <Column gap="xs" style={styles.box}>
      {!isCurrent && (
        <>
          <Text variant="label" color="muted">
            {t('moderation.asReported')}
          </Text>
          <UserText style={styles.text}>{text}</UserText>
        </>
      )}
      <Text variant="label" color="muted">
        {t('moderation.reasons')}
      </Text>
      {tallyReasons(worded).map(([reason, count]) => (
        <UserText key={reason} variant="detail">
          {count > 1 ? `• ${reason} (${count})` : `• ${reason}`}
        </UserText>
      ))}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    padding: SPACE.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.fill,
  },
  text: { marginBottom: SPACE.sm },
}));
